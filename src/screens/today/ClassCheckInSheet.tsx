import { plural, t } from "@lingui/core/macro";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import type { Option } from "@/components/ui/Chip";
import { FilterChips } from "@/components/ui/FilterChips";
import { OptionRow } from "@/components/ui/OptionRow";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { type CheckInAction, useClassCheckIn } from "@/queries/checkIns";
import type { TodayLesson, TodayStudent } from "@/services/generated/api.schemas";
import { formatTime } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

import { describeStudentStatus } from "./studentStatusText";

interface ClassCheckInSheetProps {
  lesson: TodayLesson;
  onClose: () => void;
}

export function ClassCheckInSheet({ lesson, onClose }: ClassCheckInSheetProps) {
  const [action, setAction] = useState(() => suggestAction(lesson));
  const actionOptions: Option<CheckInAction>[] = [
    { value: "arrival", label: t`Arrived` },
    { value: "departure", label: t`Left` },
  ];
  return (
    <Sheet
      overline={lesson.class_name}
      title={action === "arrival" ? t`Everyone arrived` : t`Everyone left`}
      onClose={onClose}
    >
      <FilterChips
        aria-label={t`Action`}
        options={actionOptions}
        value={action}
        onChange={setAction}
      />
      <StudentChecklist key={action} lesson={lesson} action={action} onClose={onClose} />
    </Sheet>
  );
}

function StudentChecklist({
  lesson,
  action,
  onClose,
}: ClassCheckInSheetProps & { action: CheckInAction }) {
  const checkIn = useClassCheckIn(onClose);
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  const students = lesson.students.filter((student) => isCandidate(student, action));
  const studentIds = students
    .filter((student) => choices[student.id] ?? isSelectedByDefault(student, action))
    .map((student) => student.id);

  function renderSubmitButton(label: string, wereOnTime: boolean) {
    return (
      <Button
        label={label}
        variant={wereOnTime ? "primary" : "secondary"}
        requiresConnection
        disabled={studentIds.length === 0 || checkIn.isPending}
        isLoading={checkIn.isPending && checkIn.variables.wereOnTime === wereOnTime}
        style={styles.button}
        onPress={() => checkIn.mutate({ action, lessonId: lesson.id, studentIds, wereOnTime })}
      />
    );
  }

  if (students.length === 0) {
    return (
      <Text color="textSecondary">
        {action === "arrival"
          ? t`Everyone is already checked in.`
          : t`Nobody is here to check out.`}
      </Text>
    );
  }
  const studentCount = studentIds.length;
  const submitLabel =
    action === "arrival"
      ? plural(studentCount, { one: "Check in # student", other: "Check in # students" })
      : plural(studentCount, { one: "Check out # student", other: "Check out # students" });
  return (
    <>
      <Text color="textSecondary">
        {action === "arrival"
          ? t`First untick anyone below who isn’t here.`
          : t`First untick anyone below who is staying.`}
      </Text>
      {action === "arrival" && lesson.is_past_grace ? (
        <>
          <Text variant="bodyBold">
            {t`Class started at ${{ time: formatTime(lesson.starts_at) }}. Were they on time?`}
          </Text>
          <Row wraps>
            {renderSubmitButton(t`${studentCount} on time`, true)}
            {renderSubmitButton(t`${studentCount} late`, false)}
          </Row>
        </>
      ) : (
        <Row>{renderSubmitButton(submitLabel, true)}</Row>
      )}
      <ListCard>
        {students.map((student) => {
          const isSelected = studentIds.includes(student.id);
          return (
            <OptionRow
              key={student.id}
              role="checkbox"
              label={student.name}
              description={joinDetails(
                describeStudentStatus(student).text,
                student.is_staying && t`Has another class next`,
              )}
              isSelected={isSelected}
              disabled={!student.is_recording_allowed}
              onPress={() => setChoices({ ...choices, [student.id]: !isSelected })}
            />
          );
        })}
      </ListCard>
    </>
  );
}

function isCandidate(student: TodayStudent, action: CheckInAction): boolean {
  const hasArrived = student.arrived_at !== null;
  return action === "arrival" ? !hasArrived : hasArrived && student.left_at === null;
}

function isSelectedByDefault(student: TodayStudent, action: CheckInAction): boolean {
  const isKnownAbsent =
    student.status === "absent" ||
    student.status === "excused" ||
    student.reported_reason !== null ||
    student.is_missing_alert_sent;
  const isException = action === "arrival" ? isKnownAbsent : student.is_staying;
  return student.is_recording_allowed && !isException;
}

function suggestAction(lesson: TodayLesson): CheckInAction {
  const hasExpectedStudents = lesson.students.some(
    (student) => isCandidate(student, "arrival") && isSelectedByDefault(student, "arrival"),
  );
  const isDepartureLikely = lesson.is_past_midpoint || !hasExpectedStudents;
  return lesson.counts.here > 0 && isDepartureLikely ? "departure" : "arrival";
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});

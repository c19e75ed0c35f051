import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";

import { CancelBookingRow, MoveLessonRow } from "@/components/bookings/BookingRows";
import { CareNoteBanner } from "@/components/contacts/CareNoteBanner";
import { Banner } from "@/components/ui/Banner";
import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { useExcuseAbsence, useSendMissingAlert, useUndoCheckIn } from "@/queries/checkIns";
import type { TodayLesson, TodayStudent } from "@/services/generated/api.schemas";
import { formatIsoDate } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

import { CallCard } from "./CallCard";
import type { OpenSheet } from "./sheetState";
import { describeStudentStatus } from "./studentStatusText";

interface StudentSheetProps {
  lesson: TodayLesson;
  student: TodayStudent;
  onOpenSheet: OpenSheet;
  onClose: () => void;
}

export function StudentSheet({ lesson, student, onOpenSheet, onClose }: StudentSheetProps) {
  const navigation = useNavigation();
  const undoCheckIn = useUndoCheckIn();
  const sendAlert = useSendMissingAlert(lesson.id, student);
  const excuseAbsence = useExcuseAbsence(lesson.id, student);
  const action = student.left_at ? "departure" : "arrival";
  // The arrival of a covered student is undone in the lesson that recorded it.
  const canUndo = student.left_at !== null || (student.arrived_at !== null && !student.is_covered);
  const canMove = student.status === null || student.status === "excused";
  const canExcuse = !student.arrived_at && student.status !== "excused";
  const hasNoAlertRecipient =
    student.is_missing && !student.can_send_missing_alert && !student.is_missing_alert_sent;

  function runSheetAction(callback: () => void) {
    onClose();
    callback();
  }

  function undoLastAction() {
    undoCheckIn.mutate({ action, lessonId: lesson.id, studentIds: [student.id] });
  }

  function startMove() {
    const date = formatIsoDate(lesson.starts_at);
    const originals = [{ lesson_id: lesson.id, class_name: lesson.class_name, date }];
    onOpenSheet({ kind: "booking", request: { kind: "moved", student, originals } });
  }

  function openHistory() {
    navigation.navigate("StudentAttendance", { studentId: student.id });
  }

  function openStudentPage() {
    navigation.navigate("Student", { studentId: student.id });
  }

  function addContact() {
    navigation.navigate("ContactForm", { student: { id: student.id, name: student.name } });
  }

  return (
    <Sheet
      overline={joinDetails(lesson.class_name, describeStudentStatus(student).text)}
      title={student.name}
      onClose={onClose}
    >
      {student.care_note !== "" && <CareNoteBanner text={student.care_note} />}
      {student.reported_reason !== null && (
        <Banner
          tone="info"
          icon="message-text-outline"
          message={t`A guardian reported an absence: ${{ reason: student.reported_reason }}`}
        />
      )}
      {hasNoAlertRecipient && (
        <Banner
          tone="warning"
          icon="phone-outline"
          message={t`No guardian gets a “not here yet” alert. Please phone the family.`}
        />
      )}
      {student.is_missing_alert_undelivered && (
        <Banner
          tone="error"
          icon="phone-outline"
          message={t`Nobody could be reached. Please phone the guardians.`}
        />
      )}
      {student.is_missing_alert_sent && !student.is_missing_alert_undelivered && (
        <Banner tone="warning" icon="bell-check" message={t`The guardians have been told.`} />
      )}
      {student.contacts !== null && (
        <CallCard contacts={student.contacts} onAddContact={() => runSheetAction(addContact)} />
      )}
      <ListCard>
        {canUndo && (
          <ListRow
            leading={<IconTile icon="undo" />}
            title={action === "arrival" ? t`Undo arrival` : t`Undo departure`}
            description={t`Guardians get a correction`}
            requiresConnection
            onPress={() => runSheetAction(undoLastAction)}
          />
        )}
        {student.can_send_missing_alert && (
          <ListRow
            leading={<IconTile icon="bell-ring-outline" tone="warning" />}
            title={t`Tell guardians`}
            description={t`Sends a “not here yet” alert`}
            requiresConnection
            onPress={() => runSheetAction(sendAlert.mutate)}
          />
        )}
        {canExcuse && student.is_recording_allowed && (
          <ListRow
            leading={<IconTile icon="calendar-check-outline" tone="info" />}
            title={t`Excuse today`}
            description={t`Doesn’t lower the attendance rate`}
            requiresConnection
            onPress={() => runSheetAction(excuseAbsence.mutate)}
          />
        )}
        {canMove && <MoveLessonRow onPress={startMove} />}
        {canMove && student.booking && (
          <CancelBookingRow booking={student.booking} onPress={onClose} />
        )}
        <ListRow
          leading={<IconTile icon="history" />}
          title={t`Attendance history`}
          description={t`Correct today or any other day`}
          onPress={() => runSheetAction(openHistory)}
        />
        <ListRow
          leading={<IconTile icon="account-outline" />}
          title={t`Student page`}
          description={t`Progress, timetable and contacts`}
          onPress={() => runSheetAction(openStudentPage)}
        />
      </ListCard>
    </Sheet>
  );
}

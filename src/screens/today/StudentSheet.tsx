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

  function openScreen(name: "StudentAttendance" | "Student") {
    runSheetAction(() => navigation.navigate(name, { studentId: student.id }));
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
          message={`A guardian reported an absence: ${student.reported_reason}`}
        />
      )}
      {student.is_missing_alert_undelivered && (
        <Banner
          tone="error"
          icon="phone-outline"
          message="Nobody could be reached. Please phone the guardians."
        />
      )}
      {student.is_missing_alert_sent && !student.is_missing_alert_undelivered && (
        <Banner tone="warning" icon="bell-check" message="The guardians have been told." />
      )}
      {student.contacts !== null && (
        <CallCard contacts={student.contacts} onAddContact={() => runSheetAction(addContact)} />
      )}
      <ListCard>
        {canUndo && (
          <ListRow
            leading={<IconTile icon="undo" />}
            title={`Undo ${action}`}
            description="Guardians get a correction"
            requiresConnection
            onPress={() => runSheetAction(undoLastAction)}
          />
        )}
        {student.is_missing && !student.is_missing_alert_sent && (
          <ListRow
            leading={<IconTile icon="bell-ring-outline" tone="warning" />}
            title="Tell guardians"
            description="Sends a “not here yet” alert"
            requiresConnection
            onPress={() => runSheetAction(sendAlert.mutate)}
          />
        )}
        {canExcuse && student.is_recording_allowed && (
          <ListRow
            leading={<IconTile icon="calendar-check-outline" tone="info" />}
            title="Excuse today"
            description="Doesn’t lower the attendance rate"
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
          title="Attendance history"
          description="Correct today or any other day"
          onPress={() => openScreen("StudentAttendance")}
        />
        <ListRow
          leading={<IconTile icon="account-outline" />}
          title="Student page"
          description="Progress, timetable and contacts"
          onPress={() => openScreen("Student")}
        />
      </ListCard>
    </Sheet>
  );
}

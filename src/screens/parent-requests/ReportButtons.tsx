import { t } from "@lingui/core/macro";

import type { BookingRequest } from "@/components/bookings/bookingRequests";
import { CardButton } from "@/components/ui/CardButton";
import { Row } from "@/components/ui/Row";
import { ShiftGuard } from "@/components/ui/ShiftGuard";
import { useConfirmedCancellation } from "@/queries/bookings";
import { useDeclineReports, useExcuseLessons, useUndoExcuses } from "@/queries/parentRequests";
import type {
  AttendanceDay,
  ReportedLessonState,
  StaffReport,
} from "@/services/generated/api.schemas";
import { requestConfirmation } from "@/state/confirmationStore";

export interface ReportProps {
  report: StaffReport;
  onMove: (request: BookingRequest) => void;
}

export function ReportButtons({ report, onMove }: ReportProps) {
  return (
    <ShiftGuard>
      {report.is_waiting ? (
        <AnswerButtons key="answer" report={report} onMove={onMove} />
      ) : (
        <RevisionButtons key="revision" report={report} />
      )}
    </ShiftGuard>
  );
}

function AnswerButtons({ report, onMove }: ReportProps) {
  const student = getStudent(report);
  const declineReports = useDeclineReports(student.id);
  const waitingDays = listDays(report, "waiting");
  const movableDays = waitingDays.filter((day) => day.is_movable);
  const missedDays = waitingDays.filter((day) => day.status === "absent");

  function confirmDecline() {
    requestConfirmation({
      title: t`Leave this unexcused?`,
      message: t`${{ name: student.name }} stays marked as absent. We’ll tell the parent who reported it.`,
      confirmLabel: t`Don’t excuse`,
      isDestructive: true,
      onConfirm: () => declineReports.mutate(listLessonIds(missedDays)),
    });
  }

  return (
    <Row wraps>
      {missedDays.length > 0 && (
        <CardButton
          label={t`Don’t excuse`}
          aria-label={t`Don’t excuse ${{ name: student.name }}`}
          isLoading={declineReports.isPending}
          onPress={confirmDecline}
        />
      )}
      <ExcuseButton report={report} days={waitingDays} isPrimary={movableDays.length === 0} />
      {movableDays.length > 0 && (
        <CardButton
          label={t`Move to…`}
          aria-label={t`Move to another lesson, ${{ name: student.name }}`}
          variant="primary"
          icon="calendar-arrow-right"
          onPress={() => onMove({ kind: "moved", student, originals: movableDays })}
        />
      )}
    </Row>
  );
}

function RevisionButtons({ report }: { report: StaffReport }) {
  const undoExcuses = useUndoExcuses(report.student_id);
  const confirmCancellation = useConfirmedCancellation();
  const excusedDays = listDays(report, "excused");
  const declinedDays = listDays(report, "declined");
  const move = listDays(report, "moved").find((day) => day.phase !== "ended")?.move;

  function confirmUndo() {
    requestConfirmation({
      title: t`Undo this excuse?`,
      message: t`If ${{ name: report.student_name }} doesn’t come, it counts as absent. We’ll tell the parent who reported it.`,
      confirmLabel: t`Undo excuse`,
      cancelLabel: t`Keep it`,
      isDestructive: true,
      onConfirm: () => undoExcuses.mutate(listLessonIds(excusedDays)),
    });
  }

  return (
    <Row wraps>
      {excusedDays.length > 0 && (
        <CardButton
          label={t`Undo excuse`}
          isLoading={undoExcuses.isPending}
          onPress={confirmUndo}
        />
      )}
      {move && <CardButton label={t`Undo move`} onPress={() => confirmCancellation(move)} />}
      {declinedDays.length > 0 && <ExcuseButton report={report} days={declinedDays} />}
    </Row>
  );
}

interface ExcuseButtonProps {
  report: StaffReport;
  days: AttendanceDay[];
  isPrimary?: boolean;
}

function ExcuseButton({ report, days, isPrimary }: ExcuseButtonProps) {
  const excuseLessons = useExcuseLessons(getStudent(report));
  const label = days.length > 1 ? t`Excuse all` : t`Excuse`;
  return (
    <CardButton
      label={label}
      aria-label={`${label}, ${report.student_name}`}
      variant={isPrimary ? "primary" : "secondary"}
      isLoading={excuseLessons.isPending}
      onPress={() => excuseLessons.mutate(listLessonIds(days))}
    />
  );
}

function getStudent(report: StaffReport) {
  return { id: report.student_id, name: report.student_name };
}

function listDays(report: StaffReport, state: ReportedLessonState): AttendanceDay[] {
  return report.lessons.filter((lesson) => lesson.state === state).map((lesson) => lesson.day);
}

function listLessonIds(days: AttendanceDay[]): string[] {
  return days.map((day) => day.lesson_id);
}

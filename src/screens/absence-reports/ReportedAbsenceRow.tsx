import { describeReportAnswer } from "@/components/attendance/reportStates";
import { Button } from "@/components/ui/Button";
import { DateBadge } from "@/components/ui/DateBadge";
import { ListRow } from "@/components/ui/ListRow";
import { useWithdrawAbsenceReport } from "@/queries/absenceReports";
import type { ReportedAbsence } from "@/services/generated/api.schemas";
import { requestConfirmation } from "@/state/confirmationStore";
import { formatDay } from "@/utils/dates";

export function ReportedAbsenceRow({ report }: { report: ReportedAbsence }) {
  const withdrawReport = useWithdrawAbsenceReport(report.id);
  const { day } = report;
  const answer = describeReportAnswer(report);

  function confirmWithdrawal() {
    requestConfirmation({
      title: "Withdraw this report?",
      message: describeWithdrawal(report),
      confirmLabel: "Withdraw",
      isDestructive: true,
      onConfirm: withdrawReport.mutate,
    });
  }

  return (
    <ListRow
      leading={<DateBadge date={day.date} overline="month" />}
      title={answer ?? "Sent to the academy"}
      titleColor={answer ? "info" : "text"}
      description={`${day.class_name}\n“${report.reason}”`}
      badge={
        <Button
          label="Withdraw"
          aria-label={`Withdraw the report for ${formatDay(day.date)}`}
          variant="secondary"
          isCompact
          requiresConnection
          isLoading={withdrawReport.isPending}
          onPress={confirmWithdrawal}
        />
      }
    />
  );
}

function describeWithdrawal({ state, day }: ReportedAbsence): string {
  if (state === "moved") {
    return "The lesson stays moved. Ask the academy if you want the original day back.";
  }
  if (day.status === "absent") {
    return "The class stays recorded as an absence.";
  }
  if (state === "excused" && day.phase !== "upcoming") {
    return "The class has already started, so it stays excused.";
  }
  return `Without a report, the academy expects your child on ${formatDay(day.date)}.`;
}

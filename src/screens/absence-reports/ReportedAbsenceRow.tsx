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
  const isExcused = day.status === "excused";

  function confirmWithdrawal() {
    requestConfirmation({
      title: "Withdraw this report?",
      message: isExcused
        ? "The academy has already excused this class. It stays excused until your child is checked in."
        : `The academy will expect your child on ${formatDay(day.date)}.`,
      confirmLabel: "Withdraw",
      isDestructive: true,
      onConfirm: withdrawReport.mutate,
    });
  }

  return (
    <ListRow
      leading={<DateBadge date={day.date} overline="month" />}
      title={isExcused ? "Excused" : "Sent to the academy"}
      titleColor={isExcused ? "info" : "text"}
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

import { t } from "@lingui/core/macro";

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
      title: t`Withdraw this report?`,
      message: describeWithdrawal(report),
      confirmLabel: t({ message: "Withdraw", context: "cancel an absence report" }),
      isDestructive: true,
      onConfirm: withdrawReport.mutate,
    });
  }

  return (
    <ListRow
      leading={<DateBadge date={day.date} overline="month" />}
      title={answer ?? t`Sent to the academy`}
      titleColor={answer ? "info" : "text"}
      description={`${day.class_name}\n“${report.reason}”`}
      badge={
        <Button
          label={t({ message: "Withdraw", context: "cancel an absence report" })}
          aria-label={t`Withdraw the report for ${{ day: formatDay(day.date) }}`}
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
    return t`The lesson stays moved. Ask the academy if you want the original day back.`;
  }
  if (day.status === "absent") {
    return t`The class stays recorded as an absence.`;
  }
  if (state === "excused" && day.phase !== "upcoming") {
    return t`The class has already started, so it stays excused.`;
  }
  return t`Without a report, the academy expects your child on ${{ day: formatDay(day.date) }}.`;
}

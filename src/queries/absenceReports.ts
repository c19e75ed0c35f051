import { t } from "@lingui/core/macro";

import { performWrite, useActionMutation } from "@/hooks/mutations";
import { useScreenQuery } from "@/hooks/screenQuery";
import * as api from "@/services/generated/api";
import type { AbsenceReportInput } from "@/services/generated/api.schemas";
import { showSnackbar } from "@/state/snackbarStore";

export function useAbsenceOverviewQuery(studentId: string) {
  return useScreenQuery({
    queryKey: ["absence-reports", studentId],
    queryFn: () => api.getAbsenceOverview(studentId),
  });
}

export function createAbsenceReports(studentId: string, input: AbsenceReportInput) {
  return performWrite(api.createAbsenceReports(studentId, input));
}

export function useWithdrawAbsenceReport(reportId: string) {
  return useActionMutation(
    () => api.withdrawAbsenceReport(reportId),
    () => showSnackbar(t`Report withdrawn`),
  );
}

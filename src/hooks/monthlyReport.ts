import * as api from "@/services/generated/api";

import { useScreenQuery } from "./queries";

export function useMonthlyReportQuery(studentId: string, month: string) {
  return useScreenQuery({
    queryKey: ["monthly-report", studentId, month],
    queryFn: () => api.getMonthlyReport(studentId, { month }),
  });
}

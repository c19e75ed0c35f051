import { queryOptions } from "@tanstack/react-query";

import { useScreenQuery } from "@/hooks/screenQuery";
import * as api from "@/services/generated/api";

export function getResultsQueryOptions(studentId: string) {
  return queryOptions({
    queryKey: ["results", studentId],
    queryFn: () => api.listResults(studentId),
  });
}

export function useResultsQuery(studentId: string) {
  return useScreenQuery(getResultsQueryOptions(studentId));
}

export function useSolvedProblemsQuery(studentId: string, courseId: string) {
  return useScreenQuery({
    queryKey: ["solved-problems", studentId, courseId],
    queryFn: () => api.listSolvedProblems(studentId, courseId),
  });
}

export function useUnitDetailQuery(studentId: string, unitId: string) {
  return useScreenQuery({
    queryKey: ["unit-detail", studentId, unitId],
    queryFn: () => api.getUnitDetail(studentId, unitId),
  });
}

export function useCourseProgressQuery(studentId: string, courseId: string) {
  return useScreenQuery({
    queryKey: ["course-progress", studentId, courseId],
    queryFn: () => api.getCourseProgress(studentId, courseId),
  });
}

export function useMonthlyReportQuery(studentId: string, month: string) {
  return useScreenQuery({
    queryKey: ["monthly-report", studentId, month],
    queryFn: () => api.getMonthlyReport(studentId, { month }),
  });
}

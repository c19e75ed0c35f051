import { queryOptions } from "@tanstack/react-query";

import * as api from "@/services/generated/api";

import { useScreenQuery } from "./queries";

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

import { queryOptions } from "@tanstack/react-query";

import * as api from "@/services/generated/api";

import { useScreenQuery } from "./queries";

export function getResultsQueryOptions(studentId: string) {
  return queryOptions({
    queryKey: ["results", studentId],
    queryFn: () => api.listResults(studentId),
  });
}

export function useResults(studentId: string) {
  return useScreenQuery(getResultsQueryOptions(studentId));
}

export function useSolvedProblems(studentId: string, courseId: string) {
  return useScreenQuery({
    queryKey: ["solvedProblems", studentId, courseId],
    queryFn: () => api.listSolvedProblems(studentId, courseId),
  });
}

export function useUnitDetail(studentId: string, unitId: string) {
  return useScreenQuery({
    queryKey: ["unitDetail", studentId, unitId],
    queryFn: () => api.getUnitDetail(studentId, unitId),
  });
}

import { queryOptions } from "@tanstack/react-query";

import * as api from "@/services/generated/api";

import { useScreenQuery } from "./queries";

export function getHomeQueryOptions(studentId: string) {
  return queryOptions({ queryKey: ["home", studentId], queryFn: () => api.getHome(studentId) });
}

export function useHomeQuery(studentId: string) {
  return useScreenQuery(getHomeQueryOptions(studentId));
}

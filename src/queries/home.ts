import { queryOptions } from "@tanstack/react-query";

import { useScreenQuery } from "@/hooks/screenQuery";
import * as api from "@/services/generated/api";

export function getHomeQueryOptions(studentId: string) {
  return queryOptions({ queryKey: ["home", studentId], queryFn: () => api.getHome(studentId) });
}

export function useHomeQuery(studentId: string) {
  return useScreenQuery(getHomeQueryOptions(studentId));
}

export function getComingUpQueryOptions() {
  return queryOptions({ queryKey: ["coming-up"], queryFn: () => api.listAgendaDays() });
}

export function useComingUpQuery() {
  return useScreenQuery(getComingUpQueryOptions());
}

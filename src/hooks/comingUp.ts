import { queryOptions } from "@tanstack/react-query";

import * as api from "@/services/generated/api";

import { useScreenQuery } from "./queries";

export function getComingUpQueryOptions() {
  return queryOptions({ queryKey: ["coming-up"], queryFn: () => api.listAgendaDays() });
}

export function useComingUpQuery() {
  return useScreenQuery(getComingUpQueryOptions());
}

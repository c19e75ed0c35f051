import { QueryCache, QueryClient } from "@tanstack/react-query";

import { hasErrorStatus } from "@/utils/apiError";

import type { Home } from "./generated/api.schemas";
import {
  ACCOUNT_REFETCH_INTERVAL_MS,
  getHomeRefetchInterval,
  getRefetchInterval,
  TODAY_REFETCH_INTERVAL_MS,
} from "./refetchIntervals";

const ACCESS_DENIED_STATUSES = [401, 403, 404];

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, query) {
      // Cached data must not outlive the user's access to it.
      if (hasErrorStatus(error, ACCESS_DENIED_STATUSES)) {
        query.setState({ data: undefined });
      }
    },
  }),
  // With networkMode "always", a request fails while offline instead of being paused.
  defaultOptions: {
    queries: {
      networkMode: "always",
      retry: false,
      gcTime: Infinity,
      refetchInterval: getRefetchInterval,
    },
    mutations: { networkMode: "always", gcTime: 0 },
  },
});

queryClient.setQueryDefaults(["account"], { refetchInterval: ACCOUNT_REFETCH_INTERVAL_MS });
queryClient.setQueryDefaults<Home>(["home"], { refetchInterval: getHomeRefetchInterval });
queryClient.setQueryDefaults(["today"], { refetchInterval: TODAY_REFETCH_INTERVAL_MS });

/** Refetches the queries of the visible screen, and marks all others as stale. */
export async function invalidateAllQueries(): Promise<void> {
  // Invalidation does not restart a query's first fetch, whose response can predate the change.
  // Such queries are therefore invalidated again after that fetch.
  const loadingQueries = queryClient.getQueryCache().findAll({
    fetchStatus: "fetching",
    predicate: (query) => query.state.data === undefined,
  });
  await queryClient.invalidateQueries();
  await queryClient.invalidateQueries({
    predicate: (query) => loadingQueries.includes(query) && query.state.status === "success",
  });
}

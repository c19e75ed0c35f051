import type { Query, QueryFilters } from "@tanstack/react-query";

import { queryClient } from "./queryClient";

// One write can emit many events; those within this interval cause one refetch.
const MIN_DELAY_MS = 250;

const pendingQueries = new Set<Query>();
let dueTime = Infinity;
let refetchTimeout: ReturnType<typeof setTimeout> | undefined;

/** Within `delayMs`, refetches the visible queries that match `filters` and marks others stale. */
export function scheduleRefetch(filters: QueryFilters, delayMs = 0): void {
  const queries = queryClient.getQueryCache().findAll(filters);
  if (queries.length === 0) {
    return;
  }
  queries.forEach((query) => pendingQueries.add(query));
  dueTime = Math.min(dueTime, Date.now() + MIN_DELAY_MS + delayMs);
  clearTimeout(refetchTimeout);
  refetchTimeout = setTimeout(refetchPendingQueries, dueTime - Date.now());
}

export function cancelScheduledRefetch(): void {
  pendingQueries.clear();
  dueTime = Infinity;
  clearTimeout(refetchTimeout);
}

/** Resolves when the requests of `queries` that are in flight have succeeded or failed. */
export async function waitForRequests(queries: Query[]): Promise<void> {
  await Promise.allSettled(queries.map((query) => query.promise));
}

async function refetchPendingQueries(): Promise<void> {
  const queries = [...pendingQueries];
  cancelScheduledRefetch();
  // A response in flight can predate the event. Restarting its request instead of waiting would
  // show nothing while events arrive faster than responses.
  await waitForRequests(queries);
  await queryClient.invalidateQueries(
    { predicate: (query) => queries.includes(query) },
    { cancelRefetch: false },
  );
}

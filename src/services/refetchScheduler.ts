import type { Query, QueryFilters } from "@tanstack/react-query";

import { queryClient } from "./queryClient";

// One write can emit many events; those within this interval cause one refetch.
const MIN_DELAY_MS = 250;
// During a stream of events, a slow query keeps the server busy for a quarter of the time.
const COOLDOWN_FACTOR = 3;
const MAX_COOLDOWN_MS = 3_000;

const pendingQueries = new Set<Query>();
const cooldowns = new WeakMap<Query, Promise<void>>();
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
  await Promise.all(queries.map((query) => cooldowns.get(query)));
  const cooldown = refetchWithCooldown(queries);
  queries.forEach((query) => cooldowns.set(query, cooldown));
}

async function refetchWithCooldown(queries: Query[]): Promise<void> {
  const startTime = Date.now();
  await queryClient.invalidateQueries(
    { predicate: (query) => queries.includes(query) },
    { cancelRefetch: false },
  );
  const cooldownMs = Math.min(COOLDOWN_FACTOR * (Date.now() - startTime), MAX_COOLDOWN_MS);
  await new Promise((resolve) => setTimeout(resolve, cooldownMs));
}

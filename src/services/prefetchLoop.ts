import { useConnectionStore } from "@/state/connectionStore";

import { queryClient } from "./queryClient";
import { waitForRequests } from "./refetchScheduler";

export const PREFETCH_INTERVAL_MS = 5 * 60_000;
// An event or a write invalidates a query, which makes it stale at any age.
export const PREFETCH_OPTIONS = { staleTime: 15 * 60_000 };
const FIRST_RETRY_DELAY_MS = 10_000;

/** Runs `prefetches` one at a time, now and then periodically. Returns a function that stops. */
export function startPrefetchLoop(prefetches: (() => Promise<unknown>)[]): () => void {
  let isStopped = false;
  let retryCount = 0;
  let timeout = setTimeout(runPrefetches);

  async function runPrefetches() {
    for (const prefetch of prefetches) {
      // The requests of the visible screen have priority.
      await waitForRequests(queryClient.getQueryCache().findAll({ type: "active" }));
      if (isStopped || useConnectionStore.getState().isOffline) {
        break;
      }
      // A screen reports its own error when it is opened.
      await Promise.allSettled([prefetch()]);
    }
    if (!isStopped) {
      timeout = setTimeout(runPrefetches, calculateNextDelay());
    }
  }

  // Without the backoff, all apps would prefetch within seconds of the end of a long outage.
  function calculateNextDelay(): number {
    if (!useConnectionStore.getState().isOffline) {
      retryCount = 0;
      return PREFETCH_INTERVAL_MS;
    }
    const delayMs = FIRST_RETRY_DELAY_MS * 2 ** retryCount;
    retryCount += 1;
    return Math.min(delayMs, PREFETCH_INTERVAL_MS);
  }

  return () => {
    isStopped = true;
    clearTimeout(timeout);
  };
}

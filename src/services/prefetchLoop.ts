import { useConnectionStore } from "@/state/connectionStore";

import { queryClient } from "./queryClient";
import { waitForRequests } from "./refetchScheduler";

export const PREFETCH_INTERVAL_MS = 5 * 60_000;
// An event or a write invalidates a query, which makes it stale at any age.
export const PREFETCH_OPTIONS = { staleTime: 15 * 60_000 };
const OFFLINE_RETRY_DELAY_MS = 10_000;

/** Runs `prefetches` one at a time, now and then periodically. Returns a function that stops. */
export function startPrefetchLoop(prefetches: (() => Promise<unknown>)[]): () => void {
  let isStopped = false;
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
      const { isOffline } = useConnectionStore.getState();
      timeout = setTimeout(
        runPrefetches,
        isOffline ? OFFLINE_RETRY_DELAY_MS : PREFETCH_INTERVAL_MS,
      );
    }
  }

  return () => {
    isStopped = true;
    clearTimeout(timeout);
  };
}

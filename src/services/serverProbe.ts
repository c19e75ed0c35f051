import { useConnectionStore } from "@/state/connectionStore";

import { getHealth } from "./generated/api";
import { scheduleRefetch } from "./refetchScheduler";

const FIRST_PROBE_DELAY_MS = 4_000;
const MAX_PROBE_DELAY_MS = 30_000;

let probeController = new AbortController();

/** Sends a probe, whose outcome the HTTP interceptors record. Returns whether an outage ended. */
export async function probeServer(): Promise<boolean> {
  const [probe] = await Promise.allSettled([getHealth({ signal: probeController.signal })]);
  if (probe.status === "rejected") {
    return false;
  }
  // The late timeout of an earlier probe would report the server as unreachable again.
  abortProbes();
  if (!useConnectionStore.getState().needsRefetch) {
    return false;
  }
  useConnectionStore.setState({ needsRefetch: false });
  // A screen that has cached data waits until the server acknowledges `reserve_refetch`.
  scheduleRefetch({ type: "active", predicate: ({ state }) => state.data === undefined });
  return true;
}

/** Calls `sendProbe` with exponential backoff while an outage lasts. Returns a cleanup function. */
export function repeatDuringOutages(sendProbe: () => void): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function scheduleProbe(delayMs: number) {
    // A server outage starts at the same moment for every app.
    const jitterMs = (Math.random() * delayMs) / 2;
    timeout = setTimeout(() => {
      scheduleProbe(Math.min(2 * delayMs, MAX_PROBE_DELAY_MS));
      sendProbe();
    }, delayMs - jitterMs);
  }

  const unsubscribeFromStore = useConnectionStore.subscribe((state, previousState) => {
    if (!state.needsRefetch) {
      clearTimeout(timeout);
    } else if (!previousState.needsRefetch) {
      scheduleProbe(FIRST_PROBE_DELAY_MS);
    }
  });
  if (useConnectionStore.getState().needsRefetch) {
    scheduleProbe(FIRST_PROBE_DELAY_MS);
  }

  return () => {
    unsubscribeFromStore();
    clearTimeout(timeout);
  };
}

export function abortProbes(): void {
  probeController.abort();
  probeController = new AbortController();
}

import { useConnectionStore } from "@/state/connectionStore";

import { getHealth } from "./generated/api";
import { scheduleRefetch } from "./refetchScheduler";

export const OFFLINE_PROBE_INTERVAL_MS = 5_000;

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
  // A screen that has cached data waits for the delay that `connectRealtime` gets from the server.
  scheduleRefetch({ type: "active", predicate: ({ state }) => state.data === undefined });
  return true;
}

export function abortProbes(): void {
  probeController.abort();
  probeController = new AbortController();
}

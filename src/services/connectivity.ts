import { addEventListener, configure } from "@react-native-community/netinfo";
import { focusManager } from "@tanstack/react-query";
import { AppState } from "react-native";

import { useConnectionStore } from "@/state/connectionStore";

import { getHealth } from "./generated/api";
import { invalidateAllQueries } from "./queryClient";
import { resetExpiredQueries } from "./queryPersistence";

const OFFLINE_PROBE_INTERVAL_MS = 5_000;

let probeController = new AbortController();

/** Requests /health, whose outcome the HTTP interceptors record, and refetches after an outage. */
export async function probeServer(): Promise<void> {
  const [probe] = await Promise.allSettled([getHealth({ signal: probeController.signal })]);
  if (probe.status === "rejected") {
    return;
  }
  // The late timeout of an earlier probe would report the server as unreachable again.
  abortProbes();
  if (useConnectionStore.getState().needsRefetch) {
    useConnectionStore.setState({ needsRefetch: false });
    await invalidateAllQueries();
  }
}

/** Probes after each network change, and periodically in an outage. Returns a cleanup function. */
export function monitorConnectivity(): () => void {
  // By default, NetInfo probes a third-party URL.
  configure({ reachabilityShouldRun: () => false });
  const removeNetworkListener = addEventListener(() => void probeServer());
  const intervalId = setInterval(() => {
    if (useConnectionStore.getState().needsRefetch) {
      resetExpiredQueries();
      void probeServer();
    }
  }, OFFLINE_PROBE_INTERVAL_MS);

  return () => {
    removeNetworkListener();
    clearInterval(intervalId);
    abortProbes();
  };
}

/** Refetches when the app returns to the foreground. Returns a cleanup function. */
export function monitorAppState(): () => void {
  const subscription = AppState.addEventListener("change", (appState) => {
    resetExpiredQueries();
    focusManager.setFocused(appState === "active");
  });
  return () => subscription.remove();
}

function abortProbes(): void {
  probeController.abort();
  probeController = new AbortController();
}

import { addEventListener, configure } from "@react-native-community/netinfo";
import { focusManager } from "@tanstack/react-query";
import { AppState } from "react-native";

import { useConnectionStore } from "@/state/connectionStore";

import { getHealth } from "./generated/api";
import { invalidateAllQueries } from "./queryClient";
import { resetExpiredQueries } from "./queryPersistence";

const OFFLINE_PROBE_INTERVAL_MS = 5_000;

/** Requests /health, whose outcome the HTTP interceptors record, and refetches after an outage. */
export async function probeServer(): Promise<void> {
  const wasOffline = useConnectionStore.getState().isOffline;
  const [probe] = await Promise.allSettled([getHealth()]);
  if (wasOffline && probe.status === "fulfilled") {
    await invalidateAllQueries();
  }
}

/** Probes after each network change, and periodically while offline. Returns a cleanup function. */
export function monitorConnectivity(): () => void {
  // By default, NetInfo probes a third-party URL.
  configure({ reachabilityShouldRun: () => false });
  const removeNetworkListener = addEventListener(() => void probeServer());
  const intervalId = setInterval(() => {
    if (useConnectionStore.getState().isOffline) {
      void probeServer();
    }
  }, OFFLINE_PROBE_INTERVAL_MS);

  return () => {
    removeNetworkListener();
    clearInterval(intervalId);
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

import { addEventListener, configure } from "@react-native-community/netinfo";
import { focusManager } from "@tanstack/react-query";
import { AppState } from "react-native";

import { useConnectionStore } from "@/state/connectionStore";

import { invalidateAllQueries } from "./queryClient";
import { resetExpiredQueries } from "./queryPersistence";
import { abortProbes, OFFLINE_PROBE_INTERVAL_MS, probeServer } from "./serverProbe";

/** Probes after each network change, and periodically in an outage. Returns a cleanup function. */
export function monitorConnectivity(): () => void {
  // By default, NetInfo probes a third-party URL.
  configure({ reachabilityShouldRun: () => false });
  const removeNetworkListener = addEventListener(() => void handleNetworkChange());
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

// A network change concerns this phone alone, so the refetch waits for no delay from the server.
async function handleNetworkChange(): Promise<void> {
  const hasOutageEnded = await probeServer();
  if (hasOutageEnded) {
    await invalidateAllQueries();
  }
}

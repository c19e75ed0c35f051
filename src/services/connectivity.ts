import { addEventListener, configure } from "@react-native-community/netinfo";
import { focusManager } from "@tanstack/react-query";
import { AppState } from "react-native";

import { invalidateAllQueries } from "./queryClient";
import { resetExpiredQueries } from "./queryPersistence";
import { abortProbes, probeServer, repeatDuringOutages } from "./serverProbe";

/** Probes after each network change, and periodically in an outage. Returns a cleanup function. */
export function monitorConnectivity(): () => void {
  // By default, NetInfo probes a third-party URL.
  configure({ reachabilityShouldRun: () => false });
  const removeNetworkListener = addNetworkChangeListener(() => void handleNetworkChange());
  const stopOutageProbes = repeatDuringOutages(() => {
    resetExpiredQueries();
    void probeServer();
  });

  return () => {
    removeNetworkListener();
    stopOutageProbes();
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

// NetInfo also reports the initial state, several times, and each change of the signal strength.
function addNetworkChangeListener(listener: () => void): () => void {
  let previousNetwork: string | undefined;
  return addEventListener(({ type, isConnected }) => {
    const network = isConnected ? type : "none";
    if (previousNetwork !== undefined && network !== previousNetwork) {
      listener();
    }
    previousNetwork = network;
  });
}

// A network change concerns this phone alone, so the refetch needs no reservation.
async function handleNetworkChange(): Promise<void> {
  const hasOutageEnded = await probeServer();
  if (hasOutageEnded) {
    await invalidateAllQueries();
  }
}

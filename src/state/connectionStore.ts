import { create } from "zustand";

interface ConnectionState {
  /** True from a request that found the server unreachable until the next response. */
  isOffline: boolean;
  /** True from a request that found the server unreachable until the refetch after the outage. */
  needsRefetch: boolean;
  isSocketConnected: boolean;
  /** True after the server has refused this version of the app. */
  isAppOutdated: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  isOffline: false,
  needsRefetch: false,
  isSocketConnected: false,
  isAppOutdated: false,
}));

export function markServerReachable(): void {
  useConnectionStore.setState({ isOffline: false });
}

export function markServerUnreachable(): void {
  useConnectionStore.setState({ isOffline: true, needsRefetch: true });
}

export function setSocketConnected(isSocketConnected: boolean): void {
  useConnectionStore.setState({ isSocketConnected });
}

export function setAppOutdated(isAppOutdated: boolean): void {
  useConnectionStore.setState({ isAppOutdated });
}

export function useIsOffline(): boolean {
  return useConnectionStore((state) => state.isOffline);
}

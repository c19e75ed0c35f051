import { create } from "zustand";

interface ConnectionState {
  /** True from a request that found the server unreachable until the next response. */
  isOffline: boolean;
  /** True from a request that found the server unreachable until the refetch after the outage. */
  needsRefetch: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  isOffline: false,
  needsRefetch: false,
}));

export function markServerReachable(): void {
  useConnectionStore.setState({ isOffline: false });
}

export function markServerUnreachable(): void {
  useConnectionStore.setState({ isOffline: true, needsRefetch: true });
}

export function useIsOffline(): boolean {
  return useConnectionStore((state) => state.isOffline);
}

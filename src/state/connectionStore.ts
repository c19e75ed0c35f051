import { create } from "zustand";

/** `isOffline` is true from a request that found the server unreachable until the next response. */
export const useConnectionStore = create(() => ({ isOffline: false }));

export function useIsOffline(): boolean {
  return useConnectionStore((state) => state.isOffline);
}

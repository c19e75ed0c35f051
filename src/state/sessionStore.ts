import { create } from "zustand";

interface SessionState {
  isRestored: boolean;
  token: string | null;
  /** True after a sign-in, and false if the session was restored from storage. */
  isNewSession: boolean;
  isPasskeyOfferOpen: boolean;
  selectedChildId: string | null;
  /** Set in place of `token` on a device that is a kiosk. */
  kioskToken: string | null;
  isKioskRevoked: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  isRestored: false,
  token: null,
  isNewSession: false,
  isPasskeyOfferOpen: false,
  selectedChildId: null,
  kioskToken: null,
  isKioskRevoked: false,
}));

export function selectChild(childId: string): void {
  useSessionStore.setState({ selectedChildId: childId });
}

export function closePasskeyOffer(): void {
  useSessionStore.setState({ isPasskeyOfferOpen: false });
}

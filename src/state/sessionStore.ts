import { create } from "zustand";

interface SessionState {
  isRestored: boolean;
  token: string | null;
  /** True after a sign-in, and false if the session was restored from storage. */
  isNewSession: boolean;
  selectedChildId: string | null;
}

export const useSessionStore = create<SessionState>(() => ({
  isRestored: false,
  token: null,
  isNewSession: false,
  selectedChildId: null,
}));

export function selectChild(childId: string): void {
  useSessionStore.setState({ selectedChildId: childId });
}

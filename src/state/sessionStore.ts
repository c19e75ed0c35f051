import { create } from "zustand";

interface SessionState {
  isRestored: boolean;
  token: string | null;
  selectedChildId: string | null;
}

export const useSessionStore = create<SessionState>(() => ({
  isRestored: false,
  token: null,
  selectedChildId: null,
}));

export function selectChild(childId: string): void {
  useSessionStore.setState({ selectedChildId: childId });
}

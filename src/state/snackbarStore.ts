import { create } from "zustand";

interface SnackbarAction {
  label: string;
  onPress: () => void;
}

interface SnackbarState {
  messageCount: number;
  message: string | null;
  action?: SnackbarAction;
  /** The height of the tab bar and footer that the snackbar must not cover. */
  bottomOffset: number;
}

export const useSnackbarStore = create<SnackbarState>(() => ({
  messageCount: 0,
  message: null,
  bottomOffset: 0,
}));

export function showSnackbar(message: string, action?: SnackbarAction): void {
  useSnackbarStore.setState((state) => ({ messageCount: state.messageCount + 1, message, action }));
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ message: null, action: undefined });
}

export function addSnackbarOffset(offset: number): void {
  useSnackbarStore.setState((state) => ({ bottomOffset: state.bottomOffset + offset }));
}

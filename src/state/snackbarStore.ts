import { create } from "zustand";

import { sizes } from "@/theme";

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
  bottomOffset: sizes.tabBar,
}));

export function showSnackbar(message: string, action?: SnackbarAction): void {
  useSnackbarStore.setState((state) => ({ messageCount: state.messageCount + 1, message, action }));
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ message: null, action: undefined });
}

export function setSnackbarOffset(bottomOffset: number): void {
  useSnackbarStore.setState({ bottomOffset });
}

export function resetSnackbarOffset(): void {
  setSnackbarOffset(sizes.tabBar);
}

import { create } from "zustand";

interface SnackbarAction {
  label: string;
  onPress: () => void;
}

interface SnackbarState {
  messageCount: number;
  message: string | null;
  action?: SnackbarAction;
}

export const useSnackbarStore = create<SnackbarState>(() => ({ messageCount: 0, message: null }));

export function showSnackbar(message: string, action?: SnackbarAction): void {
  useSnackbarStore.setState((state) => ({ messageCount: state.messageCount + 1, message, action }));
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ message: null, action: undefined });
}

import { create } from "zustand";

interface SnackbarAction {
  label: string;
  onPress: () => void;
}

export type BottomBar = "tabBar" | "footer";

interface SnackbarState {
  messageCount: number;
  message: string | null;
  action?: SnackbarAction;
  /** The heights of the visible bars, which the snackbar must not cover. */
  offsets: Record<BottomBar, number>;
}

export const useSnackbarStore = create<SnackbarState>(() => ({
  messageCount: 0,
  message: null,
  offsets: { tabBar: 0, footer: 0 },
}));

export function showSnackbar(message: string, action?: SnackbarAction): void {
  useSnackbarStore.setState((state) => ({ messageCount: state.messageCount + 1, message, action }));
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ message: null, action: undefined });
}

export function addSnackbarOffset(bar: BottomBar, offset: number): void {
  useSnackbarStore.setState(({ offsets }) => ({
    offsets: { ...offsets, [bar]: offsets[bar] + offset },
  }));
}

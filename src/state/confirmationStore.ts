import { create } from "zustand";

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** A milder form of the action. */
  alternative?: { label: string; onPress: () => void };
}

export const useConfirmationStore = create<{ confirmation: Confirmation | null }>(() => ({
  confirmation: null,
}));

export function requestConfirmation(confirmation: Confirmation): void {
  useConfirmationStore.setState({ confirmation });
}

export function closeConfirmation(): void {
  useConfirmationStore.setState({ confirmation: null });
}

import { requestConfirmation } from "@/state/confirmationStore";

import { Button } from "./Button";

interface ArchiveButtonProps {
  /** What is archived, such as "course". */
  noun: string;
  /** The message of the confirmation dialog. */
  warning: string;
  isArchived?: boolean;
  isLoading: boolean;
  onArchive: () => void;
  onRestore?: () => void;
}

/** Archives after a confirmation, or restores if `isArchived` is true. */
export function ArchiveButton({
  noun,
  warning,
  isArchived,
  isLoading,
  onArchive,
  onRestore,
}: ArchiveButtonProps) {
  function confirmArchive() {
    requestConfirmation({
      title: `Archive this ${noun}?`,
      message: warning,
      confirmLabel: "Archive",
      isDestructive: true,
      onConfirm: onArchive,
    });
  }

  return (
    <Button
      label={isArchived ? `Restore ${noun}` : `Archive ${noun}`}
      icon={isArchived ? "archive-arrow-up-outline" : "archive-outline"}
      variant="secondary"
      requiresConnection
      isLoading={isLoading}
      onPress={isArchived ? onRestore : confirmArchive}
    />
  );
}

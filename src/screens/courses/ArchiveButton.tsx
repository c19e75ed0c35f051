import { msg, t } from "@lingui/core/macro";

import { Button } from "@/components/ui/Button";
import { requestConfirmation } from "@/state/confirmationStore";

const LABELS = {
  course: {
    archive: msg`Archive course`,
    restore: msg`Restore course`,
    confirmation: msg`Archive this course?`,
  },
  unit: {
    archive: msg`Archive unit`,
    restore: msg`Restore unit`,
    confirmation: msg`Archive this unit?`,
  },
};

interface ArchiveButtonProps {
  recordType: keyof typeof LABELS;
  /** The message of the confirmation dialog. */
  warning: string;
  isArchived?: boolean;
  isLoading: boolean;
  onArchive: () => void;
  onRestore?: () => void;
}

/** Archives after a confirmation, or restores if `isArchived` is true. */
export function ArchiveButton({
  recordType,
  warning,
  isArchived,
  isLoading,
  onArchive,
  onRestore,
}: ArchiveButtonProps) {
  const labels = LABELS[recordType];

  function confirmArchive() {
    requestConfirmation({
      title: t(labels.confirmation),
      message: warning,
      confirmLabel: t`Archive`,
      isDestructive: true,
      onConfirm: onArchive,
    });
  }

  return (
    <Button
      label={t(isArchived ? labels.restore : labels.archive)}
      icon={isArchived ? "archive-arrow-up-outline" : "archive-outline"}
      variant="secondary"
      requiresConnection
      isLoading={isLoading}
      onPress={isArchived ? onRestore : confirmArchive}
    />
  );
}

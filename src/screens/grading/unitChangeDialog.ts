import { t } from "@lingui/core/macro";

import { requestConfirmation } from "@/state/confirmationStore";

/** Asks what becomes of the published results of a unit that `unitLabel` replaces. */
export function confirmUnitChange(
  unitLabel: string | undefined,
  onSelect: (movesResults: boolean) => void,
): void {
  requestConfirmation({
    title: unitLabel
      ? t`Move the results to “${unitLabel}”?`
      : t`Move the results to each student’s own unit?`,
    message: t`Results for this day are published under another unit. Move them if that unit was a mistake, or keep them and add this one.`,
    confirmLabel: t`Move results`,
    onConfirm: () => onSelect(true),
    alternative: { label: t`Keep both units`, onPress: () => onSelect(false) },
  });
}

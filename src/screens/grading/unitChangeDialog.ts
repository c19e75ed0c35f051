import { requestConfirmation } from "@/state/confirmationStore";

/** Asks what becomes of the published results of a unit that `unitLabel` replaces. */
export function askToMoveResults(
  unitLabel: string | undefined,
  onAnswer: (movesResults: boolean) => void,
): void {
  requestConfirmation({
    title: `Move the results to ${unitLabel ?? "each student’s own unit"}?`,
    message:
      "Results for this day are published under another unit. Move them if that unit was a mistake, or keep them and add this one.",
    confirmLabel: "Move results",
    onConfirm: () => onAnswer(true),
    alternative: { label: "Keep both units", onPress: () => onAnswer(false) },
  });
}

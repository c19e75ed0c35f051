import { clearExpiredSelection, type GradingState, useGradingStore } from "@/state/gradingStore";
import { showSnackbar } from "@/state/snackbarStore";

import { encryptedStorage } from "./encryptedStorage";

const ITEM_NAME = "grading-drafts";
const MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;

export async function restoreDrafts(): Promise<void> {
  const json = await encryptedStorage.getItem(ITEM_NAME);
  if (json === null) {
    return;
  }
  const { drafts, selection }: GradingState = JSON.parse(json);
  const recentDrafts = drafts.filter((draft) => Date.now() - draft.savedAt <= MAX_AGE_MS);
  useGradingStore.setState({ drafts: recentDrafts, selection });
  clearExpiredSelection();
}

/** Persists the grading drafts after every change. Returns a function that unsubscribes. */
export function subscribeToDraftChanges(): () => void {
  // Writes are chained, because encryption could otherwise finish them out of order.
  let lastWrite = Promise.resolve();
  return useGradingStore.subscribe((state) => {
    lastWrite = lastWrite.then(() => writeLatestState(state));
  });
}

async function writeLatestState(state: GradingState): Promise<void> {
  if (state !== useGradingStore.getState()) {
    return;
  }
  try {
    await encryptedStorage.setItem(ITEM_NAME, JSON.stringify(state));
  } catch {
    showSnackbar("Your draft couldn’t be saved on this phone. Publish it before closing the app.");
  }
}

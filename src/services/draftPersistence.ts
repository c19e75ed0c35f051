import {
  clearExpiredSelection,
  type GradingState,
  type StoredDraft,
  useGradingStore,
} from "@/state/gradingStore";
import { showSnackbar } from "@/state/snackbarStore";
import { convertFormat1Draft, type Format1Draft } from "@/utils/grading/format1Draft";

import { encryptedStorage } from "./encryptedStorage";

const ITEM_NAME = "grading-drafts";
const MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;

type StoredState =
  | (GradingState & { format: 2 })
  | (Pick<GradingState, "selection"> & {
      format?: undefined;
      drafts: (Omit<StoredDraft, "draft"> & { draft: Format1Draft })[];
    });

export async function restoreDrafts(): Promise<void> {
  const json = await encryptedStorage.getItem(ITEM_NAME);
  if (json === null) {
    return;
  }
  const state: StoredState = JSON.parse(json);
  const drafts =
    state.format === 2
      ? state.drafts
      : state.drafts.map((item) => ({ ...item, draft: convertFormat1Draft(item.draft) }));
  const recentDrafts = drafts.filter((draft) => Date.now() - draft.savedAt <= MAX_AGE_MS);
  useGradingStore.setState({ drafts: recentDrafts, selection: state.selection });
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
    await encryptedStorage.setItem(ITEM_NAME, JSON.stringify({ ...state, format: 2 }));
  } catch {
    showSnackbar("Your draft couldn’t be saved on this phone. Publish it before closing the app.");
  }
}

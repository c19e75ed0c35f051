import { t } from "@lingui/core/macro";

import { encryptedStorage } from "@/services/encryptedStorage";
import { isExpired } from "@/services/storageExpiry";
import { showSnackbar } from "@/state/snackbarStore";

import { convertFormat1Draft, type Format1State } from "./format1Draft";
import { clearExpiredSelection, type GradingState, useGradingStore } from "./store";

const ITEM_NAME = "grading-drafts";

export async function restoreDrafts(): Promise<void> {
  const json = await encryptedStorage.getItem(ITEM_NAME);
  if (json === null) {
    return;
  }
  const state: (GradingState & { format: 2 }) | Format1State = JSON.parse(json);
  const drafts = "format" in state ? state.drafts : state.drafts.map(convertFormat1Draft);
  const recentDrafts = drafts.filter((draft) => !isExpired(draft.savedAt));
  useGradingStore.setState({ drafts: recentDrafts, selection: state.selection });
  clearExpiredSelection();
}

/** Persists the grading drafts after every change. Returns a function that unsubscribes. */
export function subscribeToDraftChanges(): () => void {
  return useGradingStore.subscribe((state) => void writeState(state));
}

async function writeState(state: GradingState): Promise<void> {
  try {
    await encryptedStorage.setItem(ITEM_NAME, JSON.stringify({ ...state, format: 2 }));
  } catch {
    showSnackbar(t`Your draft couldn’t be saved on this phone. Publish it before closing the app.`);
  }
}

import { useSessionStore } from "@/state/sessionStore";

import { encryptedStorage } from "./encryptedStorage";

const ITEM_NAME = "selected-child";

export async function restoreSelectedChild(): Promise<void> {
  useSessionStore.setState({ selectedChildId: await encryptedStorage.getItem(ITEM_NAME) });
}

/** Persists the selected child's id after every change. Returns a function that unsubscribes. */
export function subscribeToChildSelection(): () => void {
  return useSessionStore.subscribe(({ selectedChildId }, previousState) => {
    if (selectedChildId !== null && selectedChildId !== previousState.selectedChildId) {
      // After a failed write, the next start only opens on another child.
      encryptedStorage.setItem(ITEM_NAME, selectedChildId).catch(() => undefined);
    }
  });
}

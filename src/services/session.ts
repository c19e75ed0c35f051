import type { Adapters } from "@/adapters/AdaptersContext";
import { clearGradingStore } from "@/drafts/store";
import { closeConfirmation } from "@/state/confirmationStore";
import { clearMessageDrafts } from "@/state/messageDraftStore";
import { useSessionStore } from "@/state/sessionStore";
import { hideSnackbar } from "@/state/snackbarStore";

import { restoreDrafts } from "@/drafts/persistence";
import { clearEncryptedStorage, openEncryptedStorage } from "./encryptedStorage";
import { restoreMessageDrafts } from "./messageDraftPersistence";
import { addPendingSignOut, sendPendingSignOuts } from "./pendingSignOuts";
import { clearPictureMemory } from "./pictures";
import { queryClient } from "./queryClient";
import { restoreQueries } from "./queryPersistence";
import { restoreSelectedChild } from "./selectedChildPersistence";
import { clearThumbnailStorage, openThumbnailStorage } from "./thumbnailStorage";

export type SessionAdapters = Pick<
  Adapters,
  "cipher" | "filePicker" | "push" | "secureStorage" | "sharing" | "thumbnailDirectory"
>;

const TOKEN_ITEM = "session-token";
const ENCRYPTION_KEY_ITEM = "storage-encryption-key";

export async function restoreSession(adapters: SessionAdapters): Promise<void> {
  const { cipher, secureStorage } = adapters;
  try {
    const token = await secureStorage.getItem(TOKEN_ITEM);
    if (token !== null) {
      // The session needs only `token`, so other unreadable items must not prevent its restoration.
      const storedKey = await secureStorage.getItem(ENCRYPTION_KEY_ITEM).catch(() => null);
      const encryptionKey = storedKey ?? (await replaceEncryptionKey(adapters));
      openEncryptedStorage(cipher, encryptionKey);
      await Promise.allSettled([
        restoreQueries(),
        restoreDrafts(),
        restoreMessageDrafts(),
        restoreSelectedChild(),
        openThumbnailStorage(adapters, encryptionKey),
      ]);
      useSessionStore.setState({ token });
    }
  } finally {
    // If the token is unreadable, the app continues to the sign-in screen.
    useSessionStore.setState({ isRestored: true });
  }
}

/** Stores `token` with a new encryption key, so no session can read the data of another. */
export async function startSession(token: string, adapters: SessionAdapters): Promise<void> {
  const { cipher, secureStorage } = adapters;
  hideSnackbar();
  clearGradingStore();
  clearMessageDrafts();
  queryClient.clear();
  const encryptionKey = await replaceEncryptionKey(adapters);
  await secureStorage.setItem(TOKEN_ITEM, token);
  openEncryptedStorage(cipher, encryptionKey);
  await openThumbnailStorage(adapters, encryptionKey);
  useSessionStore.setState({ token, isNewSession: true });
}

/** Ends the session on the phone at once, and on the server as soon as it is reachable. */
export async function signOut(adapters: SessionAdapters): Promise<void> {
  const { token } = useSessionStore.getState();
  if (token === null) {
    return;
  }
  await Promise.all([addPendingSignOut(token, adapters.secureStorage), endSession(adapters)]);
  await sendPendingSignOuts(adapters.secureStorage);
}

/** Removes the session and all of its data from the phone. */
export async function endSession(adapters: SessionAdapters): Promise<void> {
  const { filePicker, push, secureStorage, sharing } = adapters;
  useSessionStore.setState({ token: null, isPasskeyOfferOpen: false, selectedChildId: null });
  hideSnackbar();
  closeConfirmation();
  // Not awaited, because deleting an FCM token needs the network.
  void push.unregisterDevice();
  clearGradingStore();
  clearMessageDrafts();
  queryClient.clear();
  await Promise.all([
    clearEncryptedStorage(),
    clearThumbnailStorage(adapters),
    clearPictureMemory(),
    secureStorage.removeItem(TOKEN_ITEM),
    secureStorage.removeItem(ENCRYPTION_KEY_ITEM),
    sharing.deleteSharedFiles(),
    filePicker.deleteCopies(),
  ]);
}

/** Deletes the items that the previous key encrypted, and returns the new key. */
async function replaceEncryptionKey(adapters: SessionAdapters): Promise<string> {
  const { cipher, secureStorage } = adapters;
  await Promise.all([clearEncryptedStorage(), clearThumbnailStorage(adapters)]);
  const encryptionKey = await cipher.generateKey();
  await secureStorage.setItem(ENCRYPTION_KEY_ITEM, encryptionKey);
  return encryptionKey;
}

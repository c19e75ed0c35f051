import type { Adapters } from "@/adapters/AdaptersContext";
import { closeConfirmation } from "@/state/confirmationStore";
import { clearGradingStore } from "@/state/gradingStore";
import { useSessionStore } from "@/state/sessionStore";
import { hideSnackbar } from "@/state/snackbarStore";

import { restoreDrafts } from "./draftPersistence";
import { clearEncryptedStorage, openEncryptedStorage } from "./encryptedStorage";
import { addPendingSignOut, sendPendingSignOuts } from "./pendingSignOuts";
import { queryClient } from "./queryClient";
import { restoreQueries } from "./queryPersistence";

export type SessionAdapters = Pick<
  Adapters,
  "cipher" | "filePicker" | "push" | "secureStorage" | "sharing"
>;

const TOKEN_ITEM = "session-token";
const ENCRYPTION_KEY_ITEM = "storage-encryption-key";

export async function restoreSession({ cipher, secureStorage }: SessionAdapters): Promise<void> {
  try {
    const token = await secureStorage.getItem(TOKEN_ITEM);
    const encryptionKey = await secureStorage.getItem(ENCRYPTION_KEY_ITEM);
    if (token !== null && encryptionKey !== null) {
      openEncryptedStorage(cipher, encryptionKey);
      await Promise.all([restoreQueries(), restoreDrafts()]);
      useSessionStore.setState({ token });
    }
  } finally {
    // If secure storage is unreadable, the app continues to the sign-in screen.
    useSessionStore.setState({ isRestored: true });
  }
}

/** Stores `token` with a new encryption key, so no session can read the data of another. */
export async function startSession(
  token: string,
  { cipher, secureStorage }: SessionAdapters,
): Promise<void> {
  const encryptionKey = await cipher.generateKey();
  clearGradingStore();
  queryClient.clear();
  await clearEncryptedStorage();
  await secureStorage.setItem(ENCRYPTION_KEY_ITEM, encryptionKey);
  await secureStorage.setItem(TOKEN_ITEM, token);
  openEncryptedStorage(cipher, encryptionKey);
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
  queryClient.clear();
  await Promise.all([
    clearEncryptedStorage(),
    secureStorage.removeItem(TOKEN_ITEM),
    secureStorage.removeItem(ENCRYPTION_KEY_ITEM),
    sharing.deleteSharedFiles(),
    filePicker.deleteCopies(),
  ]);
}

import { t } from "@lingui/core/macro";

import { type MessageDraft, useMessageDraftStore } from "@/state/messageDraftStore";
import { showSnackbar } from "@/state/snackbarStore";

import { encryptedStorage } from "./encryptedStorage";
import { isExpired } from "./storageExpiry";

const ITEM_NAME = "message-drafts";

export async function restoreMessageDrafts(): Promise<void> {
  const json = await encryptedStorage.getItem(ITEM_NAME);
  if (json === null) {
    return;
  }
  const drafts: MessageDraft[] = JSON.parse(json);
  const recentDrafts = drafts.filter((draft) => !isExpired(draft.savedAt));
  useMessageDraftStore.setState({ drafts: recentDrafts.map(failInterruptedMessages) });
}

/** Persists the message drafts after every change. Returns a function that unsubscribes. */
export function subscribeToMessageDrafts(): () => void {
  return useMessageDraftStore.subscribe(({ drafts }) => {
    encryptedStorage
      .setItem(ITEM_NAME, JSON.stringify(drafts))
      .catch(() => showSnackbar(t`Your draft couldn’t be saved on this phone.`));
  });
}

/** The requests of the previous process ended with it. */
function failInterruptedMessages(draft: MessageDraft): MessageDraft {
  const unsentMessages = draft.unsentMessages.map((message) => ({ ...message, isSending: false }));
  return { ...draft, unsentMessages };
}

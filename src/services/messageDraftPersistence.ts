import { t } from "@lingui/core/macro";

import { type MessageDraft, useMessageDraftStore } from "@/state/messageDraftStore";
import { showSnackbar } from "@/state/snackbarStore";

import { encryptedStorage } from "./encryptedStorage";

const ITEM_NAME = "message-drafts";
const MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;

export async function restoreMessageDrafts(): Promise<void> {
  const json = await encryptedStorage.getItem(ITEM_NAME);
  if (json === null) {
    return;
  }
  const drafts: MessageDraft[] = JSON.parse(json);
  const recentDrafts = drafts.filter((draft) => Date.now() - draft.savedAt <= MAX_AGE_MS);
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

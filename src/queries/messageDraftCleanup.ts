import { useEffect } from "react";

import { useAccount } from "@/hooks/account";
import * as api from "@/services/generated/api";
import { useIsOffline } from "@/state/connectionStore";
import {
  type ConversationKey,
  discardMessageDraft,
  useMessageDraftStore,
} from "@/state/messageDraftStore";
import { canReadConversations, countDeletedPeople } from "@/utils/accounts";
import { hasErrorStatus } from "@/utils/apiError";

/** Discards the drafts of conversations that the user can no longer read, or that were deleted. */
export function useMessageDraftCleanup(): void {
  const account = useAccount();
  const deletionCount = countDeletedPeople(account);
  const isOffline = useIsOffline();

  useEffect(() => {
    const { drafts } = useMessageDraftStore.getState();
    drafts
      .filter((draft) => !canReadConversations(account, draft.studentId))
      .forEach(discardMessageDraft);
  }, [account]);

  useEffect(() => {
    if (deletionCount > 0 && !isOffline) {
      useMessageDraftStore.getState().drafts.forEach(discardDraftIfDeleted);
    }
  }, [deletionCount, isOffline]);
}

function discardDraftIfDeleted(key: ConversationKey): void {
  api.getConversation(key.studentId, key.parentId).catch((error: unknown) => {
    if (hasErrorStatus(error, [404])) {
      discardMessageDraft(key);
    }
  });
}

import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { useAccount } from "@/hooks/account";
import * as api from "@/services/generated/api";
import type { Message, NewMessage } from "@/services/generated/api.schemas";
import { invalidateAllQueries, queryClient } from "@/services/queryClient";
import { useIsOffline } from "@/state/connectionStore";
import {
  type ConversationKey,
  discardMessageDraft,
  removeUnsentMessage,
  replaceUnsentMessage,
  type UnsentMessage,
  useDraftValue,
  useMessageDraftStore,
} from "@/state/messageDraftStore";
import { showSnackbar } from "@/state/snackbarStore";
import { canReadConversations, countDeletedPeople } from "@/utils/accounts";
import { hasErrorStatus, isClientError } from "@/utils/apiError";
import { getErrorMessage } from "@/utils/errorMessages";

import { getConversationQueryOptions } from "./conversations";

/** Returns a function that sends, or sends again, one of the conversation's unsent messages. */
export function useSendMessage(key: ConversationKey): (message: UnsentMessage) => void {
  const navigation = useNavigation();
  const { mutate: sendMessage } = useMutation({
    // Mutations of one scope run in sequence, so messages are stored in the order of their taps.
    scope: { id: "send-message" },
    mutationFn: (message: UnsentMessage) =>
      api.sendMessage(key.studentId, key.parentId, buildRequestBody(message)),
    onMutate: (message) => replaceUnsentMessage(key, { ...message, isSending: true }),
    onSuccess: (savedMessage) => {
      addCachedMessage(key, savedMessage);
      removeUnsentMessage(key, savedMessage.id);
    },
    onError: (error, message) => {
      const refusal = isClientError(error) ? getErrorMessage(error) : null;
      replaceUnsentMessage(key, { ...message, isSending: false, refusal });
      if (!isConversationVisible(key)) {
        showSnackbar(t`Your message wasn’t sent`, {
          label: t({ message: "Open", context: "open a conversation" }),
          onPress: () => navigation.navigate("Conversation", key),
        });
      }
    },
    onSettled: () => void invalidateAllQueries(),
  });
  return sendMessage;
}

/** Omits and removes a message that is in `savedMessages`, because only its response was lost. */
export function useUnsentMessages(key: ConversationKey, savedMessages: Message[]): UnsentMessage[] {
  const unsentMessages = useDraftValue(key, "unsentMessages");
  const savedIds = new Set(savedMessages.map(({ id }) => id));
  const duplicateId = unsentMessages.find(({ id }) => savedIds.has(id))?.id;
  useEffect(() => {
    if (duplicateId !== undefined) {
      removeUnsentMessage(key, duplicateId);
    }
  }, [key, duplicateId]);
  return unsentMessages.filter(({ id }) => !savedIds.has(id));
}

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

function isConversationVisible(key: ConversationKey): boolean {
  const { queryKey } = getConversationQueryOptions(key);
  return queryClient.getQueryCache().find({ queryKey, type: "active" }) !== undefined;
}

function discardDraftIfDeleted(key: ConversationKey): void {
  api.getConversation(key.studentId, key.parentId).catch((error: unknown) => {
    if (hasErrorStatus(error, [404])) {
      discardMessageDraft(key);
    }
  });
}

function buildRequestBody({ id, text, quote }: UnsentMessage): NewMessage {
  return {
    id,
    text,
    quoted_feedback_id: quote?.kind === "feedback" ? quote.id : undefined,
    quoted_project_id: quote?.kind === "project" ? quote.id : undefined,
  };
}

/** Keeps a sent message on screen if the refetch after it fails. */
function addCachedMessage(key: ConversationKey, message: Message): void {
  const { queryKey } = getConversationQueryOptions(key);
  const feed = queryClient.getQueryData(queryKey);
  const [firstPage, ...olderPages] = feed?.pages ?? [];
  if (feed && firstPage && !firstPage.results.some(({ id }) => id === message.id)) {
    const results = [message, ...firstPage.results];
    queryClient.setQueryData(queryKey, {
      ...feed,
      pages: [{ ...firstPage, results }, ...olderPages],
    });
  }
}

import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import * as api from "@/services/generated/api";
import type { Message, NewMessage } from "@/services/generated/api.schemas";
import { invalidateAllQueries, queryClient } from "@/services/queryClient";
import {
  type ConversationKey,
  removeUnsentMessage,
  replaceUnsentMessage,
  type UnsentMessage,
  useDraftValue,
} from "@/state/messageDraftStore";
import { showSnackbar } from "@/state/snackbarStore";
import { isClientError } from "@/utils/apiError";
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

function isConversationVisible(key: ConversationKey): boolean {
  const { queryKey } = getConversationQueryOptions(key);
  return queryClient.getQueryCache().find({ queryKey, type: "active" }) !== undefined;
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

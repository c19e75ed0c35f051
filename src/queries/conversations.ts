import { t } from "@lingui/core/macro";
import { useIsFocused } from "@react-navigation/native";
import { focusManager, infiniteQueryOptions, useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { useActionMutation } from "@/hooks/mutations";
import { type ScreenQuery, useFeedQuery } from "@/hooks/screenQuery";
import { setUnreadCount } from "@/services/account";
import { createPageOptions, joinPages, type PageParameters } from "@/services/feedPages";
import * as api from "@/services/generated/api";
import type { ConversationPage } from "@/services/generated/api.schemas";
import { queryClient } from "@/services/queryClient";
import { type ConversationKey, listQuoteIds, updateQuotes } from "@/state/messageDraftStore";
import { showSnackbar } from "@/state/snackbarStore";

// No event marks the start or the end of the message hours.
const REFETCH_INTERVAL_MS = 60_000;

export function getConversationQueryOptions(key: ConversationKey) {
  return infiniteQueryOptions({
    queryKey: ["conversation", key.studentId, key.parentId],
    ...createPageOptions((parameters) => fetchConversationPage(key, parameters)),
    select: joinPages,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

export function useConversationQuery(key: ConversationKey) {
  return useFeedQuery(getConversationQueryOptions(key));
}

/** Marks the messages of `query` as read while the newest is on screen. */
export function useConversationReadMarks(
  { studentId, parentId }: ConversationKey,
  query: ScreenQuery<ConversationPage>,
  { isNewestVisible }: { isNewestVisible: boolean },
): void {
  const { mutate: markRead } = useMutation({
    mutationFn: (lastNumber: number) =>
      api.markConversationRead(studentId, parentId, { last_number: lastNumber }),
    // The reader gets no event for their own read mark.
    onSuccess: () => {
      setUnreadCount("unread_message_counts", studentId, 0);
      void queryClient.invalidateQueries({ queryKey: ["messages-tab", studentId] });
      void queryClient.invalidateQueries({ queryKey: ["parent-requests"] });
    },
  });
  const isShown = useIsFocused() && isNewestVisible && query.error === null;
  const unreadNumber = query.data?.unread_count ? query.data.last_number : null;

  // Each refetch changes `updatedAt`, which retries a mark that failed or was skipped.
  useEffect(() => {
    if (unreadNumber !== null && isShown && focusManager.isFocused()) {
      markRead(unreadNumber);
    }
  }, [unreadNumber, isShown, query.updatedAt, markRead]);
}

export function useRemoveMessage() {
  return useActionMutation(
    (messageId: string) => api.removeMessage(messageId),
    () => showSnackbar(t`Your message was removed`),
  );
}

/** The input is the conversation's `last_number`, so a later message stays unanswered. */
export function useDismissConversation(key: ConversationKey) {
  const { mutate: undoDismissal } = useUndoDismissal(key);
  return useActionMutation(
    (lastNumber: number) =>
      api.dismissConversation(key.studentId, key.parentId, { last_number: lastNumber }),
    () =>
      showSnackbar(t`Marked as needing no answer`, {
        label: t`Undo`,
        onPress: () => undoDismissal(),
      }),
  );
}

export function useUndoDismissal({ studentId, parentId }: ConversationKey) {
  return useActionMutation(
    () => api.undoConversationDismissal(studentId, parentId),
    () => showSnackbar(t`Mark removed`),
  );
}

/** Also updates the unread badge and the draft's quotes. One request can check only one quote. */
async function fetchConversationPage(
  key: ConversationKey,
  parameters: PageParameters,
): Promise<ConversationPage> {
  const [firstQuoteId, ...otherQuoteIds] = listQuoteIds(key);
  const [page] = await Promise.all([
    fetchPageAndQuote(key, parameters, firstQuoteId),
    ...otherQuoteIds.map((quoteId) => fetchPageAndQuote(key, {}, quoteId)),
  ]);
  setUnreadCount("unread_message_counts", key.studentId, page.unread_count);
  return page;
}

async function fetchPageAndQuote(
  { studentId, parentId }: ConversationKey,
  parameters: PageParameters,
  quoteId: string | undefined,
): Promise<ConversationPage> {
  const page = await api.getConversation(studentId, parentId, {
    ...parameters,
    draft_quote_id: quoteId,
  });
  if (quoteId !== undefined) {
    updateQuotes(quoteId, page.draft_quote_text);
  }
  return page;
}

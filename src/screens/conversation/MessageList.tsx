import { t } from "@lingui/core/macro";
import { useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { formatMessagePreview } from "@/components/conversations/messageText";
import { EmptyState } from "@/components/states/EmptyState";
import { Pill } from "@/components/ui/Pill";
import { useToday } from "@/hooks/academyTime";
import { useAccount } from "@/hooks/account";
import { useAnnouncement } from "@/hooks/announcement";
import type { ScreenQuery } from "@/hooks/screenQuery";
import { useConversationReadMarks } from "@/queries/conversations";
import { useUnsentMessages } from "@/queries/messageSending";
import type { ConversationPage } from "@/services/generated/api.schemas";
import type { ConversationKey } from "@/state/messageDraftStore";
import { spacing, useColors } from "@/theme";
import { formatRecentDay } from "@/utils/dates";

import { ChatList } from "./ChatList";
import { buildListItems, type ListItem } from "./listItems";
import { SavedMessageRow } from "./SavedMessageRow";
import { UnsentMessageRow } from "./UnsentMessageRow";

interface MessageListProps {
  conversationKey: ConversationKey;
  conversation: ConversationPage;
  query: ScreenQuery<ConversationPage>;
}

export function MessageList({ conversationKey, conversation, query }: MessageListProps) {
  const colors = useColors();
  const today = useToday();
  const unsentMessages = useUnsentMessages(conversationKey, conversation.results);
  const items = buildListItems(conversation.results, unsentMessages, today);
  const lastUnsentMessage = unsentMessages.at(-1);
  const loadNextPage = query.error === null ? query.loadNextPage : undefined;
  const [isAtEnd, setIsAtEnd] = useState(true);
  useConversationReadMarks(conversationKey, query, { isNewestVisible: isAtEnd });
  useNewMessageAnnouncement(conversation);

  function renderItem({ message, date, isFirstOfDay }: ListItem) {
    return (
      <View>
        {isFirstOfDay && (
          <View style={styles.day}>
            <Pill label={formatRecentDay(date, today)} />
          </View>
        )}
        {"isSending" in message ? (
          <UnsentMessageRow conversationKey={conversationKey} message={message} />
        ) : (
          <SavedMessageRow message={message} />
        )}
      </View>
    );
  }

  const header = (
    <>
      {loadNextPage && (
        <ActivityIndicator
          aria-label={t`Loading more`}
          color={colors.accent}
          style={styles.spinner}
        />
      )}
      {items.length === 0 && <NoMessagesState conversation={conversation} />}
    </>
  );
  return (
    <ChatList
      items={items}
      renderItem={renderItem}
      header={header}
      sendingMessageId={lastUnsentMessage?.isSending ? lastUnsentMessage.id : undefined}
      isAtEnd={isAtEnd}
      hasUnreadItem={conversation.unread_count > 0}
      loadNextPage={loadNextPage}
      onIsAtEndChange={setIsAtEnd}
    />
  );
}

function NoMessagesState({ conversation }: { conversation: ConversationPage }) {
  const studentName = conversation.student_name;
  const parentName = conversation.parent_name;
  const message =
    useAccount().role === "parent"
      ? t`Ask anything about ${studentName}’s lessons.`
      : t`Write to ${parentName} about ${studentName}.`;
  return <EmptyState icon="forum-outline" title={t`No messages yet`} message={message} />;
}

function useNewMessageAnnouncement({ results: [message], unread_count }: ConversationPage): void {
  const readerId = useAccount().id;
  const isNew =
    message !== undefined &&
    unread_count > 0 &&
    !message.is_removed &&
    message.sender_id !== readerId;
  useAnnouncement(isNew ? formatMessagePreview(message, readerId) : undefined);
}

const styles = StyleSheet.create({
  day: { alignItems: "center", paddingBottom: spacing.md },
  spinner: { padding: spacing.lg },
});

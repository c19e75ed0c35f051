import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { formatMessagePreview } from "@/components/conversations/messageText";
import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { CardButton } from "@/components/ui/CardButton";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/hooks/academyTime";
import { useAccount } from "@/hooks/account";
import { useDismissConversation, useUndoDismissal } from "@/queries/conversations";
import type { ConversationSummary } from "@/services/generated/api.schemas";
import { formatRelativeTime } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

interface ConversationProps {
  conversation: ConversationSummary;
}

export function ConversationCard({ conversation }: ConversationProps) {
  const today = useToday();
  const readerId = useAccount().id;
  const lastMessage = conversation.last_message;
  return (
    <Card>
      <Row style={styles.header}>
        <Avatar name={conversation.student_name} />
        <View style={styles.details}>
          <Row isSpread wraps>
            <Text variant="bodyBold">{conversation.student_name}</Text>
            <StatusPill conversation={conversation} />
          </Row>
          <Text variant="caption" color="textSecondary">
            {joinDetails(
              conversation.parent_name,
              lastMessage && formatRelativeTime(lastMessage.created_at, today),
            )}
          </Text>
        </View>
      </Row>
      <Text numberOfLines={3}>{describeLastMessage(conversation, readerId)}</Text>
      <ConversationButtons conversation={conversation} />
    </Card>
  );
}

function StatusPill({ conversation }: ConversationProps) {
  const unreadCount = conversation.unread_count;
  if (unreadCount > 0) {
    return <Pill label={t`${unreadCount} new`} icon="forum-outline" tone="info" />;
  }
  if (conversation.is_unanswered) {
    return <Pill label={t`Unanswered`} tone="warning" />;
  }
  return conversation.is_dismissed && <Pill label={t`No answer needed`} tone="neutral" />;
}

function ConversationButtons({ conversation }: ConversationProps) {
  const navigation = useNavigation();
  const { student_name: studentName, parent_name: parentName } = conversation;
  const conversationKey = { studentId: conversation.student_id, parentId: conversation.parent_id };
  const dismissConversation = useDismissConversation(conversationKey);
  const undoDismissal = useUndoDismissal(conversationKey);
  const openConversation = () => navigation.navigate("Conversation", conversationKey);

  if (conversation.is_unanswered) {
    return (
      <Row wraps>
        <CardButton
          label={t`No answer needed`}
          aria-label={t`No answer needed for ${parentName} about ${studentName}`}
          isLoading={dismissConversation.isPending}
          onPress={() => dismissConversation.mutate(conversation.last_number)}
        />
        <CardButton
          label={t`Answer`}
          aria-label={t`Answer ${parentName} about ${studentName}`}
          icon="reply-outline"
          variant="primary"
          requiresConnection={false}
          onPress={openConversation}
        />
      </Row>
    );
  }
  return (
    <Row wraps>
      {conversation.is_dismissed && (
        <CardButton
          label={t`Mark unanswered`}
          aria-label={t`Mark unanswered for ${parentName} about ${studentName}`}
          isLoading={undoDismissal.isPending}
          onPress={() => undoDismissal.mutate()}
        />
      )}
      <CardButton
        label={t({ message: "Open", context: "open a conversation" })}
        aria-label={t`Open the conversation with ${parentName} about ${studentName}`}
        requiresConnection={false}
        onPress={openConversation}
      />
    </Row>
  );
}

function describeLastMessage(conversation: ConversationSummary, readerId: string): string {
  const message = conversation.last_message;
  if (message === null) {
    return t`Message removed`;
  }
  const isFromParent = message.sender_id === conversation.parent_id;
  return isFromParent ? `“${message.text}”` : formatMessagePreview(message, readerId);
}

const styles = StyleSheet.create({
  header: { alignItems: "flex-start" },
  details: { flex: 1 },
});

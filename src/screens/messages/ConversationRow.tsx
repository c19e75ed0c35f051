import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";

import { formatMessagePreview } from "@/components/conversations/messageText";
import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import { useAccount } from "@/hooks/account";
import type { MessagesTab } from "@/services/generated/api.schemas";
import { useDraftValue } from "@/state/messageDraftStore";

export function ConversationRow({ studentId, tab }: { studentId: string; tab: MessagesTab }) {
  const navigation = useNavigation();
  const conversationKey = { studentId, parentId: useAccount().id };
  const unsentMessages = useDraftValue(conversationKey, "unsentMessages");
  const { last_message: lastMessage, unread_message_count: unreadCount } = tab;

  function renderPill() {
    if (unsentMessages.some((message) => !message.isSending)) {
      return <Pill label={t`Not sent`} tone="error" />;
    }
    return unreadCount > 0 ? <Pill label={t`${unreadCount} new`} tone="info" /> : undefined;
  }

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="forum-outline" />}
        title={t`Ask the academy`}
        description={
          lastMessage
            ? formatMessagePreview(lastMessage, conversationKey.parentId)
            : t`Teachers and the front desk`
        }
        descriptionLineCount={2}
        trailing={renderPill()}
        onPress={() => navigation.navigate("Conversation", conversationKey)}
      />
    </ListCard>
  );
}

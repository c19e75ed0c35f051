import { t } from "@lingui/core/macro";
import { StyleSheet } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useAccount } from "@/hooks/account";
import { useDismissConversation } from "@/queries/conversations";
import type { ConversationPage } from "@/services/generated/api.schemas";
import type { ConversationKey } from "@/state/messageDraftStore";
import { formatTime } from "@/utils/dates";

import { Composer } from "./Composer";

interface ConversationFooterProps {
  conversationKey: ConversationKey;
  conversation: ConversationPage;
}

export function ConversationFooter({ conversationKey, conversation }: ConversationFooterProps) {
  const isParent = useAccount().role === "parent";
  const dismissConversation = useDismissConversation(conversationKey);
  const openingTime = conversation.next_opening_at && formatTime(conversation.next_opening_at);
  return (
    <>
      {isParent && openingTime !== null && (
        <Row>
          <Icon name="weather-night" size={18} color="textSecondary" />
          <Text variant="caption" color="textSecondary">
            {t`The academy will be notified at ${openingTime}.`}
          </Text>
        </Row>
      )}
      {!isParent && conversation.is_unanswered && (
        <Button
          label={t`No answer needed`}
          variant="secondary"
          isCompact
          requiresConnection
          isLoading={dismissConversation.isPending}
          style={styles.dismissButton}
          onPress={() => dismissConversation.mutate(conversation.last_number)}
        />
      )}
      {conversation.is_parent_reader ? (
        <Composer conversationKey={conversationKey} />
      ) : (
        <Banner
          tone="neutral"
          icon="shield-lock-outline"
          message={t`This guardian can’t read messages now, because their consent has ended.`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dismissButton: { alignSelf: "flex-start" },
});

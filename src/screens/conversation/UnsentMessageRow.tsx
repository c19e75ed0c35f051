import { t } from "@lingui/core/macro";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/hooks/announcement";
import { useSendMessage } from "@/queries/messageSending";
import { requestConfirmation } from "@/state/confirmationStore";
import {
  type ConversationKey,
  removeUnsentMessage,
  type UnsentMessage,
} from "@/state/messageDraftStore";
import { spacing } from "@/theme";

import { MessageBubble, MessageRow } from "./MessageBubble";

interface UnsentMessageProps {
  conversationKey: ConversationKey;
  message: UnsentMessage;
}

export function UnsentMessageRow({ conversationKey, message }: UnsentMessageProps) {
  return (
    <MessageRow isOutgoing>
      <MessageBubble isOutgoing text={message.text} quote={message.quote} isSelectable />
      {message.isSending ? (
        <Text variant="caption" color="textSecondary" style={styles.caption}>
          {t`Sending…`}
        </Text>
      ) : (
        <FailureControls conversationKey={conversationKey} message={message} />
      )}
    </MessageRow>
  );
}

function FailureControls({ conversationKey, message }: UnsentMessageProps) {
  const sendMessage = useSendMessage(conversationKey);
  useAnnouncement(message.refusal ?? t`Not sent`);

  function confirmDiscard() {
    requestConfirmation({
      title: t`Discard this message?`,
      message: t`Its text is deleted from this phone.`,
      confirmLabel: t`Discard message`,
      isDestructive: true,
      onConfirm: () => removeUnsentMessage(conversationKey, message.id),
    });
  }

  return (
    <>
      <Row role="alert" aria-live="polite" style={styles.caption}>
        <Icon name="alert-circle-outline" size={16} color="error" />
        <Text variant="captionBold" color="error">
          {t`Not sent`}
        </Text>
      </Row>
      {message.refusal !== null && (
        <Text variant="caption" color="error" style={[styles.caption, styles.refusal]}>
          {message.refusal}
        </Text>
      )}
      <Row wraps style={styles.buttons}>
        <Button
          label={t({ message: "Discard", context: "delete an unsent message" })}
          variant="text"
          isCompact
          onPress={confirmDiscard}
        />
        <Button
          label={t`Send again`}
          icon="refresh"
          variant="secondary"
          isCompact
          requiresConnection
          onPress={() => sendMessage(message)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  caption: { gap: spacing.xs, paddingHorizontal: spacing.xs },
  refusal: { textAlign: "right" },
  buttons: { justifyContent: "flex-end", columnGap: spacing.xl },
});

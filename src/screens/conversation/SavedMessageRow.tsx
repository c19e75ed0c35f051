import { t } from "@lingui/core/macro";
import { useState } from "react";
import { Pressable, StyleSheet } from "react-native";

import { getSenderName } from "@/components/conversations/messageText";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { useAccount } from "@/hooks/account";
import { useRemoveMessage } from "@/queries/conversations";
import type { Message } from "@/services/generated/api.schemas";
import { requestConfirmation } from "@/state/confirmationStore";
import type { Quote } from "@/state/messageDraftStore";
import { spacing } from "@/theme";
import { formatTime } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

import { MessageBubble, MessageRow, RemovedMessageBubble } from "./MessageBubble";

export function SavedMessageRow({ message }: { message: Message }) {
  const account = useAccount();
  const isOwn = message.sender_id === account.id;
  const isOutgoing = message.is_from_parent === (account.role === "parent");
  const caption = joinDetails(
    !isOwn && getSenderName(message),
    formatTime(message.created_at),
    isOutgoing && !message.is_removed && (message.is_read ? t`Read` : t`Sent`),
  );
  if (isOwn && !message.is_removed) {
    return <RemovableMessageRow message={message} caption={caption} />;
  }
  return (
    <MessageRow isOutgoing={isOutgoing}>
      {message.is_removed ? (
        <RemovedMessageBubble />
      ) : (
        <MessageBubble
          isOutgoing={isOutgoing}
          text={message.text}
          quote={getQuote(message)}
          isSelectable
        />
      )}
      <Text variant="caption" color="textSecondary" style={styles.caption}>
        {caption}
      </Text>
    </MessageRow>
  );
}

function RemovableMessageRow({ message, caption }: { message: Message; caption: string }) {
  const [isSelected, setIsSelected] = useState(false);
  const removeMessage = useRemoveMessage();

  function confirmRemoval() {
    requestConfirmation({
      title: t`Remove this message?`,
      message: t`Everyone sees “Message removed” in its place. You can’t undo this.`,
      confirmLabel: t`Remove message`,
      isDestructive: true,
      onConfirm: () => removeMessage.mutate(message.id),
    });
  }

  return (
    <MessageRow isOutgoing>
      {/* As a button it would hide its links from screen readers, so the caption has the action. */}
      <Pressable
        accessible={false}
        style={styles.pressable}
        onPress={() => setIsSelected(!isSelected)}
        onLongPress={() => setIsSelected(true)}
      >
        <MessageBubble
          isOutgoing
          text={message.text}
          quote={getQuote(message)}
          isSelectable={false}
        />
      </Pressable>
      <Text
        variant="caption"
        color="textSecondary"
        style={styles.caption}
        accessible
        accessibilityActions={[{ name: "remove", label: t`Remove message` }]}
        onAccessibilityAction={confirmRemoval}
      >
        {caption}
      </Text>
      {isSelected && (
        <Button
          label={t`Remove`}
          icon="trash-can-outline"
          variant="danger"
          isCompact
          requiresConnection
          isLoading={removeMessage.isPending}
          onPress={confirmRemoval}
        />
      )}
    </MessageRow>
  );
}

function getQuote({ quoted_feedback: feedback, quoted_project: project }: Message): Quote | null {
  if (feedback !== null) {
    return { kind: "feedback", id: feedback.id, text: feedback.comment };
  }
  return project && { kind: "project", id: project.id, text: project.title };
}

const styles = StyleSheet.create({
  pressable: { maxWidth: "100%" },
  caption: { paddingHorizontal: spacing.xs },
});

import { t } from "@lingui/core/macro";
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { announceMessage } from "@/hooks/announcement";
import { useSendThanks } from "@/queries/feedback";
import type { FeedbackMessage } from "@/services/generated/api.schemas";
import { sizes } from "@/theme";

export function ThanksButton({ feedback }: { feedback: FeedbackMessage }) {
  const sendThanks = useSendThanks();

  function handlePress() {
    void impactAsync(ImpactFeedbackStyle.Light);
    sendThanks.mutate(feedback.id, { onSuccess: () => announceMessage(t`You said thanks`) });
  }

  if (feedback.teacher_name === null) {
    return null;
  }
  if (feedback.is_thanked) {
    return (
      <Row aria-live="polite" style={styles.footer}>
        <Icon name="heart" color="error" size={18} />
        <Text color="textSecondary">{t`You said thanks`}</Text>
      </Row>
    );
  }
  return (
    <Button
      label={t`Say thanks`}
      icon="heart-outline"
      variant="text"
      isCompact
      requiresConnection
      isLoading={sendThanks.isPending}
      onPress={handlePress}
    />
  );
}

const styles = StyleSheet.create({
  footer: { minHeight: sizes.touchTarget, gap: 6 },
});

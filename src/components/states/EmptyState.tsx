import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { StateArtwork } from "@/components/artwork/StateArtwork";
import { Card } from "@/components/ui/Card";
import type { IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/theme";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The button that resolves the state. */
  action?: ReactNode;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <Card style={styles.card}>
      <StateArtwork icon={icon} />
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
      {action && <View style={styles.action}>{action}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.xxl, paddingVertical: spacing.xxxl },
  action: { gap: spacing.sm, marginTop: spacing.md },
});

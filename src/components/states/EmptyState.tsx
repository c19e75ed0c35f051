import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { radii, spacing, useColors } from "@/theme";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The button that resolves the state. */
  action?: ReactNode;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const colors = useColors();
  return (
    <Card style={styles.card}>
      <View style={[styles.ring, { borderColor: colors.border }]}>
        <View style={[styles.disc, { backgroundColor: colors.accentFill }]}>
          <Icon name={icon} color="accent" size={40} />
        </View>
      </View>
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
  ring: {
    alignSelf: "center",
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderWidth: 2,
    borderStyle: "dashed",
    borderRadius: radii.pill,
  },
  disc: {
    width: 84,
    height: 84,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  action: { gap: spacing.sm, marginTop: spacing.md },
});

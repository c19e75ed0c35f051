import { useHasLargeText } from "@/hooks/windowSize";
import { t } from "@lingui/core/macro";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Category } from "@/components/notices/noticeTypes";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/hooks/academyTime";
import { radii, spacing, useColors } from "@/theme";

import { formatFeedTimestamp } from "./noticeText";

interface FeedCardProps {
  category: Category;
  title: string;
  /** Undefined in the preview of an unsaved notice. */
  timestamp: string | undefined;
  isUnread?: boolean;
  children: ReactNode;
}

export function FeedCard({ category, title, timestamp, isUnread, children }: FeedCardProps) {
  const colors = useColors();
  const today = useToday();
  const hasLargeText = useHasLargeText();
  return (
    <Card style={styles.card}>
      {!hasLargeText && <IconTile icon={category.icon} tone={category.tone} />}
      <View style={styles.content}>
        <Row>
          <Text variant="overline" color="accent" style={styles.category}>
            {t(category.label)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {timestamp === undefined ? t`Now` : formatFeedTimestamp(timestamp, today)}
          </Text>
          {isUnread && (
            <View
              role="img"
              aria-label={t`Unread`}
              style={[styles.unreadMark, { backgroundColor: colors.badge }]}
            />
          )}
        </Row>
        <Text variant="heading">{title}</Text>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row" },
  content: { flex: 1, gap: 2 },
  category: { flexGrow: 1 },
  unreadMark: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
});

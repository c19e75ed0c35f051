import { t } from "@lingui/core/macro";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Row } from "@/components/ui/Row";
import { Stars } from "@/components/ui/Stars";
import { Text } from "@/components/ui/Text";
import { useHasLargeText } from "@/hooks/windowSize";
import type { FeedbackEntry } from "@/services/generated/api.schemas";
import { spacing } from "@/theme";
import { joinDetails } from "@/utils/text";

interface FeedbackHeaderProps {
  feedback: FeedbackEntry;
  caption: string;
  badge?: ReactNode;
}

export function FeedbackHeader({ feedback, caption, badge }: FeedbackHeaderProps) {
  const hasLargeText = useHasLargeText();
  const teacherName = feedback.teacher_name ?? t`Former teacher`;
  return (
    <Row style={styles.header}>
      <Avatar name={teacherName} />
      <Row wraps style={styles.body}>
        <View style={styles.titles}>
          <Row wraps>
            <Text variant="bodyBold">{teacherName}</Text>
            {badge}
          </Row>
          <Text variant="caption" color="textSecondary">
            {joinDetails(caption, feedback.is_edited && t`Edited`)}
          </Text>
        </View>
        {feedback.attitude !== null && (
          <View style={hasLargeText ? styles.attitudeRow : styles.attitude}>
            <Stars label={t`Attitude`} rating={feedback.attitude} />
            <Text variant="caption" color="textSecondary" aria-hidden>
              {t`Attitude`}
            </Text>
          </View>
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  body: { flex: 1, gap: spacing.xs },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
  attitude: { alignItems: "flex-end", gap: 2 },
  attitudeRow: { width: "100%", flexDirection: "row", alignItems: "center", gap: spacing.sm },
});

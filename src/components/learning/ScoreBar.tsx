import { t } from "@lingui/core/macro";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ProgressBar } from "@/components/dashboard/ProgressBar";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/theme";
import { formatScore } from "@/utils/units";

interface ScoreBarProps {
  title: string;
  caption?: string;
  score: number | null;
  isLow: boolean;
  trailing?: ReactNode;
}

/** A list row that shows a score out of 100 as a bar and a number. */
export function ScoreBar({ title, caption, score, isLow, trailing }: ScoreBarProps) {
  return (
    <Row style={styles.row}>
      <View style={styles.body}>
        <Row wraps isSpread style={styles.labels}>
          <Text variant="bodyBold">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        </Row>
        <ProgressBar
          aria-label={t`Score`}
          percent={score ?? 0}
          color={isLow ? "progressLow" : "progress"}
        />
      </View>
      <Text variant="heading" style={styles.score}>
        {formatScore(score)}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  body: { flex: 1, gap: 6 },
  labels: { rowGap: 0 },
  score: { minWidth: 34, textAlign: "right" },
});

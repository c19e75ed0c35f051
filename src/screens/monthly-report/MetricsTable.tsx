import { t } from "@lingui/core/macro";
import { StyleSheet } from "react-native";

import { ListCard } from "@/components/ui/Card";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useHasLargeText } from "@/hooks/windowSize";
import type { MonthlyMetrics } from "@/services/generated/api.schemas";
import { spacing } from "@/theme";
import { formatDuration } from "@/utils/durations";
import { formatShortMonth } from "@/utils/months";
import { formatNumber, formatPercent } from "@/utils/text";
import { formatScore } from "@/utils/units";

interface Metric {
  label: string;
  icon: IconName;
  formatValue: (metrics: MonthlyMetrics) => string;
}

function listMetrics(): Metric[] {
  return [
    {
      label: t`Units completed`,
      icon: "check-circle-outline",
      formatValue: (metrics) => formatNumber(metrics.completed_unit_count),
    },
    {
      label: t`Study time`,
      icon: "clock-outline",
      formatValue: (metrics) => formatDuration(metrics.minutes),
    },
    {
      label: t`XP earned`,
      icon: "lightning-bolt-outline",
      formatValue: (metrics) => formatNumber(metrics.xp),
    },
    {
      label: t`Problems solved`,
      icon: "code-braces",
      formatValue: (metrics) => formatNumber(metrics.solved_count),
    },
    {
      label: t`Accuracy`,
      icon: "target",
      formatValue: (metrics) => formatPercent(metrics.accuracy),
    },
    {
      label: t`Average score`,
      icon: "chart-box-outline",
      formatValue: (metrics) => formatScore(metrics.average_score),
    },
    {
      label: t({ message: "Attendance", context: "rate" }),
      icon: "calendar-check-outline",
      formatValue: (metrics) => formatPercent(metrics.attendance.rate),
    },
  ];
}

interface MetricsTableProps {
  current: MonthlyMetrics;
  /** Null if the months are not comparable. */
  previous: MonthlyMetrics | null;
}

export function MetricsTable({ current, previous }: MetricsTableProps) {
  const styles = useHasLargeText() ? twoLineStyles : oneLineStyles;
  return (
    <ListCard>
      {previous && (
        <Row style={styles.row} aria-hidden>
          <Text variant="overline" color="textSecondary" style={styles.previous}>
            {formatShortMonth(previous.month)}
          </Text>
          <Text variant="overline" color="accent" style={styles.current}>
            {formatShortMonth(current.month)}
          </Text>
        </Row>
      )}
      {listMetrics().map(({ label, icon, formatValue }) => (
        <Row
          key={label}
          accessible
          role="group"
          aria-label={describeMetric(
            label,
            formatValue(current),
            previous && formatValue(previous),
          )}
          style={styles.row}
        >
          <Icon name={icon} color="accent" />
          <Text variant="captionBold" style={styles.label}>
            {label}
          </Text>
          {previous && (
            <Text variant="caption" color="textSecondary" style={styles.previous}>
              {formatValue(previous)}
            </Text>
          )}
          <Text variant="heading" style={styles.current}>
            {formatValue(current)}
          </Text>
        </Row>
      ))}
    </ListCard>
  );
}

function describeMetric(label: string, value: string, previousValue: string | null): string {
  return previousValue === null
    ? t`${label} so far: ${value}`
    : t`${label}: ${value}. Month before: ${previousValue}`;
}

const oneLineStyles = StyleSheet.create({
  row: { justifyContent: "flex-end", paddingVertical: spacing.md },
  label: { flex: 1 },
  previous: { width: "22%", textAlign: "right" },
  current: { width: "29%", textAlign: "right" },
});

const twoLineStyles = StyleSheet.create({
  row: { flexWrap: "wrap", justifyContent: "flex-end", paddingVertical: spacing.md },
  label: { flexGrow: 1, flexBasis: "80%" },
  previous: { width: "40%", textAlign: "right" },
  current: { width: "55%", textAlign: "right" },
});

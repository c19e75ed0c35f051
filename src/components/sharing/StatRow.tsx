import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { useHasLargeText } from "@/hooks/windowSize";
import { spacing } from "@/theme";

/** The figures at the bottom of a card that is shared as an image. */
export function StatRow({ stats }: { stats: { label: string; value: string }[] }) {
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.stats, !hasLargeText && styles.row]}>
      {stats.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={!hasLargeText && styles.column}
        >
          <Text variant="title" isCentered>
            {value}
          </Text>
          <Text variant="caption" color="textSecondary" isCentered>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stats: { gap: spacing.sm },
  row: { flexDirection: "row" },
  column: { flexGrow: 1, flexShrink: 1, minWidth: "26%" },
});

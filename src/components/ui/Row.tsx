import { StyleSheet, View, type ViewProps } from "react-native";

import { spacing } from "@/theme";

interface RowProps extends ViewProps {
  wraps?: boolean;
  /** Aligns the first child to the start and the last to the end. */
  isSpread?: boolean;
}

export function Row({ wraps, isSpread, style, ...props }: RowProps) {
  return (
    <View
      {...props}
      style={[styles.row, wraps && styles.wrapping, isSpread && styles.spread, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  wrapping: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
});

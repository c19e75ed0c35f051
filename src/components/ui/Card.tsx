import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { Divider } from "react-native-paper";

import { radii, shadows, spacing, useColors } from "@/theme";

import { ShiftGuard } from "./ShiftGuard";

export function Card({ style, ...props }: ViewProps) {
  const colors = useColors();
  return (
    <View
      {...props}
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }, style]}
    />
  );
}

/** A card of rows with a divider between each two. */
export function ListCard({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.list}>
      <ShiftGuard>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider bold />}
            {row}
          </Fragment>
        ))}
      </ShiftGuard>
    </Card>
  );
}

interface ListCardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list that looks like a single `ListCard`. */
export function ListCardSegment({ isFirst, isLast, children }: ListCardSegmentProps) {
  return (
    <Card
      style={[
        styles.list,
        styles.segment,
        !isFirst && styles.openTop,
        !isLast && styles.openBottom,
      ]}
    >
      {children}
      {!isLast && <Divider bold />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  list: { gap: 0, paddingVertical: spacing.xs },
  segment: { boxShadow: "none" },
  openTop: { paddingTop: 0, borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: {
    // FlashList can position the next item one pixel too low, so the two overlap.
    marginBottom: -1,
    paddingBottom: 1,
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
});

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ListCardSegment } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { spacing } from "@/theme";

import type { CardPosition } from "./listItems";

// Wrapping depends on the name alone, so that a status change never moves the buttons.
const MAX_INLINE_NAME_LENGTH = 22;

interface StudentRowLayoutProps extends CardPosition {
  leading: ReactNode;
  name: string;
  /** The lines below the name. */
  children: ReactNode;
  /** Wraps below the name when the row is too narrow for both. */
  buttons: ReactNode;
  /** Spans the whole row, below the buttons. */
  footer?: ReactNode;
  onPressName: () => void;
}

export function StudentRowLayout({
  leading,
  name,
  children,
  buttons,
  footer,
  onPressName,
  ...position
}: StudentRowLayoutProps) {
  const hasLongName = name.length > MAX_INLINE_NAME_LENGTH;
  return (
    <View style={position.isLast && styles.lastRow}>
      <ListCardSegment {...position}>
        <View style={styles.row}>
          {leading}
          <Touchable style={[styles.text, hasLongName && styles.wideText]} onPress={onPressName}>
            <Text variant="bodyBold">{name}</Text>
            {children}
          </Touchable>
          {buttons}
        </View>
        {footer}
      </ListCardSegment>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 10,
    rowGap: spacing.xs,
    paddingVertical: 10,
  },
  lastRow: { paddingBottom: spacing.lg },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 88, justifyContent: "center" },
  wideText: { flexBasis: "70%" },
});

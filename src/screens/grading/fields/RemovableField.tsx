import type { ReactNode } from "react";
import { useWindowDimensions, StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { spacing } from "@/theme";

// Aligns the button with the control below the field's label, at the default text size.
const BUTTON_OFFSET = 28;

interface RemovableFieldProps {
  removeLabel: string;
  /** If undefined, the remove button is not rendered. */
  onRemove?: () => void;
  children: ReactNode;
}

export function RemovableField({ removeLabel, onRemove, children }: RemovableFieldProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <View style={styles.field}>{children}</View>
      {onRemove && (
        <IconButton
          icon="close"
          variant="plain"
          aria-label={removeLabel}
          style={[styles.button, { marginTop: BUTTON_OFFSET * fontScale }]}
          onPress={onRemove}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start" },
  field: { flex: 1 },
  button: { marginRight: -spacing.sm },
});

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { type ControlProps, Touchable } from "./Touchable";

interface OptionRowProps extends ControlProps {
  role: "checkbox" | "radio";
  label: string;
  description?: string;
  isSelected: boolean;
  trailing?: ReactNode;
}

const ICONS = {
  checkbox: { selected: "checkbox-marked", unselected: "checkbox-blank-outline" },
  radio: { selected: "radiobox-marked", unselected: "radiobox-blank" },
} as const;

export function OptionRow({
  role,
  label,
  description,
  isSelected,
  trailing,
  style,
  ...controlProps
}: OptionRowProps) {
  return (
    <Touchable {...controlProps} role={role} aria-checked={isSelected} style={[styles.row, style]}>
      <Icon
        name={isSelected ? ICONS[role].selected : ICONS[role].unselected}
        color={isSelected ? "selected" : "textSecondary"}
        size={26}
      />
      <View style={styles.text}>
        <Text variant={description ? "bodyBold" : "body"}>{label}</Text>
        {Boolean(description) && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
});

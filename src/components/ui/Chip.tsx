import { type LayoutChangeEvent, StyleSheet } from "react-native";

import { radii, useColors } from "@/theme";

import { Text } from "./Text";
import { type ControlProps, Touchable } from "./Touchable";

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipProps extends ControlProps {
  role?: "radio" | "checkbox";
  label: string;
  isSelected: boolean;
  onLayout?: (event: LayoutChangeEvent) => void;
}

export function Chip({ role = "radio", label, isSelected, style, ...controlProps }: ChipProps) {
  const colors = useColors();
  const colorStyle = isSelected
    ? { backgroundColor: colors.selected, borderColor: colors.selected }
    : { backgroundColor: colors.surface, borderColor: colors.controlBorder };
  return (
    <Touchable
      {...controlProps}
      role={role}
      aria-checked={isSelected}
      style={[styles.chip, colorStyle, style]}
    >
      <Text variant="captionBold" color={isSelected ? "onSelected" : "text"} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: "100%",
    justifyContent: "center",
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radii.card,
  },
});

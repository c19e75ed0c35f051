import { StyleSheet } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { type ControlProps, Touchable } from "@/components/ui/Touchable";
import { radii, spacing, useColors } from "@/theme";

interface CheckboxButtonProps extends ControlProps {
  label: string;
  isChecked: boolean;
  /** Draws an empty box while it is unchecked, for a label that names no action. */
  hasBox?: boolean;
}

export function CheckboxButton({
  label,
  isChecked,
  hasBox,
  style,
  ...controlProps
}: CheckboxButtonProps) {
  const colors = useColors();
  const colorStyle = isChecked
    ? { backgroundColor: colors.selected, borderColor: colors.selected }
    : { borderColor: colors.controlBorder };
  return (
    <Touchable
      {...controlProps}
      role="checkbox"
      aria-checked={isChecked}
      style={[styles.button, colorStyle, style]}
    >
      {isChecked && <Icon name="check-bold" color="onSelected" size={16} />}
      {!isChecked && hasBox && (
        <Icon name="checkbox-blank-outline" color="textSecondary" size={16} />
      )}
      <Text variant="captionBold" color={isChecked ? "onSelected" : "text"}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
  },
});

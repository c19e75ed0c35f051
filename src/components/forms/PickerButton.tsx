import { t } from "@lingui/core/macro";
import { StyleSheet } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { radii, sizes, spacing, useColors } from "@/theme";

interface PickerButtonProps {
  label: string;
  /** Undefined while nothing is selected. */
  valueText: string | undefined;
  icon: IconName;
  isInvalid: boolean;
  onPress: () => void;
}

/** A button with the appearance of an input, which opens a picker. */
export function PickerButton({ label, valueText, icon, isInvalid, onPress }: PickerButtonProps) {
  const colors = useColors();
  const text = valueText ?? t`Choose`;
  const borderColor = isInvalid ? colors.error : colors.controlBorder;
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      style={[styles.button, { backgroundColor: colors.surface, borderColor }]}
      onPress={onPress}
    >
      <Text color={valueText === undefined ? "textSecondary" : "text"}>{text}</Text>
      <Icon name={icon} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.input,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.control,
  },
});

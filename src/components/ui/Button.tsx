import { ActivityIndicator, StyleSheet } from "react-native";

import { type ColorName, radii, sizes, spacing, useColors } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { type ControlProps, Touchable } from "./Touchable";

type ButtonVariant = "primary" | "secondary" | "danger" | "text";

interface ButtonProps extends ControlProps {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
}

const VARIANT_COLORS: Record<
  ButtonVariant,
  { text: ColorName; fill?: ColorName; border?: ColorName }
> = {
  primary: { text: "onAction", fill: "action" },
  secondary: { text: "text", fill: "surface", border: "controlBorder" },
  danger: { text: "error", fill: "errorFill" },
  text: { text: "accent" },
};

export function Button({
  label,
  variant = "primary",
  icon,
  isCompact,
  isLoading,
  disabled,
  style,
  ...controlProps
}: ButtonProps) {
  const colors = useColors();
  const { text, fill, border } = VARIANT_COLORS[variant];
  return (
    <Touchable
      {...controlProps}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[text]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} color={text} size={isCompact ? 18 : 20} />}
      <Text variant={isCompact ? "bodyBold" : "heading"} color={text} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, gap: 6 },
});

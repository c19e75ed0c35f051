import { ActivityIndicator, StyleSheet } from "react-native";

import { useHasLargeText } from "@/hooks/windowSize";
import { type ColorName, radii, sizes, spacing, useColors } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { type ControlProps, Touchable } from "./Touchable";

type ButtonVariant = "primary" | "secondary" | "danger" | "text";

interface ButtonProps extends ControlProps {
  label: string;
  variant?: ButtonVariant;
  /** Omitted with large text, which needs the width. */
  icon?: IconName;
  isCompact?: boolean;
  /** For a child at the kiosk. */
  isLarge?: boolean;
  isLoading?: boolean;
}

interface ContentSize {
  iconSize: number;
  textVariant: "bodyBold" | "heading" | "title";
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
  isLarge,
  isLoading,
  disabled,
  style,
  ...controlProps
}: ButtonProps) {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const { text, fill, border } = VARIANT_COLORS[variant];
  const { iconSize, textVariant } = getContentSize({ isCompact, isLarge });
  return (
    <Touchable
      {...controlProps}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        isLarge && styles.large,
        variant === "text" && styles.text,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[text]} aria-hidden />}
      {icon && !isLoading && !hasLargeText && <Icon name={icon} color={text} size={iconSize} />}
      <Text variant={textVariant} color={text} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

function getContentSize({
  isCompact,
  isLarge,
}: Pick<ButtonProps, "isCompact" | "isLarge">): ContentSize {
  if (isCompact) {
    return { iconSize: 18, textVariant: "bodyBold" };
  }
  return isLarge
    ? { iconSize: 26, textVariant: "title" }
    : { iconSize: 20, textVariant: "heading" };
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
  large: { minHeight: 72, borderRadius: radii.card },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, gap: 6 },
  text: { paddingHorizontal: 0 },
});

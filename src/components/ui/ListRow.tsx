import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useHasLargeText } from "@/hooks/windowSize";
import { type ColorName, spacing } from "@/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { type ControlProps, Touchable } from "./Touchable";

interface ListRowProps extends Omit<ControlProps, "style"> {
  role?: "button" | "radio";
  "aria-checked"?: boolean;
  title: string;
  titleColor?: ColorName;
  description?: string;
  /** Truncates a `description` that previews a longer text. */
  descriptionLineCount?: number;
  leading?: ReactNode;
  /** A pill. It wraps below the text when the row is too narrow for both. */
  badge?: ReactNode;
  /** A button, pill or figure at the end of the row. With large text, it wraps like `badge`. */
  accessory?: ReactNode;
  /** Defaults to a chevron on a pressable row without a badge. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  description,
  descriptionLineCount,
  leading,
  badge,
  accessory,
  trailing,
  ...controlProps
}: ListRowProps) {
  const hasLargeText = useHasLargeText();
  const isPressable = Boolean(controlProps.onPress);
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={styles.text}>
          <Text variant="bodyBold" color={titleColor}>
            {title}
          </Text>
          {Boolean(description) && (
            <Text variant="caption" color="textSecondary" numberOfLines={descriptionLineCount}>
              {description}
            </Text>
          )}
        </View>
        {badge}
        {hasLargeText && accessory}
      </View>
      {!hasLargeText && accessory}
      {trailing}
      {isPressable && !badge && trailing === undefined && (
        <Icon name="chevron-right" size={22} color="textSecondary" />
      )}
    </>
  );
  if (isPressable) {
    return (
      <Touchable {...controlProps} style={styles.row}>
        {content}
      </Touchable>
    );
  }
  return <View style={styles.row}>{content}</View>;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: 10,
  },
  body: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.xs },
  text: { flexGrow: 1, flexShrink: 1 },
});

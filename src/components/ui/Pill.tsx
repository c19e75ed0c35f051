import { StyleSheet, View } from "react-native";

import { radii, spacing, type Tone, useColors } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  numberOfLines?: number;
  /** For a pill on a picture, which does not grow with the text. */
  maxFontSizeMultiplier?: number;
}

export function Pill({ label, tone = "accent", icon, ...textProps }: PillProps) {
  const colors = useColors();
  return (
    <View style={[styles.pill, { backgroundColor: colors[`${tone}Fill`] }]}>
      {icon && <Icon name={icon} color={tone} size={14} />}
      <Text variant="small" color={tone} {...textProps}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.icon,
  },
});

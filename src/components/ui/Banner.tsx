import { useHasLargeText } from "@/hooks/windowSize";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "@/hooks/announcement";
import { radii, sizes, spacing, type Tone, useColors } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface BannerProps {
  tone: Tone;
  icon: IconName;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone, icon, message, action }: BannerProps) {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  useAnnouncement(message);
  const backgroundColor = colors[`${tone}Fill`];
  // The warning fill alone is indistinguishable from the header gradient.
  const borderColor = tone === "warning" ? colors.warningBorder : backgroundColor;
  return (
    <View role="alert" aria-live="polite" style={[styles.banner, { backgroundColor, borderColor }]}>
      <Icon name={icon} color={tone} />
      <Text
        variant="captionBold"
        color={tone}
        style={[styles.message, hasLargeText && styles.aboveAction]}
      >
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="captionBold" color={tone} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: spacing.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  message: { flex: 1, minWidth: "50%", paddingVertical: spacing.md },
  aboveAction: { minWidth: "80%" },
  action: { alignItems: "flex-end", justifyContent: "center", paddingVertical: spacing.sm },
  actionLabel: { textDecorationLine: "underline" },
});

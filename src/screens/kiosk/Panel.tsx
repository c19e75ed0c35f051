import { type ReactNode, useEffect, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/hooks/announcement";
import { radii, spacing, type Tone, useColors } from "@/theme";

import { getScaledTextStyle, useKeypadLayout } from "./keypadLayout";

export const PANEL_PICTURE_SIZE = 96;
const MAX_WIDTH = 560;
const DOUBLE_TAP_DURATION_MS = 400;

interface PanelProps {
  picture: ReactNode;
  title: string;
  message: string;
  /** The buttons. */
  children: ReactNode;
}

/**
 * A bottom sheet on a phone and a centred card on a tablet. It opens over the last pressed key,
 * so unlike `Sheet` it ignores taps on its backdrop, and the second tap of a double tap.
 */
export function Panel({ picture, title, message, children }: PanelProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isCard = useWindowDimensions().width > MAX_WIDTH;
  const { isLandscape, scale } = useKeypadLayout();
  const hasRoomForPicture = !isLandscape || scale > 1;
  useAnnouncement(title);
  useAnnouncement(message);
  const [acceptsTaps, setAcceptsTaps] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setAcceptsTaps(true), DOUBLE_TAP_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[
        StyleSheet.absoluteFill,
        isCard ? styles.cardBackdrop : styles.sheetBackdrop,
        { backgroundColor: colors.backdrop, paddingTop: insets.top },
      ]}
    >
      <ScrollView
        bounces={false}
        style={[
          styles.panel,
          !isCard && styles.sheet,
          { backgroundColor: colors.background, borderColor: colors.border },
        ]}
        contentContainerStyle={[
          styles.content,
          !isCard && { paddingBottom: insets.bottom + spacing.xl },
        ]}
      >
        <View aria-live="polite" style={styles.summary}>
          {hasRoomForPicture && picture}
          <Text
            role="heading"
            variant="display"
            isCentered
            maxFontSizeMultiplier={1.4}
            style={[styles.title, getScaledTextStyle("display", scale)]}
          >
            {title}
          </Text>
          <Text
            color="textSecondary"
            isCentered
            style={getScaledTextStyle("body", Math.max(1, scale))}
          >
            {message}
          </Text>
        </View>
        <View style={[styles.buttons, !acceptsTaps && styles.inert]}>{children}</View>
      </ScrollView>
    </View>
  );
}

export function PanelIcon({ icon, tone }: { icon: IconName; tone: Tone }) {
  const colors = useColors();
  return (
    <View style={[styles.icon, { backgroundColor: colors[`${tone}Fill`] }]}>
      <Icon name={icon} color={tone} size={PANEL_PICTURE_SIZE / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  sheetBackdrop: { justifyContent: "flex-end" },
  cardBackdrop: { alignItems: "center", justifyContent: "center" },
  panel: {
    flexGrow: 0,
    width: "100%",
    maxWidth: MAX_WIDTH,
    borderWidth: 1,
    borderRadius: radii.sheet,
  },
  sheet: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  content: { gap: spacing.md, padding: spacing.xl, paddingTop: spacing.xxxl },
  summary: { alignItems: "center", gap: spacing.md, marginBottom: spacing.xs },
  title: { maxWidth: "100%" },
  buttons: { gap: spacing.md },
  inert: { pointerEvents: "none" },
  icon: {
    width: PANEL_PICTURE_SIZE,
    height: PANEL_PICTURE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
});

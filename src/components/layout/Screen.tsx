import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "@/components/ui/Text";
import { useTitleVariant } from "@/hooks/windowSize";
import { sizes, spacing, useColors } from "@/theme";

import { BackButton } from "./HeaderButtons";
import { ScreenFooter } from "./ScreenFooter";

const GRADIENT_HEIGHT = 170;

export interface ScreenProps {
  title: string;
  overline?: string;
  /** Defaults to the back button; a tab passes another control or null. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Fixed below the header, for a search field or filters. */
  toolbar?: ReactNode;
  /** Fixed at the bottom and above the keyboard, for the main action. */
  footer?: ReactNode;
  /** A `ScrollBody`, `QueryBody` or `QueryList`. */
  children: ReactNode;
}

/** A task screen: gold gradient, and an overline above a centred title between round buttons. */
export function Screen({
  title,
  overline,
  leading,
  trailing,
  toolbar,
  footer,
  children,
}: ScreenProps) {
  const colors = useColors();
  const topInset = useSafeAreaInsets().top;
  const titleVariant = useTitleVariant(title);
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <LinearGradient
        colors={[colors.headerGradient, colors.background]}
        style={[styles.gradient, { height: topInset + GRADIENT_HEIGHT }]}
      />
      <View style={[styles.header, { paddingTop: topInset + spacing.sm }]}>
        <View style={styles.headerButton}>{leading === undefined ? <BackButton /> : leading}</View>
        <View style={styles.titles}>
          {Boolean(overline) && (
            <Text variant="overline" color="accent" maxFontSizeMultiplier={1.2} isCentered>
              {overline}
            </Text>
          )}
          <Text role="heading" variant={titleVariant} maxFontSizeMultiplier={1.4} isCentered>
            {title}
          </Text>
        </View>
        <View style={styles.headerButton}>{trailing}</View>
      </View>
      {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      {children}
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  gradient: { position: "absolute", top: 0, left: 0, right: 0 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  headerButton: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  titles: { flex: 1 },
  toolbar: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});

import { LinearGradient } from "expo-linear-gradient";
import { useId } from "react";
import { StyleSheet, type ViewProps } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";

import { radii, spacing, useColors } from "@/theme";

const GLOW_RADIUS = 260;

/** A navy card with a gold glow. Its content uses the `onHero` colours. */
export function HeroSurface({ style, children }: Pick<ViewProps, "style" | "children">) {
  const colors = useColors();
  const gradientId = useId();
  return (
    <LinearGradient colors={[colors.heroTop, colors.heroBottom]} style={[styles.surface, style]}>
      <Svg width={GLOW_RADIUS} height={GLOW_RADIUS} style={styles.glow} aria-hidden>
        <Defs>
          <RadialGradient id={gradientId} cx="100%" cy="0%" fx="100%" fy="0%" r="100%">
            <Stop offset={0} stopColor={colors.heroGlow} stopOpacity={0.24} />
            <Stop offset={1} stopColor={colors.heroGlow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={GLOW_RADIUS} height={GLOW_RADIUS} fill={`url(#${gradientId})`} />
      </Svg>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  surface: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card, overflow: "hidden" },
  glow: { position: "absolute", top: 0, right: 0 },
});

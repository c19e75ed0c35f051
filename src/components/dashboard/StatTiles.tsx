import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useHasLargeText, useIsNarrowWindow } from "@/hooks/windowSize";
import { radii, shadows, spacing, useColors } from "@/theme";

interface Stat {
  label: string;
  value: string;
  onPress?: () => void;
}

export function StatTiles({ stats }: { stats: Stat[] }) {
  const colors = useColors();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <View style={styles.tiles}>
      {stats.map((stat) => (
        <Tile key={stat.label} stat={stat} style={[styles.centered, styles.card, colorStyle]}>
          <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
            {stat.value}
          </Text>
          <Text variant="caption" color="textSecondary" isCentered>
            {stat.label}
          </Text>
        </Tile>
      ))}
    </View>
  );
}

export function HeroStatTiles({ stats }: { stats: (Stat & { icon: IconName })[] }) {
  const colors = useColors();
  const colorStyle = { backgroundColor: colors.heroFill, borderColor: colors.heroBorder };
  const isNarrow = useIsNarrowWindow();
  return (
    <View style={styles.tiles}>
      {stats.map((stat) => (
        <Tile key={stat.label} stat={stat} style={[isNarrow && styles.centered, colorStyle]}>
          <View style={styles.heroValueRow}>
            {!isNarrow && <Icon name={stat.icon} color="action" size={16} />}
            <Text
              variant={isNarrow ? "bodyBold" : "heading"}
              color="onHero"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.heroValue}
            >
              {stat.value}
            </Text>
          </View>
          <Text variant="caption" color="onHeroSecondary" isCentered={isNarrow}>
            {stat.label}
          </Text>
        </Tile>
      ))}
    </View>
  );
}

interface TileProps {
  stat: Stat;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Tiles share a row in equal widths. With large text, each takes a row of its own. */
function Tile({ stat, style, children }: TileProps) {
  const hasLargeText = useHasLargeText();
  const label = `${stat.label}: ${stat.value}`;
  const tileStyle = [styles.tile, style, hasLargeText && styles.fullWidth];
  if (stat.onPress) {
    return (
      <Touchable aria-label={label} style={tileStyle} onPress={stat.onPress}>
        {children}
      </Touchable>
    );
  }
  return (
    <View accessible role="group" aria-label={label} style={tileStyle}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tile: { flex: 1, paddingVertical: 10, paddingLeft: 10, borderWidth: 1, borderRadius: radii.tile },
  centered: { alignItems: "center", paddingLeft: 0 },
  card: { boxShadow: shadows.card },
  fullWidth: {
    minWidth: "100%",
    flexDirection: "row-reverse",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.md,
  },
  heroValueRow: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: spacing.xs },
  heroValue: { letterSpacing: -0.4 },
});

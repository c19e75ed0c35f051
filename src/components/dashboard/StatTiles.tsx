import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { radii, shadows, spacing, useColors } from "@/theme";

// In a narrower window, three hero tiles fit in one row only without their icons.
const MIN_WIDTH_FOR_ICONS = 375;

interface Stat {
  label: string;
  value: string;
}

export function StatTiles({ stats }: { stats: Stat[] }) {
  const colors = useColors();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <View style={styles.tiles}>
      {stats.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.tile, styles.centeredTile, styles.cardTile, colorStyle]}
        >
          <Text variant="title">{value}</Text>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function HeroStatTiles({ stats }: { stats: (Stat & { icon: IconName })[] }) {
  const colors = useColors();
  const colorStyle = { backgroundColor: colors.heroFill, borderColor: colors.heroBorder };
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_ICONS;
  return (
    <View style={styles.tiles}>
      {stats.map(({ label, value, icon }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.tile, isNarrow && styles.centeredTile, colorStyle]}
        >
          <View style={styles.valueRow}>
            {!isNarrow && <Icon name={icon} color="action" size={16} />}
            <Text variant="heading" color="onHero">
              {value}
            </Text>
          </View>
          <Text variant="caption" color="onHeroSecondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tile: { flexGrow: 1, minWidth: "28%", padding: 10, borderWidth: 1, borderRadius: radii.tile },
  centeredTile: { alignItems: "center", paddingHorizontal: spacing.xs },
  cardTile: { minWidth: "29%", boxShadow: shadows.card },
  valueRow: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});

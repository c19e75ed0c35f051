import { t } from "@lingui/core/macro";
import { type ReactNode, useEffect } from "react";
import { type DimensionValue, StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { Card, ListCard } from "@/components/ui/Card";
import { radii, sizes, spacing, useColors } from "@/theme";

const ROW_HEIGHT = 64;

/** Pulses its `SkeletonBlock`s and announces them as one loading indicator. */
export function Skeleton({ children }: { children: ReactNode }) {
  const opacity = useSharedValue(0.6);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(1, { duration: 800 }), Infinity, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t`Loading`}
      style={[styles.skeleton, opacityStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ height, width }: { height: number; width?: DimensionValue }) {
  const colors = useColors();
  return <View style={[styles.block, { height, width, backgroundColor: colors.skeleton }]} />;
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <ListCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <SkeletonRow key={index} />
      ))}
    </ListCard>
  );
}

export function CardSkeleton({ height }: { height: number }) {
  const bodyHeight = height - ROW_HEIGHT - spacing.xxxl;
  return (
    <Card style={[styles.card, { height }]}>
      <SkeletonRow />
      {bodyHeight > 0 && (
        <View style={styles.cardBody}>
          <SkeletonBlock height={bodyHeight} />
        </View>
      )}
    </Card>
  );
}

export function TilesSkeleton() {
  return (
    <View style={styles.tiles}>
      {Array.from({ length: 3 }, (_, index) => (
        <Card key={index} style={styles.tile}>
          <SkeletonBlock height={18} width="45%" />
          <SkeletonBlock height={10} width="80%" />
        </Card>
      ))}
    </View>
  );
}

export function FeedSkeleton() {
  return (
    <>
      <CardSkeleton height={140} />
      <CardSkeleton height={124} />
      <CardSkeleton height={92} />
      <CardSkeleton height={124} />
    </>
  );
}

/** A summary card above a card of rows. */
export function DetailSkeleton({ summaryHeight }: { summaryHeight: number }) {
  return (
    <>
      <CardSkeleton height={summaryHeight} />
      <ListSkeleton />
    </>
  );
}

/** Cards of rows, each below a heading. */
export function SectionsSkeleton() {
  return (
    <>
      <SkeletonBlock height={22} width="35%" />
      <ListSkeleton rowCount={2} />
      <SkeletonBlock height={22} width="45%" />
      <ListSkeleton rowCount={3} />
    </>
  );
}

export function FormSkeleton() {
  return (
    <Card>
      {Array.from({ length: 4 }, (_, index) => (
        <View key={index} style={styles.field}>
          <SkeletonBlock height={14} width="35%" />
          <SkeletonBlock height={sizes.input} />
        </View>
      ))}
    </Card>
  );
}

function SkeletonRow() {
  return (
    <View style={styles.row}>
      <SkeletonBlock height={40} width={40} />
      <View style={styles.lines}>
        <SkeletonBlock height={14} width="55%" />
        <SkeletonBlock height={10} width="80%" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  block: { borderRadius: radii.control },
  card: { gap: 0, justifyContent: "center", paddingVertical: 0 },
  cardBody: { paddingBottom: spacing.md },
  tiles: { flexDirection: "row", gap: spacing.sm },
  tile: { flex: 1, alignItems: "center", gap: spacing.sm, borderRadius: radii.tile },
  field: { gap: spacing.sm },
  row: { height: ROW_HEIGHT, flexDirection: "row", alignItems: "center", gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});

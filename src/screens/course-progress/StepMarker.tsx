import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { type ColorName, radii, useColors } from "@/theme";

export const MARKER_SIZE = 48;
const HALO_SIZE = 62;

type MarkerState = "completed" | "current" | "started" | "pending";

const STATE_COLORS: Record<MarkerState, Record<"fill" | "border" | "content", ColorName>> = {
  completed: { fill: "action", border: "action", content: "onAction" },
  current: { fill: "onAction", border: "selected", content: "action" },
  started: { fill: "surface", border: "progress", content: "accent" },
  pending: { fill: "surface", border: "controlBorder", content: "textSecondary" },
};

export interface StepMarkerProps {
  state: MarkerState;
  /** An icon, or a unit's number. */
  symbol: IconName | number;
}

export function StepMarker({ state, symbol }: StepMarkerProps) {
  const colors = useColors();
  const { fill, border, content } = STATE_COLORS[state];
  return (
    <View aria-hidden style={styles.centered}>
      {state === "current" && <View style={[styles.halo, { backgroundColor: colors.action }]} />}
      <View
        style={[
          styles.centered,
          styles.disc,
          { backgroundColor: colors[fill], borderColor: colors[border] },
        ]}
      >
        {typeof symbol === "number" ? (
          <Text variant="bodyBold" color={content} allowFontScaling={false}>
            {symbol}
          </Text>
        ) : (
          <Icon name={symbol} color={content} size={24} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: "center", justifyContent: "center" },
  disc: { width: MARKER_SIZE, height: MARKER_SIZE, borderWidth: 2, borderRadius: radii.pill },
  halo: {
    position: "absolute",
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: radii.pill,
    opacity: 0.4,
  },
});

import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { type ColorName, radii, useColors } from "@/theme";

interface ProgressBarProps {
  "aria-label": string;
  percent: number;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({
  "aria-label": label,
  percent,
  color = "progress",
  trackColor = "accentFill",
}: ProgressBarProps) {
  const colors = useColors();
  // Reanimated skips the animation when the system's reduced motion setting is on.
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const) }));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors[trackColor] }]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: colors[color] }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radii.pill },
});

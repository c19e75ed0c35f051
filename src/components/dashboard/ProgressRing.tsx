import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import { Text } from "@/components/ui/Text";
import { useColors } from "@/theme";
import { formatPercent } from "@/utils/text";

const SIZE = 66;
const STROKE_WIDTH = 8;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const ANIMATION_DURATION_MS = 700;
const CIRCLE_PROPS = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: "none",
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  "aria-label": string;
  percent: number | null;
}

export function ProgressRing({ "aria-label": label, percent }: ProgressRingProps) {
  const colors = useColors();
  const gapLength = CIRCUMFERENCE * (1 - (percent ?? 0) / 100);
  // Reanimated skips the animation when the system's reduced motion setting is on.
  const dashOffset = useDerivedValue(() =>
    withTiming(gapLength, { duration: ANIMATION_DURATION_MS }),
  );
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent ?? 0}
      style={styles.ring}
    >
      <View style={styles.circles}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.accentFill} />
          <AnimatedCircle
            {...CIRCLE_PROPS}
            // A round line cap would draw a dot at 0%.
            stroke={percent ? colors.progress : "none"}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <Text variant="bodyBold" allowFontScaling={false}>
        {formatPercent(percent)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: "center", justifyContent: "center" },
  circles: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});

import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { Icon, type IconName } from "@/components/ui/Icon";
import { spacing, useColors } from "@/theme";

import { PathLine } from "./PathLine";
import { Flag, GoldNode, Sparkle } from "./shapes";

const WIDTH = 236;
const HEIGHT = 112;
const CENTER = { cx: WIDTH / 2, cy: HEIGHT / 2 };

/** Draws `icon` as the current step of a path that leads to a flag. */
export function StateArtwork({ icon }: { icon: IconName }) {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.artwork}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <PathLine d="M16 84C44 96 50 52 82 56" />
        <PathLine d="M160 60C180 62 182 88 208 78" isDotted />
        <GoldNode x={16} y={84} scale={0.85} glyph="code" />
        <Circle {...CENTER} r={49} fill={colors.action} fillOpacity={0.16} />
        <Circle
          {...CENTER}
          r={39}
          fill={colors.accentFill}
          stroke={colors.action}
          strokeWidth={3}
        />
        <Flag x={208} y={78} poleColor="text" />
        <Sparkle x={42} y={26} fill={colors.action} />
        <Sparkle x={184} y={16} scale={0.7} fill={colors.controlBorder} />
        <Sparkle x={62} y={102} scale={0.6} fill={colors.controlBorder} />
      </Svg>
      <Icon name={icon} color="accent" size={38} />
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: {
    width: WIDTH,
    height: HEIGHT,
    marginBottom: spacing.sm,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
  },
});

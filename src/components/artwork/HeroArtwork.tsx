import { useId } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from "react-native-svg";

import { avatarColors, useColors } from "@/theme";

import { PathLine } from "./PathLine";
import { Flag, GoldNode, Sparkle } from "./shapes";

const WIDTH = 390;
const HEIGHT = 170;
const SPARKLES = [
  { x: 40, y: 52, scale: 0.9 },
  { x: 104, y: 28, scale: 0.6 },
  { x: 300, y: 18, scale: 0.7 },
  { x: 176, y: 44, scale: 1 },
  { x: 358, y: 104, scale: 0.8 },
  { x: 282, y: 124, scale: 0.6 },
];

/** A path of steps that climbs to a flag, for a navy surface. It fills its parent's width. */
export function HeroArtwork({ style }: { style?: StyleProp<ViewStyle> }) {
  const colors = useColors();
  const gradientId = useId();
  return (
    <View aria-hidden style={style}>
      <View style={styles.canvas}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={colors.onHero} stopOpacity={0.1} />
              <Stop offset={1} stopColor={colors.onHero} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d="M0 96Q60 56 130 84T260 70 390 62V170H0Z" fill={`url(#${gradientId})`} />
          <Path d="M0 150Q90 112 190 128T390 84V170H0Z" fill={`url(#${gradientId})`} />
          <PathLine d="M-6 132C26 132 30 100 62 100S110 118 142 114 190 78 226 76" />
          <PathLine
            d="M226 76C262 74 270 94 296 88S318 56 338 52"
            isDotted
            dotColor="onHeroSecondary"
          />
          <GoldNode x={62} y={100} glyph="check" />
          <GoldNode x={142} y={114} glyph="prompt" />
          <Circle cx={226} cy={76} r={31} fill={colors.action} fillOpacity={0.2} />
          <GoldNode x={226} y={76} scale={1.45} glyph="code" />
          <Flag x={338} y={52} poleColor="onHero" />
          {SPARKLES.map((sparkle, index) => (
            <Sparkle key={sparkle.x} {...sparkle} fill={avatarColors[index] ?? colors.action} />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { width: "100%", aspectRatio: WIDTH / HEIGHT },
});

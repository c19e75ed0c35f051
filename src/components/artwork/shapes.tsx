import { Circle, G, Path } from "react-native-svg";

import { type ColorName, useColors } from "@/theme";

interface ShapeProps {
  /** The centre, in the units of the enclosing `Svg`. */
  x: number;
  y: number;
  scale?: number;
}

function getTransform({ x, y, scale = 1 }: ShapeProps): string {
  return `translate(${x} ${y}) scale(${scale})`;
}

export function Sparkle({ fill, ...shape }: ShapeProps & { fill: string }) {
  return (
    <Path d="M0-7Q1-1 7 0Q1 1 0 7Q-1 1-7 0Q-1-1 0-7Z" fill={fill} transform={getTransform(shape)} />
  );
}

const GLYPH_PATHS = {
  check: "M-6 0.5-2 4.5 6-4",
  code: "M-4-4.5-8.5 0-4 4.5M4-4.5 8.5 0 4 4.5",
  prompt: "M-6.5-4.5-1.5 0-6.5 4.5M2 4.5H7",
};

export function GoldNode({ glyph, ...shape }: ShapeProps & { glyph: keyof typeof GLYPH_PATHS }) {
  const colors = useColors();
  return (
    <G transform={getTransform(shape)}>
      <Circle r={16} fill={colors.action} />
      <Path
        d={GLYPH_PATHS[glyph]}
        fill="none"
        stroke={colors.onAction}
        strokeWidth={2.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}

/** `x` and `y` locate the base of the pole. */
export function Flag({ poleColor, ...shape }: ShapeProps & { poleColor: ColorName }) {
  const colors = useColors();
  return (
    <G transform={getTransform(shape)}>
      <Path d="M0-32Q6-35 12-32T24-32V-17Q18-14 12-17T0-17Z" fill={colors.action} />
      <Path d="M0 0V-33" stroke={colors[poleColor]} strokeWidth={3} strokeLinecap="round" />
      <Circle r={4.5} fill={colors[poleColor]} />
    </G>
  );
}

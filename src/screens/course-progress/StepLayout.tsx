import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { PathLine } from "@/components/artwork/PathLine";
import { useIsCompactLayout } from "@/hooks/windowSize";
import { spacing } from "@/theme";

import type { LineStyle } from "./lineStyles";
import { MARKER_SIZE } from "./StepMarker";

const MIN_HEIGHT = 82;
// The x of a marker's centre, which alternates from step to step.
const REGULAR_CENTERS = { even: 36, odd: 74 };
const COMPACT_CENTERS = { even: 26, odd: 48 };

interface StepLayoutProps {
  index: number;
  /** The line from the previous step. The first step has none. */
  lineAbove?: LineStyle;
  lineBelow?: LineStyle;
  /** Must start with a `StepMarker`. */
  children: ReactNode;
}

/** One row of the winding path. Each row draws its half of the line to each neighbour. */
export function StepLayout({ index, lineAbove, lineBelow, children }: StepLayoutProps) {
  const [height, setHeight] = useState(MIN_HEIGHT);
  const isCompact = useIsCompactLayout();
  const centers = isCompact ? COMPACT_CENTERS : REGULAR_CENTERS;
  const centerX = index % 2 === 0 ? centers.even : centers.odd;
  const edgeX = (centers.even + centers.odd) / 2;

  function renderLine(lineStyle: LineStyle, edgeY: number) {
    const centerY = height / 2;
    const controlY = edgeY + (centerY - edgeY) * 0.45;
    return (
      <PathLine
        key={`${lineStyle}-${edgeY}`}
        d={`M${edgeX} ${edgeY}Q${centerX} ${controlY} ${centerX} ${centerY}`}
        isDotted={lineStyle === "dotted"}
      />
    );
  }

  return (
    <View
      style={[styles.step, { paddingLeft: centerX - MARKER_SIZE / 2 }]}
      onLayout={({ nativeEvent }) => setHeight(Math.max(MIN_HEIGHT, nativeEvent.layout.height))}
    >
      <Svg width={2 * edgeX} height={height} style={styles.lines} aria-hidden>
        {lineAbove && renderLine(lineAbove, 0)}
        {lineBelow && renderLine(lineBelow, height)}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { minHeight: MIN_HEIGHT, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  lines: { position: "absolute", top: 0, left: 0 },
});

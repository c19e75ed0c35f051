import { Path } from "react-native-svg";

import { type ColorName, useColors } from "@/theme";

const DOT_INTERVAL = 13;

interface PathLineProps {
  /** SVG path data. */
  d: string;
  isDotted?: boolean;
  dotColor?: ColorName;
}

/** The line between two steps: gold behind the child, and dotted ahead. */
export function PathLine({ d, isDotted, dotColor = "controlBorder" }: PathLineProps) {
  const colors = useColors();
  if (!isDotted) {
    return (
      <Path d={d} fill="none" stroke={colors.progress} strokeWidth={7} strokeLinecap="round" />
    );
  }
  return (
    <Path
      d={d}
      fill="none"
      stroke={colors[dotColor]}
      strokeWidth={5.5}
      strokeLinecap="round"
      strokeDasharray={[1, DOT_INTERVAL - 1]}
      // Keeps the interval between two lines that start at the same point.
      strokeDashoffset={DOT_INTERVAL / 2}
    />
  );
}

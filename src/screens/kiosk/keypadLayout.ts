import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { typography } from "@/theme";

// The sizes, in points, at which the content fits without scaling.
const PORTRAIT_SIZE = { width: 390, height: 720 };
const LANDSCAPE_SIZE = { width: 780, height: 410 };
const MAX_SCALE = 1.6;

export const DIGIT_BOX_HEIGHT = 74;

/** Every size on the keypad is multiplied by `scale`, so that it fills a phone or a tablet. */
export function useKeypadLayout(): { isLandscape: boolean; scale: number } {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = window.width - insets.left - insets.right;
  const height = window.height - insets.top - insets.bottom;
  const isLandscape = width > height;
  const size = isLandscape ? LANDSCAPE_SIZE : PORTRAIT_SIZE;
  return { isLandscape, scale: Math.min(width / size.width, height / size.height, MAX_SCALE) };
}

export function getScaledTextStyle(variant: keyof typeof typography, scale: number) {
  const { fontSize, lineHeight } = typography[variant];
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 375;
const MAX_REGULAR_FONT_SCALE = 1.25;
const MAX_TITLE_LENGTH = { compact: 14, regular: 20 };

export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}

/** Returns whether the system's text size is too large for a layout with fixed columns. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}

/** Returns whether a row's decoration must shrink to leave room for its text. */
export function useIsCompactLayout(): boolean {
  const isNarrow = useIsNarrowWindow();
  const hasLargeText = useHasLargeText();
  return isNarrow || hasLargeText;
}

/** Returns the text variant of a header's title: a smaller one if `title` would wrap. */
export function useTitleVariant(title: string): "title" | "heading" {
  const maxLength = useIsCompactLayout() ? MAX_TITLE_LENGTH.compact : MAX_TITLE_LENGTH.regular;
  return title.length > maxLength ? "heading" : "title";
}

import { createContext, use, useEffect } from "react";
import { type SharedValue, useAnimatedScrollHandler } from "react-native-reanimated";

interface CollapsingHeader {
  scrollOffset: SharedValue<number>;
  /** The height at the top of the body that the expanded header covers. */
  topPadding: number;
}

export const CollapsingHeaderContext = createContext<CollapsingHeader | null>(null);

/** Connects a scroll view to the collapsing header above it, if there is one. */
export function useCollapsingHeader() {
  const header = use(CollapsingHeaderContext);
  const scrollOffset = header?.scrollOffset;
  const handleScroll = useAnimatedScrollHandler((event) => {
    scrollOffset?.set(event.contentOffset.y);
  });
  // A scroll view that replaces another starts at its top, without a scroll event.
  useEffect(() => {
    scrollOffset?.set(0);
  }, [scrollOffset]);
  return { handleScroll: header ? handleScroll : undefined, topPadding: header?.topPadding ?? 0 };
}

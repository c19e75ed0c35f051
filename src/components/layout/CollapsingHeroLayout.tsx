import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from "react-native-reanimated";

import { CollapsingHeaderContext } from "@/hooks/collapsingHeader";
import { radii, spacing } from "@/theme";

import { HeroHeader } from "./HeroHeader";

// The body continues behind the header's rounded corners.
const CORNER_HEIGHT = radii.sheet;

interface CollapsingHeroLayoutProps {
  titleBar: ReactNode;
  /** The part of the header that scrolls away with the body. */
  details: ReactNode;
  /** A `ScrollBody` or `QueryBody`. */
  children: ReactNode;
}

/** A dashboard whose `HeroHeader` shrinks to its title bar as the body scrolls. */
export function CollapsingHeroLayout({ titleBar, details, children }: CollapsingHeroLayoutProps) {
  const [detailsHeight, setDetailsHeight] = useState(0);
  const scrollOffset = useSharedValue(0);
  const hiddenHeight = useDerivedValue(() =>
    Math.min(Math.max(scrollOffset.get(), 0), detailsHeight),
  );
  const detailsStyle = useAnimatedStyle(() => ({
    marginTop: -hiddenHeight.get(),
    opacity: 1 - hiddenHeight.get() / Math.max(detailsHeight, 1),
  }));
  // The margin cancels each change of the header's height, so the scroll view's frame is constant.
  const bodyStyle = useAnimatedStyle(() => ({ marginTop: hiddenHeight.get() }));
  const coveredHeight = detailsHeight + CORNER_HEIGHT;
  const topPadding = coveredHeight + spacing.md;

  return (
    <View style={styles.fill}>
      <HeroHeader>
        <View>
          {titleBar}
          <View style={styles.clip}>
            <Animated.View style={detailsStyle}>
              <View
                style={Boolean(details) && styles.details}
                onLayout={({ nativeEvent }) => setDetailsHeight(nativeEvent.layout.height)}
              >
                {details}
              </View>
            </Animated.View>
          </View>
        </View>
      </HeroHeader>
      <View style={[styles.fill, { marginTop: -coveredHeight }]}>
        <Animated.View style={[styles.fill, bodyStyle]}>
          <CollapsingHeaderContext value={{ scrollOffset, topPadding }}>
            {children}
          </CollapsingHeaderContext>
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  clip: { overflow: "hidden" },
  details: { gap: spacing.md, paddingTop: spacing.md },
});

import { useEffect } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { clamp } from "./zoom";

const ACTIVATION_DISTANCE = 12;
const DISMISS_DISTANCE = 160;
// A swipe counts as if it continued at its final velocity for this long.
const PROJECTION_SECONDS = 0.2;

interface PageSwipeOptions {
  index: number;
  pageCount: number;
  pageWidth: number;
  isEnabled: boolean;
  onIndexChange: (index: number) => void;
  onDismiss: () => void;
}

/** Moves a row of pages: a horizontal swipe changes the page, and a vertical one dismisses it. */
export function usePageSwipe(options: PageSwipeOptions) {
  const { index, pageCount, pageWidth, isEnabled, onIndexChange, onDismiss } = options;
  // In pages, so that it stays valid when `pageWidth` changes.
  const position = useSharedValue(index);
  const offsetY = useSharedValue(0);
  useEffect(() => position.set(withTiming(index)), [position, index]);

  const horizontalSwipe = createSwipe(isEnabled)
    .withTestId("horizontal-swipe")
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      "worklet";
      position.set(index - translationX / pageWidth);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      "worklet";
      const distance = isCompleted ? translationX + velocityX * PROJECTION_SECONDS : 0;
      const step = Math.abs(distance) > pageWidth / 3 ? -Math.sign(distance) : 0;
      const nextIndex = clamp(index + step, 0, pageCount - 1);
      position.set(withTiming(nextIndex));
      if (nextIndex !== index) {
        scheduleOnRN(onIndexChange, nextIndex);
      }
    });

  const verticalSwipe = createSwipe(isEnabled)
    .withTestId("vertical-swipe")
    .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationY }) => {
      "worklet";
      offsetY.set(translationY);
    })
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      "worklet";
      const distance = isCompleted ? translationY + velocityY * PROJECTION_SECONDS : 0;
      if (Math.abs(distance) > DISMISS_DISTANCE) {
        scheduleOnRN(onDismiss);
      } else {
        offsetY.set(withTiming(0));
      }
    });

  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * pageWidth }, { translateY: offsetY.get() }],
  }));
  return { gesture: Gesture.Race(horizontalSwipe, verticalSwipe), style };
}

function createSwipe(isEnabled: boolean) {
  return Gesture.Pan().enabled(isEnabled).maxPointers(1);
}

import { useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { calculateZoom, clamp, clampOffset, NO_ZOOM, type ZoomLayout } from "./zoom";

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 6;
const MAX_TAP_DISTANCE = 24;

/** Zooms by a pinch or a double tap, and pans the zoomed picture within its edges. */
export function usePictureZoom(layout: ZoomLayout) {
  const zoom = useSharedValue(NO_ZOOM);
  const [isZoomed, setIsZoomed] = useState(false);

  function resetZoom() {
    zoom.set(NO_ZOOM);
    setIsZoomed(false);
  }

  function toggleZoom(x = layout.viewport.width / 2, y = layout.viewport.height / 2) {
    const scale = isZoomed ? 1 : DOUBLE_TAP_SCALE;
    zoom.set(withTiming(calculateZoom(zoom.get(), scale, { x, y }, layout)));
    setIsZoomed(!isZoomed);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      "worklet";
      const scale = clamp(zoom.get().scale * scaleChange, 1, MAX_SCALE);
      zoom.set(calculateZoom(zoom.get(), scale, { x: focalX, y: focalY }, layout));
    })
    .onEnd(() => {
      "worklet";
      scheduleOnRN(setIsZoomed, zoom.get().scale > 1);
    });

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      "worklet";
      const { scale, x, y } = zoom.get();
      zoom.set(clampOffset({ scale, x: x + changeX, y: y + changeY }, layout));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .runOnJS(true)
    .onStart(({ x, y }) => toggleZoom(x, y));

  const gesture = Gesture.Simultaneous(pinch, pan, doubleTap);
  return { gesture, zoom, isZoomed, toggleZoom, resetZoom };
}

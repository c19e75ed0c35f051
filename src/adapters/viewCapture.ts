import { File } from "expo-file-system";
import type { RefObject } from "react";
import { Platform, type View } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";

/** Renders a mounted view to an image. */
export interface ViewCapture {
  capturePng: (viewRef: RefObject<View | null>) => Promise<Uint8Array<ArrayBuffer>>;
}

export const viewCapture: ViewCapture = {
  async capturePng(viewRef) {
    const location = await captureRef(viewRef, { format: "png", result: "tmpfile" });
    try {
      // The location is a path on iOS, and a file URI on Android.
      return await new File(Platform.OS === "ios" ? `file://${location}` : location).bytes();
    } finally {
      releaseCapture(location);
    }
  },
};

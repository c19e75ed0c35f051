import { captureRef } from "react-native-view-shot";

import type { ViewCapture } from "@/adapters/viewCapture";
import { decodeBase64 } from "@/utils/base64";

export const browserViewCapture: ViewCapture = {
  async capturePng(viewRef) {
    return decodeBase64(await captureRef(viewRef, { format: "png", result: "base64" }));
  },
};

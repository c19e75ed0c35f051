import { captureRef } from "react-native-view-shot";

import type { ViewCapture } from "@/adapters/viewCapture";
import { decodeBase64 } from "@/utils/base64";

export const browserViewCapture: ViewCapture = {
  async capturePng(viewRef) {
    const photos = [...document.images].filter((image) => image.style.objectFit === "cover");
    const substitutes = photos.map(coverWithBackgroundImage);
    try {
      return decodeBase64(await captureRef(viewRef, { format: "png", result: "base64" }));
    } finally {
      substitutes.forEach((substitute) => substitute.remove());
    }
  },
};

/** In a browser, `captureRef` ignores `object-fit` but applies `background-size`. */
function coverWithBackgroundImage(image: HTMLImageElement): HTMLElement {
  const substitute = document.createElement("div");
  substitute.style.cssText = `position: absolute; inset: 0; background: url("${image.src}") center / cover`;
  image.after(substitute);
  return substitute;
}

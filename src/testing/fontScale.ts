import { Dimensions } from "react-native";

/** Sets the system's text size. Call it before rendering. */
export function setFontScale(fontScale: number) {
  Dimensions.set({ window: { ...Dimensions.get("window"), fontScale } });
}

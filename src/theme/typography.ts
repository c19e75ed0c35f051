import { PlusJakartaSans_500Medium } from "@expo-google-fonts/plus-jakarta-sans/500Medium";
import { PlusJakartaSans_700Bold } from "@expo-google-fonts/plus-jakarta-sans/700Bold";
import { PlusJakartaSans_800ExtraBold } from "@expo-google-fonts/plus-jakarta-sans/800ExtraBold";
import { Platform, type TextStyle } from "react-native";

import { containsHangul } from "@/i18n/hangul";

export const fontAssets = {
  PlusJakartaSans_500Medium,
  PlusJakartaSans_700Bold,
  PlusJakartaSans_800ExtraBold,
};

export const fontFamilies = {
  medium: "PlusJakartaSans_500Medium",
  bold: "PlusJakartaSans_700Bold",
  extraBold: "PlusJakartaSans_800ExtraBold",
};

const { medium, bold, extraBold } = fontFamilies;
const monospace = Platform.select({ ios: "Menlo", default: "monospace" });

export const typography = {
  display: { fontFamily: extraBold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  title: { fontFamily: extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: extraBold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: medium, fontSize: 15, lineHeight: 21 },
  bodyBold: { fontFamily: bold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: bold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: bold, fontSize: 11, lineHeight: 16 },
  code: { fontFamily: monospace, fontSize: 13, lineHeight: 20 },
  overline: {
    fontFamily: extraBold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1.2,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

const SYSTEM_FONT_WEIGHTS: Record<string, TextStyle["fontWeight"]> = {
  [medium]: "500",
  [bold]: "700",
  [extraBold]: "800",
};

/**
 * The bundled font has no Hangul, and the glyphs that replace it are not bold. So `text` with
 * Hangul gets the system's font, which has every weight.
 */
export function getTextStyle(variant: TextVariant, text: string): TextStyle {
  const style = typography[variant];
  if (!containsHangul(text)) {
    // A weight inherited from an enclosing text would select a file that is not bundled.
    return { ...style, fontWeight: "normal" };
  }
  const fontWeight = SYSTEM_FONT_WEIGHTS[style.fontFamily];
  return { ...style, fontFamily: "System", fontWeight, letterSpacing: 0 };
}

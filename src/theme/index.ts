export { avatarColors, type ColorName, coverGradients, type Tone } from "./colors";
export { shadows } from "./shadows";
export { radii, sizes, spacing } from "./spacing";
export { darkTheme, lightTheme, useColors } from "./themes";
export { fontAssets, getTextStyle, type TextVariant, typography } from "./typography";

const NAVY = "#061B33";
const GOLD = "#F2C94C";

const sharedColors = {
  action: GOLD,
  onAction: NAVY,
  heroTop: "#0F2A4A",
  heroBottom: NAVY,
  heroGlow: GOLD,
  heroFill: "#FFFFFF1A",
  heroBorder: "#FFFFFF2E",
  onHero: "#FFFDF7",
  onHeroSecondary: "#C3CCD9",
  onHeroAccent: "#EDC873",
  tabBar: NAVY,
  tabIndicator: "#F2C94C29",
  snackbar: "#14365C",
  progress: "#D4AF37",
  progressLow: "#C2620A",
  badge: "#DC2626",
  backdrop: "#030A1499",
  viewer: "#030A14",
  viewerBar: "#030A14CC",
  codeKeyword: "#C4B5FD",
  codeName: "#7DB7FF",
  codeString: "#70D6A3",
  codeNumber: "#FDBA8C",
  codeComment: "#93A1B5",
};

export const lightColors = {
  ...sharedColors,
  background: "#FBF7EB",
  surface: "#FFFDF7",
  border: "#EEDFB2",
  controlBorder: "#E3CE92",
  text: NAVY,
  textSecondary: "#5B6472",
  headerGradient: "#F6DE96",
  selected: NAVY,
  onSelected: GOLD,
  skeleton: "#F1E8CE",
  bubble: NAVY,
  neutral: "#5B6472",
  neutralFill: "#F0ECE0",
  accent: "#7A5409",
  accentFill: "#FBEFC8",
  success: "#166534",
  successFill: "#DCFCE7",
  warning: "#92400E",
  warningFill: "#FEF3C7",
  warningBorder: "#EBC867",
  error: "#B91C1C",
  errorFill: "#FEE2E2",
  info: "#1D4ED8",
  infoFill: "#DBEAFE",
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;
/** A text colour that has a matching `<tone>Fill` background. */
export type Tone = "neutral" | "accent" | "success" | "warning" | "error" | "info";

export const darkColors: Colors = {
  ...sharedColors,
  background: "#030A14",
  surface: "#0A1D32",
  border: "#22374F",
  controlBorder: "#46607E",
  text: "#FFF8E7",
  textSecondary: "#A9B4C2",
  headerGradient: "#102943",
  selected: GOLD,
  onSelected: NAVY,
  skeleton: "#1B2F45",
  bubble: "#1A4270",
  neutral: "#A9B4C2",
  neutralFill: "#16283C",
  accent: "#EDC873",
  accentFill: "#1B2F45",
  success: "#5EE09A",
  successFill: "#0E3526",
  warning: "#F6B851",
  warningFill: "#3A2C10",
  warningBorder: "#5C4618",
  error: "#FF8A8A",
  errorFill: "#431A20",
  info: "#8CC6FF",
  infoFill: "#12304F",
};

export const avatarColors = ["#70D6A3", "#7DB7FF", "#F0C75E", "#F7A6C1", "#C4B5FD", "#FDBA8C"];

export const coverGradients = [
  { start: "#7C5CFF", end: "#3B2A9E" },
  { start: "#FF8A5C", end: "#D6336C" },
  { start: "#2CC9A8", end: "#0E6E8C" },
  { start: "#4C9AFF", end: "#3538CD" },
  { start: "#F06BB3", end: "#7A35C9" },
];

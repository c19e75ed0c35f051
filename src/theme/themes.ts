import { DarkTheme, DefaultTheme, type Theme } from "@react-navigation/native";
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  useTheme,
} from "react-native-paper";

import { type Colors, darkColors, lightColors } from "./colors";
import { fontFamilies } from "./typography";

type AppTheme = MD3Theme & { tokens: Colors; navigation: Theme };

function createTheme(paperBase: MD3Theme, navigationBase: Theme, tokens: Colors): AppTheme {
  return {
    ...paperBase,
    tokens,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.medium, fontWeight: "normal" } }),
    colors: {
      ...paperBase.colors,
      primary: tokens.selected,
      onPrimary: tokens.onSelected,
      background: tokens.background,
      onBackground: tokens.text,
      surface: tokens.surface,
      onSurface: tokens.text,
      surfaceVariant: tokens.accentFill,
      onSurfaceVariant: tokens.textSecondary,
      outline: tokens.textSecondary,
      outlineVariant: tokens.border,
      error: tokens.error,
      backdrop: tokens.backdrop,
      inverseSurface: tokens.snackbar,
      inverseOnSurface: tokens.onHero,
      inversePrimary: tokens.action,
      elevation: { ...paperBase.colors.elevation, level2: tokens.surface, level3: tokens.surface },
    },
    navigation: {
      ...navigationBase,
      colors: {
        primary: tokens.selected,
        background: tokens.background,
        card: tokens.surface,
        text: tokens.text,
        border: tokens.border,
        notification: tokens.badge,
      },
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, DefaultTheme, lightColors);
export const darkTheme = createTheme(MD3DarkTheme, DarkTheme, darkColors);

export function useColors(): Colors {
  return useTheme<AppTheme>().tokens;
}

import { useColorScheme } from "react-native";

import { darkTheme, lightTheme } from "@/theme";

export function useSystemTheme() {
  return useColorScheme() === "dark" ? darkTheme : lightTheme;
}

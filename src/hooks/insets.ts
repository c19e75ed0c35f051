import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Returns the bottom safe area inset, or 0 in a tab, where the tab bar covers it. */
export function useBottomInset(): number {
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  return isInTab ? 0 : insets.bottom;
}

import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";

import { useBottomInset, useIsInTab } from "@/hooks/insets";
import { resetSnackbarOffset, setSnackbarOffset } from "@/state/snackbarStore";
import { sizes, spacing, useColors } from "@/theme";

export function ScreenFooter({ children }: { children: ReactNode }) {
  const colors = useColors();
  const bottomInset = useBottomInset();
  const [height, setHeight] = useState(0);
  useSnackbarOffset(height);
  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset }}
      style={{ paddingBottom: bottomInset, backgroundColor: colors.surface }}
    >
      <View
        style={[styles.content, { borderColor: colors.border }]}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

/** Keeps the snackbar above the footer while its screen is focused. */
function useSnackbarOffset(footerHeight: number): void {
  const isFocused = useIsFocused();
  const tabBarHeight = useIsInTab() ? sizes.tabBar : 0;
  useEffect(() => {
    if (!isFocused) {
      return;
    }
    setSnackbarOffset(tabBarHeight + footerHeight);
    return resetSnackbarOffset;
  }, [isFocused, tabBarHeight, footerHeight]);
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
  },
});

import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";

import { useBottomInset } from "@/hooks/insets";
import { useSnackbarOffset } from "@/hooks/snackbarOffset";
import { spacing, useColors } from "@/theme";

export function ScreenFooter({ children }: { children: ReactNode }) {
  const colors = useColors();
  const bottomInset = useBottomInset();
  const [height, setHeight] = useState(0);
  useSnackbarOffset("footer", height);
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

const styles = StyleSheet.create({
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
  },
});

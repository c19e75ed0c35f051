import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { HeroSurface } from "@/components/dashboard/HeroSurface";
import { radii, spacing } from "@/theme";

/** The fixed navy top of a dashboard. In a short window it scrolls, to leave room for the body. */
export function HeroHeader({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <HeroSurface style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      {isFocused && <StatusBar style="light" />}
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    maxHeight: "55%",
    borderRadius: radii.sheet,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.md },
});

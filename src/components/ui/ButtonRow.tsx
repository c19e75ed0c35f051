import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useHasLargeText } from "@/hooks/windowSize";

import { Row } from "./Row";

/** Buttons side by side. With large text, each takes the full width. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const hasLargeText = useHasLargeText();
  return (
    <Row wraps={!hasLargeText} style={hasLargeText && styles.stacked}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  stacked: { flexDirection: "column", alignItems: "stretch" },
});

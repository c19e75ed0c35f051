import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useHasLargeText } from "@/hooks/windowSize";
import { formatPercent } from "@/utils/text";

import { ProgressBar } from "./ProgressBar";
import { ProgressRing } from "./ProgressRing";

interface ProgressRowProps {
  "aria-label": string;
  percent: number | null;
  children: ReactNode;
}

/** Text beside a progress ring. Large text needs the full width, so it gets a bar below it. */
export function ProgressRow({ "aria-label": label, percent, children }: ProgressRowProps) {
  const hasLargeText = useHasLargeText();
  if (hasLargeText) {
    return (
      <View>
        {children}
        <Row>
          <View style={styles.fill}>
            <ProgressBar aria-label={label} percent={percent ?? 0} />
          </View>
          <Text variant="bodyBold">{formatPercent(percent)}</Text>
        </Row>
      </View>
    );
  }
  return (
    <Row>
      <View style={styles.fill}>{children}</View>
      <ProgressRing aria-label={label} percent={percent} />
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

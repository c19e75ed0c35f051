import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "@/theme";

import { Row } from "./Row";
import { Text } from "./Text";

export function SectionHeading({ title, action }: { title: string; action?: ReactNode }) {
  return (
    <Row isSpread wraps style={styles.heading}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {action && <View style={styles.action}>{action}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs },
  // A button's touch target extends into the gaps, so that every heading has the same height.
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    marginVertical: -10,
    marginLeft: "auto",
  },
});

import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "@/theme";

import { Row } from "./Row";
import { Text } from "./Text";

export function SectionHeading({ title, action }: { title: string; action?: ReactNode }) {
  return (
    <Row isSpread style={styles.heading}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs },
});

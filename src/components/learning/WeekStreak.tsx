import { plural } from "@lingui/core/macro";
import { Fragment } from "react";
import { StyleSheet, View } from "react-native";

import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { radii, spacing, useColors } from "@/theme";

const DOT_COUNT = 8;

/** A line of dots on a hero, of which one is gold for each consecutive week of study. */
export function WeekStreak({ weekCount }: { weekCount: number }) {
  const colors = useColors();
  return (
    <Row style={styles.streak}>
      <View aria-hidden style={styles.dots}>
        {Array.from({ length: DOT_COUNT }, (_, index) => {
          const backgroundColor = index < weekCount ? colors.action : colors.heroBorder;
          return (
            <Fragment key={index}>
              {index > 0 && <View style={[styles.line, { backgroundColor }]} />}
              <View style={[styles.dot, { backgroundColor }]} />
            </Fragment>
          );
        })}
      </View>
      <Text variant="captionBold" color="onHero">
        {plural(weekCount, { one: "# week in a row", other: "# weeks in a row" })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  streak: { gap: spacing.md, paddingHorizontal: spacing.md },
  dots: { flexGrow: 1, flexDirection: "row", alignItems: "center" },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  line: { flex: 1, height: 2, opacity: 0.5 },
});

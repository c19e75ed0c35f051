import { StyleSheet, View } from "react-native";

import { formatDay, isInCurrentYear, parseAcademyTime } from "@/utils/dates";

import { Text } from "./Text";

interface DateBadgeProps {
  /** An API date or timestamp. */
  date: string;
  overline: "weekday" | "month";
}

/** The day of the month below its weekday or month, for the start of a row. */
export function DateBadge({ date, overline }: DateBadgeProps) {
  const day = parseAcademyTime(date);
  return (
    <View accessible role="img" aria-label={formatDay(date)} style={styles.badge}>
      <Text variant="overline" color="accent" maxFontSizeMultiplier={1.3}>
        {day.format(overline === "weekday" ? "ddd" : "MMM")}
      </Text>
      <Text variant="heading" maxFontSizeMultiplier={1.6}>
        {day.date()}
      </Text>
      {overline === "month" && !isInCurrentYear(date) && (
        <Text variant="small" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {day.year()}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 40, alignItems: "center" },
});

import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { MonthPicker } from "@/components/ui/MonthPicker";
import { Text } from "@/components/ui/Text";
import { ThemedCalendar } from "@/components/ui/ThemedCalendar";
import { Touchable } from "@/components/ui/Touchable";
import { radii, sizes, spacing, useColors } from "@/theme";
import { formatDay, parseAcademyTime } from "@/utils/dates";
import { getMonth } from "@/utils/months";

const MAX_FONT_SCALE = 1.3;

interface SlotCalendarProps {
  /** "YYYY-MM-DD" dates in chronological order. */
  openDates: string[];
  selectedDate: string;
  onSelect: (date: string) => void;
}

export function SlotCalendar({ openDates, selectedDate, onSelect }: SlotCalendarProps) {
  const [month, setMonth] = useState(getMonth(selectedDate));

  function showMonth(nextMonth: string) {
    setMonth(nextMonth);
    const firstOpenDate = openDates.find((date) => getMonth(date) === nextMonth);
    if (firstOpenDate !== undefined) {
      onSelect(firstOpenDate);
    }
  }

  function renderDay(date: string) {
    if (!openDates.includes(date)) {
      return <UnavailableDay date={date} />;
    }
    return (
      <OpenDay date={date} isSelected={date === selectedDate} onPress={() => onSelect(date)} />
    );
  }

  return (
    <Card style={styles.card}>
      <MonthPicker month={month} style={styles.monthPicker} onChange={showMonth} />
      <ThemedCalendar month={month} renderDay={renderDay} onMonthChange={showMonth} />
    </Card>
  );
}

interface OpenDayProps {
  date: string;
  isSelected: boolean;
  onPress: () => void;
}

function OpenDay({ date, isSelected, onPress }: OpenDayProps) {
  const colors = useColors();
  const backgroundColor = isSelected ? colors.selected : colors.accentFill;
  return (
    <Touchable
      role="radio"
      aria-label={formatDay(date)}
      aria-checked={isSelected}
      style={styles.day}
      onPress={onPress}
    >
      <View style={[styles.circle, { backgroundColor }]}>
        <Text
          variant="bodyBold"
          color={isSelected ? "onSelected" : "text"}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {parseAcademyTime(date).date()}
        </Text>
      </View>
    </Touchable>
  );
}

function UnavailableDay({ date }: { date: string }) {
  return (
    <View aria-hidden style={styles.day}>
      <Text color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {parseAcademyTime(date).date()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.xs },
  monthPicker: { borderWidth: 0, boxShadow: "none" },
  day: { height: sizes.touchTarget, alignItems: "center", justifyContent: "center" },
  circle: {
    width: 38,
    height: 38,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
});

import { createContext, type ReactNode, use } from "react";
import { StyleSheet, View } from "react-native";
import { Calendar, type DateData } from "react-native-calendars";

import { spacing } from "@/theme";
import { getMonth } from "@/utils/months";
import { listWeekdays } from "@/utils/schedules";

import { Text } from "./Text";

const MONDAY_INDEX = 1;
const THEME = { calendarBackground: "transparent", weekVerticalMargin: 2 };

type RenderDay = (date: string) => ReactNode;

// Calendar takes a component for its days and passes no custom props to it.
const RenderDayContext = createContext<RenderDay>(() => null);

interface ThemedCalendarProps {
  /** "YYYY-MM". */
  month: string;
  /** Called on a horizontal swipe. */
  onMonthChange: (month: string) => void;
  /** Renders the cell of a "YYYY-MM-DD" date. */
  renderDay: RenderDay;
}

/** The grid of one month. Place a `MonthPicker` above it. */
export function ThemedCalendar({ month, onMonthChange, renderDay }: ThemedCalendarProps) {
  return (
    <RenderDayContext value={renderDay}>
      <Calendar
        key={month}
        current={`${month}-01`}
        firstDay={MONDAY_INDEX}
        hideExtraDays
        enableSwipeMonths
        customHeader={WeekdayNames}
        dayComponent={CalendarDay}
        theme={THEME}
        style={styles.calendar}
        onMonthChange={({ dateString }) => onMonthChange(getMonth(dateString))}
      />
    </RenderDayContext>
  );
}

function CalendarDay({ date }: { date?: DateData }) {
  const renderDay = use(RenderDayContext);
  return date && renderDay(date.dateString);
}

function WeekdayNames() {
  return (
    <View aria-hidden style={styles.weekdays}>
      {listWeekdays().map(({ shortName }) => (
        <Text
          key={shortName}
          variant="small"
          color="textSecondary"
          maxFontSizeMultiplier={1.2}
          isCentered
          style={styles.weekday}
        >
          {shortName}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { flexDirection: "row", marginBottom: spacing.xs },
  weekday: { flex: 1 },
});

import { StyleSheet, View } from "react-native";

import { getDayStyle } from "@/components/attendance/statusStyles";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { ThemedCalendar } from "@/components/ui/ThemedCalendar";
import type { AttendanceDay } from "@/services/generated/api.schemas";
import { radii, spacing, useColors } from "@/theme";
import { formatDay, parseAcademyTime } from "@/utils/dates";

interface AttendanceCalendarProps {
  month: string;
  days: AttendanceDay[];
  onMonthChange: (month: string) => void;
}

export function AttendanceCalendar({ month, days, onMonthChange }: AttendanceCalendarProps) {
  return (
    <Card style={styles.card}>
      <ThemedCalendar
        month={month}
        onMonthChange={onMonthChange}
        renderDay={(date) => (
          <DateCell date={date} days={days.filter((day) => day.date === date)} />
        )}
      />
    </Card>
  );
}

function DateCell({ date, days }: { date: string; days: AttendanceDay[] }) {
  const colors = useColors();
  const dayStyles = days.map(getDayStyle).filter((style) => style !== null);
  const tone = dayStyles[0]?.tone;
  const labels = [formatDay(date), ...dayStyles.map((style) => style.label)];
  return (
    <View
      accessible
      role="img"
      aria-label={labels.join(", ")}
      style={[styles.cell, tone && { backgroundColor: colors[`${tone}Fill`] }]}
    >
      <Text variant={tone ? "captionBold" : "caption"} color={tone} maxFontSizeMultiplier={1.4}>
        {parseAcademyTime(date).date()}
      </Text>
      <View style={styles.icons}>
        {dayStyles.map((style, index) => (
          <Icon key={index} name={style.icon} color={style.tone} size={13} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  cell: {
    width: 36,
    minHeight: 38,
    alignItems: "center",
    paddingTop: spacing.xs,
    borderRadius: radii.icon,
  },
  icons: { flexDirection: "row" },
});

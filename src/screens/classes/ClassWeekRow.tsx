import { plural, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { ListCardSegment } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { Text } from "@/components/ui/Text";
import { useHasLargeText } from "@/hooks/windowSize";
import type { CourseClass } from "@/services/generated/api.schemas";
import { spacing, type Tone } from "@/theme";
import {
  addDays,
  formatClockTime,
  formatClockTimeRange,
  formatFullDate,
  uses24HourClock,
} from "@/utils/dates";
import { hasClassEnded } from "@/utils/schedules";
import { joinDetails, joinLines } from "@/utils/text";

import { getCurrentSchedule, type WeekItem } from "./classWeek";

export function ClassWeekRow({ item, today }: { item: WeekItem; today: string }) {
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const { courseClass, sectionTitle, isFirst, isLast } = item;
  const { start_time, end_time } = getCurrentSchedule(courseClass);
  const people = joinDetails(
    courseClass.teacher?.display_name,
    plural({ studentCount: courseClass.student_count }, { one: "# student", other: "# students" }),
  );
  const badge = getBadge(courseClass, today);
  const timeRange = formatClockTimeRange(start_time, end_time);
  const timeColumn = (
    <View style={[styles.times, !uses24HourClock() && styles.twelveHourTimes]}>
      <Text variant="bodyBold" color="accent">
        {formatClockTime(start_time)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {formatClockTime(end_time)}
      </Text>
    </View>
  );
  return (
    <View style={[styles.item, isLast && styles.lastItem]}>
      {isFirst && <SectionHeading title={sectionTitle} />}
      <ListCardSegment isFirst={isFirst} isLast={isLast}>
        <ListRow
          aria-label={joinDetails(courseClass.name, sectionTitle, timeRange, people, badge?.label)}
          leading={!hasLargeText && timeColumn}
          title={courseClass.name}
          description={joinLines(hasLargeText && timeRange, people)}
          badge={badge && <Pill {...badge} />}
          onPress={() => navigation.navigate("Class", { classId: courseClass.id })}
        />
      </ListCardSegment>
    </View>
  );
}

function getBadge(courseClass: CourseClass, today: string): { label: string; tone: Tone } | null {
  const { archived, teacher, first_date, ending_schedule } = courseClass;
  if (hasClassEnded(courseClass, today)) {
    return {
      label: archived ? t`Archived` : t({ message: "Finished", context: "status of a class" }),
      tone: "neutral",
    };
  }
  if (!teacher?.is_active) {
    return { label: t`Needs a teacher`, tone: "warning" };
  }
  if (first_date !== null && first_date > today) {
    return { label: t`Starts ${{ firstDay: formatFullDate(first_date) }}`, tone: "info" };
  }
  if (ending_schedule !== null) {
    const firstDay = formatFullDate(addDays(ending_schedule.last_date, 1));
    return { label: t`Changes ${firstDay}`, tone: "info" };
  }
  return null;
}

const styles = StyleSheet.create({
  item: { gap: spacing.md },
  lastItem: { paddingBottom: spacing.md },
  times: { minWidth: 48, alignItems: "center" },
  twelveHourTimes: { minWidth: 72 },
});

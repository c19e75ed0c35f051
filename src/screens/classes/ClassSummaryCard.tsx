import { View } from "react-native";

import { HeroSurface } from "@/components/dashboard/HeroSurface";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import type { ClassDetail, CourseClass } from "@/services/generated/api.schemas";
import { addDays, formatDayAndTime, formatFullDate } from "@/utils/dates";
import { formatSchedule } from "@/utils/schedules";

export function ClassSummaryCard({ detail }: { detail: ClassDetail }) {
  const { teacher, course_title, ending_schedule } = detail.course_class;
  const termText = formatTerm(detail.course_class);
  return (
    <HeroSurface>
      <View>
        <Text variant="overline" color="onHeroAccent">
          {course_title}
        </Text>
        <Text variant="title" color="onHero">
          {formatSchedule(ending_schedule ?? detail.course_class)}
        </Text>
      </View>
      {ending_schedule && (
        <DetailRow
          icon="calendar-sync-outline"
          text={`From ${formatFullDate(addDays(ending_schedule.last_date, 1))}: ${formatSchedule(detail.course_class)}`}
        />
      )}
      {termText !== null && <DetailRow icon="calendar-range-outline" text={termText} />}
      <DetailRow
        icon="account-tie-outline"
        text={teacher?.is_active ? teacher.display_name : "Needs a teacher"}
      />
      <DetailRow icon="calendar-clock-outline" text={describeNextLesson(detail)} />
    </HeroSurface>
  );
}

function DetailRow({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row>
      <Icon name={icon} color="action" />
      <Text color="onHero">{text}</Text>
    </Row>
  );
}

function formatTerm({ first_date, last_date }: CourseClass): string | null {
  if (first_date === null) {
    return last_date && `Until ${formatFullDate(last_date)}`;
  }
  return last_date === null
    ? `From ${formatFullDate(first_date)}`
    : `${formatFullDate(first_date)} – ${formatFullDate(last_date)}`;
}

function describeNextLesson(detail: ClassDetail): string {
  if (detail.course_class.archived) {
    return "Archived: no further lessons";
  }
  const startsAt = detail.next_lesson_starts_at;
  return startsAt === null ? "No upcoming lesson" : `Next: ${formatDayAndTime(startsAt)}`;
}

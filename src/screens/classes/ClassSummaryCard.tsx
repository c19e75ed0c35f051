import { t } from "@lingui/core/macro";
import { View } from "react-native";

import { HeroSurface } from "@/components/dashboard/HeroSurface";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import type { ClassDetail, CourseClass } from "@/services/generated/api.schemas";
import { addDays, formatDayAndTime, formatFullDate, formatRange } from "@/utils/dates";
import { formatSchedule } from "@/utils/schedules";

export function ClassSummaryCard({ detail }: { detail: ClassDetail }) {
  const { teacher, course_title, ending_schedule } = detail.course_class;
  const schedule = formatSchedule(detail.course_class);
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
          text={t`From ${{ firstDay: formatFullDate(addDays(ending_schedule.last_date, 1)) }}: ${schedule}`}
        />
      )}
      {termText !== null && <DetailRow icon="calendar-range-outline" text={termText} />}
      <DetailRow
        icon="account-tie-outline"
        text={teacher?.is_active ? teacher.display_name : t`Needs a teacher`}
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
  const firstDay = first_date && formatFullDate(first_date);
  const lastDay = last_date && formatFullDate(last_date);
  if (firstDay === null) {
    return lastDay && t`Until ${lastDay}`;
  }
  return lastDay === null ? t`From ${firstDay}` : formatRange(firstDay, lastDay);
}

function describeNextLesson(detail: ClassDetail): string {
  if (detail.course_class.archived) {
    return t`Archived: no further lessons`;
  }
  const startsAt = detail.next_lesson_starts_at;
  return startsAt === null
    ? t`No upcoming lesson`
    : t`Next: ${{ lessonTime: formatDayAndTime(startsAt) }}`;
}

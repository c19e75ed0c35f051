import { View } from "react-native";

import { HeroSurface } from "@/components/dashboard/HeroSurface";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import type { ClassDetail } from "@/services/generated/api.schemas";
import { formatDayAndTime } from "@/utils/dates";
import { formatSchedule } from "@/utils/schedules";

export function ClassSummaryCard({ detail }: { detail: ClassDetail }) {
  const { teacher, course_title } = detail.course_class;
  return (
    <HeroSurface>
      <View>
        <Text variant="overline" color="onHeroAccent">
          {course_title}
        </Text>
        <Text variant="title" color="onHero">
          {formatSchedule(detail.course_class)}
        </Text>
      </View>
      <Row>
        <Icon name="account-tie-outline" color="action" />
        <Text color="onHero">{teacher?.is_active ? teacher.display_name : "Needs a teacher"}</Text>
      </Row>
      <Row>
        <Icon name="calendar-clock-outline" color="action" />
        <Text color="onHero">{describeNextLesson(detail)}</Text>
      </Row>
    </HeroSurface>
  );
}

function describeNextLesson(detail: ClassDetail): string {
  if (detail.course_class.archived) {
    return "Archived: no further lessons";
  }
  const startsAt = detail.next_lesson_starts_at;
  return startsAt === null ? "No upcoming lesson" : `Next: ${formatDayAndTime(startsAt)}`;
}

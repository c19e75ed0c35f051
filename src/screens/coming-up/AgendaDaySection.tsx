import { plural, t } from "@lingui/core/macro";

import { ListCard } from "@/components/ui/Card";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/hooks/academyTime";
import type { AgendaDay } from "@/services/generated/api.schemas";
import { countDaysBetween, formatDay } from "@/utils/dates";

import { LessonRow, MeetingRow, NoticeRow } from "./AgendaRows";

/** A day's notices, then its lessons and meetings in order of their start. */
export function AgendaDaySection({ day }: { day: AgendaDay }) {
  const today = useToday();
  const timedEntries = [...day.lessons, ...day.meetings].sort(
    (first, second) => Date.parse(first.starts_at) - Date.parse(second.starts_at),
  );
  return (
    <>
      <SectionHeading
        title={formatDay(day.date)}
        action={
          <Text variant="caption" color="textSecondary">
            {formatDaysAhead(day.date, today)}
          </Text>
        }
      />
      <ListCard>
        {day.notices.map((notice) => (
          <NoticeRow key={notice.id} notice={notice} />
        ))}
        {timedEntries.map((entry) =>
          "lesson_id" in entry ? (
            <LessonRow key={`${entry.lesson_id}:${entry.student_id}`} lesson={entry} />
          ) : (
            <MeetingRow key={entry.id} meeting={entry} />
          ),
        )}
      </ListCard>
    </>
  );
}

function formatDaysAhead(date: string, today: string): string {
  const dayCount = countDaysBetween(today, date);
  // An offline copy can contain past days.
  if (dayCount < 0) {
    return t({ message: "Past", context: "a day before today" });
  }
  if (dayCount === 0) {
    return t`Today`;
  }
  return dayCount === 1 ? t`Tomorrow` : plural(dayCount, { one: "In # day", other: "In # days" });
}

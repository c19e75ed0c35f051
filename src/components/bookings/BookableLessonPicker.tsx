import { t } from "@lingui/core/macro";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { ScrollView } from "react-native-gesture-handler";

import { EmptyState } from "@/components/states/EmptyState";
import { QueryPlaceholder } from "@/components/states/QueryPlaceholder";
import { ListSkeleton } from "@/components/states/Skeleton";
import { ListCard } from "@/components/ui/Card";
import { DateBadge } from "@/components/ui/DateBadge";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/hooks/academyTime";
import { useBookableLessonsQuery } from "@/queries/bookings";
import type { BookableLesson } from "@/services/generated/api.schemas";
import {
  addDays,
  DAYS_PER_WEEK,
  formatRange,
  formatShortDate,
  formatTimeRange,
} from "@/utils/dates";
import { joinDetails, preventLineBreaks } from "@/utils/text";

// The first week that is shown has the original lesson in its middle.
const LEADING_DAY_COUNT = 3;

interface SelectionProps {
  studentId: string;
  selectedId: string | undefined;
  onChange: (lesson: BookableLesson) => void;
}

export function BookableLessonPicker({
  originalDate,
  ...selectionProps
}: SelectionProps & { originalDate: string | undefined }) {
  const today = useToday();
  const [requestedDate, setRequestedDate] = useState(
    addDays(originalDate ?? today, -LEADING_DAY_COUNT),
  );
  const startDate = requestedDate > today ? requestedDate : today;
  return (
    <>
      <Row>
        <IconButton
          icon="chevron-left"
          aria-label={t`Previous week`}
          variant="plain"
          disabled={startDate === today}
          onPress={() => setRequestedDate(addDays(startDate, -DAYS_PER_WEEK))}
        />
        <Text variant="captionBold" isCentered style={styles.week}>
          {formatRange(
            formatShortDate(startDate),
            formatShortDate(addDays(startDate, DAYS_PER_WEEK - 1)),
          )}
        </Text>
        <IconButton
          icon="chevron-right"
          aria-label={t`Next week`}
          variant="plain"
          onPress={() => setRequestedDate(addDays(startDate, DAYS_PER_WEEK))}
        />
      </Row>
      <ScrollView key={startDate} nestedScrollEnabled style={styles.lessons}>
        <WeekLessons startDate={startDate} {...selectionProps} />
      </ScrollView>
    </>
  );
}

function WeekLessons({
  studentId,
  startDate,
  selectedId,
  onChange,
}: SelectionProps & { startDate: string }) {
  const query = useBookableLessonsQuery(studentId, startDate);
  if (query.data === undefined) {
    return (
      <QueryPlaceholder
        query={query}
        errorTitle={t`We couldn’t load the lessons`}
        skeleton={<ListSkeleton rowCount={3} />}
      />
    );
  }
  if (query.data.length === 0) {
    return (
      <EmptyState
        icon="calendar-blank-outline"
        title={t`No other lessons on these days`}
        message={t`Try the next week, or post a make-up notice to add a class.`}
      />
    );
  }
  return (
    <ListCard>
      {query.data.map((lesson) => (
        <ListRow
          key={lesson.id}
          role="radio"
          aria-checked={lesson.id === selectedId}
          leading={<DateBadge date={lesson.starts_at} overline="weekday" />}
          title={lesson.class_name}
          description={joinDetails(
            formatTimeRange(lesson.starts_at, lesson.ends_at),
            preventLineBreaks(t`${{ studentCount: lesson.expected_count }} expected`),
          )}
          trailing={<SelectionMark isSelected={lesson.id === selectedId} />}
          onPress={() => onChange(lesson)}
        />
      ))}
    </ListCard>
  );
}

function SelectionMark({ isSelected }: { isSelected: boolean }) {
  if (isSelected) {
    return <Icon name="check-circle" color="selected" size={26} />;
  }
  return <Icon name="radiobox-blank" color="textSecondary" size={26} />;
}

const styles = StyleSheet.create({
  week: { flex: 1 },
  // A fixed height keeps the week buttons in place and the main button in view.
  lessons: { height: 280 },
});

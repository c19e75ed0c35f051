import { plural, t } from "@lingui/core/macro";
import { useState } from "react";

import { QueryList } from "@/components/layout/QueryList";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import type { Option } from "@/components/ui/Chip";
import { DateBadge } from "@/components/ui/DateBadge";
import { FilterChips } from "@/components/ui/FilterChips";
import { ListRow } from "@/components/ui/ListRow";
import type { StackScreenProps } from "@/navigation/types";
import { useUngradedLessonsQuery } from "@/queries/academyMonth";
import type { GradingBacklog } from "@/services/generated/api.schemas";
import { formatMonth } from "@/utils/months";
import { formatNumber, joinDetails } from "@/utils/text";

export function UngradedLessonsScreen({ navigation, route }: StackScreenProps<"UngradedLessons">) {
  const { month } = route.params;
  const [teacherId, setTeacherId] = useState(route.params.teacherId);
  const query = useUngradedLessonsQuery(month, teacherId);
  const backlog = query.data?.backlog;
  return (
    <Screen
      overline={formatMonth(month)}
      title={t`Ungraded lessons`}
      toolbar={
        backlog?.lesson_count !== 0 && (
          <FilterChips
            aria-label={t`Teacher`}
            options={buildTeacherOptions(backlog)}
            value={teacherId}
            onChange={setTeacherId}
          />
        )
      }
    >
      <QueryList
        query={query}
        errorTitle={t`We couldn’t load the lessons`}
        items={query.data?.lessons}
        layout="rows"
        renderItem={({ class_id: classId, date, ...lesson }) => (
          <ListRow
            leading={<DateBadge date={date} overline="weekday" />}
            title={lesson.class_name}
            description={joinDetails(
              lesson.teacher_name ?? t`No teacher`,
              plural(
                { studentCount: lesson.ungraded_student_count },
                { one: "# student to grade", other: "# students to grade" },
              ),
            )}
            onPress={() => navigation.navigate("GradingLesson", { classId, date })}
          />
        )}
        emptyState={
          <EmptyState
            icon="check-decagram-outline"
            title={
              teacherId === undefined ? t`Every lesson is graded` : t`These lessons are all graded`
            }
            message={t`A lesson appears here once it has ended, until everyone who came is graded or left out.`}
          />
        }
      />
    </Screen>
  );
}

function buildTeacherOptions(backlog?: GradingBacklog): Option<string | null | undefined>[] {
  const teacherOptions = (backlog?.teachers ?? []).map((teacher) => ({
    value: teacher.teacher_id,
    label: joinDetails(teacher.teacher_name ?? t`No teacher`, formatNumber(teacher.lesson_count)),
  }));
  const label = joinDetails(t`All`, backlog && formatNumber(backlog.lesson_count));
  return [{ value: undefined, label }, ...teacherOptions];
}

import { plural, t } from "@lingui/core/macro";

import { QueryList } from "@/components/layout/QueryList";
import { Screen } from "@/components/layout/Screen";
import { TRACKS } from "@/components/learning/tracks";
import { EmptyState } from "@/components/states/EmptyState";
import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import { useIsAdmin } from "@/hooks/account";
import type { StackScreenProps } from "@/navigation/types";
import { useCoursesQuery } from "@/queries/courses";
import { joinDetails } from "@/utils/text";

export function CoursesScreen({ navigation }: StackScreenProps<"Courses">) {
  const isAdmin = useIsAdmin();
  const query = useCoursesQuery();
  return (
    <Screen
      overline={t({ message: "Admin", context: "tab" })}
      title={t`Courses`}
      footer={
        isAdmin && (
          <Button
            label={t`Add a course`}
            icon="plus"
            requiresConnection
            onPress={() => navigation.navigate("CourseForm")}
          />
        )
      }
    >
      <QueryList
        query={query}
        errorTitle={t`We couldn’t load the courses`}
        items={query.data}
        layout="rows"
        renderItem={(course) => (
          <ListRow
            leading={<IconTile icon={TRACKS[course.track].icon} />}
            title={course.title}
            description={joinDetails(
              plural({ unitCount: course.unit_count }, { one: "# unit", other: "# units" }),
              plural({ classCount: course.class_count }, { one: "# class", other: "# classes" }),
            )}
            badge={course.archived && <Pill label={t`Archived`} tone="neutral" />}
            onPress={() => navigation.navigate("Course", { courseId: course.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="book-multiple-outline"
            title={t`No courses yet`}
            message={
              isAdmin
                ? t`Add a course, then the units that its students work through.`
                : t`Courses appear here once an admin adds them.`
            }
          />
        }
      />
    </Screen>
  );
}

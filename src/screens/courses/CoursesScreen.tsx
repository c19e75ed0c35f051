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
import { formatCount, joinDetails } from "@/utils/text";

export function CoursesScreen({ navigation }: StackScreenProps<"Courses">) {
  const isAdmin = useIsAdmin();
  const query = useCoursesQuery();
  return (
    <Screen
      overline="Admin"
      title="Courses"
      footer={
        isAdmin && (
          <Button
            label="Add a course"
            icon="plus"
            requiresConnection
            onPress={() => navigation.navigate("CourseForm")}
          />
        )
      }
    >
      <QueryList
        query={query}
        errorTitle="We couldn’t load the courses"
        items={query.data}
        layout="rows"
        renderItem={(course) => (
          <ListRow
            leading={<IconTile icon={TRACKS[course.track].icon} />}
            title={course.title}
            description={joinDetails(
              formatCount(course.unit_count, "unit"),
              formatCount(course.class_count, "class", "classes"),
            )}
            badge={course.archived && <Pill label="Archived" tone="neutral" />}
            onPress={() => navigation.navigate("Course", { courseId: course.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="book-multiple-outline"
            title="No courses yet"
            message={
              isAdmin
                ? "Add a course, then the units that its students work through."
                : "Courses appear here once an admin adds them."
            }
          />
        }
      />
    </Screen>
  );
}

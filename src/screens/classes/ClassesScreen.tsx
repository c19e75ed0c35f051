import { QueryList } from "@/components/layout/QueryList";
import { Screen } from "@/components/layout/Screen";
import { TRACKS } from "@/components/learning/tracks";
import { EmptyState } from "@/components/states/EmptyState";
import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import type { StackScreenProps } from "@/navigation/types";
import { useClassesQuery } from "@/queries/classes";
import type { CourseClass } from "@/services/generated/api.schemas";
import { formatSchedule } from "@/utils/schedules";
import { formatCount, joinDetails } from "@/utils/text";

export function ClassesScreen({ navigation }: StackScreenProps<"Classes">) {
  const query = useClassesQuery();
  return (
    <Screen
      overline="Admin"
      title="Classes"
      footer={
        <Button
          label="Add a class"
          icon="plus"
          requiresConnection
          onPress={() => navigation.navigate("ClassForm")}
        />
      }
    >
      <QueryList
        query={query}
        errorTitle="We couldn’t load the classes"
        items={query.data}
        layout="rows"
        renderItem={(courseClass) => (
          <ListRow
            leading={<IconTile icon={TRACKS[courseClass.track].icon} />}
            title={courseClass.name}
            description={describeClass(courseClass)}
            badge={renderBadge(courseClass)}
            onPress={() => navigation.navigate("Class", { classId: courseClass.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="timetable"
            title="No classes yet"
            message="Add a class with its days and times, and its lessons appear on Today."
          />
        }
      />
    </Screen>
  );
}

function describeClass(courseClass: CourseClass): string {
  const studentCount = formatCount(courseClass.student_count, "student");
  const participantSummary = joinDetails(courseClass.teacher?.display_name, studentCount);
  return `${formatSchedule(courseClass)}\n${participantSummary}`;
}

function renderBadge(courseClass: CourseClass) {
  if (courseClass.archived) {
    return <Pill label="Archived" tone="neutral" />;
  }
  return courseClass.teacher?.is_active ? null : <Pill label="Needs a teacher" tone="warning" />;
}

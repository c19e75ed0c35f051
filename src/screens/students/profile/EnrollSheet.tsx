import { useNavigation } from "@react-navigation/native";

import { EmptyState } from "@/components/states/EmptyState";
import { QueryPlaceholder } from "@/components/states/QueryPlaceholder";
import { ListSkeleton } from "@/components/states/Skeleton";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import type { ScreenQuery } from "@/hooks/screenQuery";
import { useClassesQuery } from "@/queries/classes";
import type { CourseClass, StudentProfile } from "@/services/generated/api.schemas";
import { formatSchedule } from "@/utils/schedules";

interface EnrollSheetProps {
  profile: StudentProfile;
  onSelect: (classId: string) => void;
  onClose: () => void;
}

export function EnrollSheet({ profile, onSelect, onClose }: EnrollSheetProps) {
  const navigation = useNavigation();
  const query = useClassesQuery();
  const enrolledClassIds = profile.enrollments
    .filter((enrollment) => enrollment.ended_at === null)
    .map((enrollment) => enrollment.class_id);

  function openClassForm() {
    onClose();
    navigation.navigate("ClassForm");
  }

  return (
    <Sheet overline={profile.student.name} title="Enrol in a class" onClose={onClose}>
      <ClassOptions
        query={query}
        enrolledClassIds={enrolledClassIds}
        onSelect={onSelect}
        onAddClass={openClassForm}
      />
    </Sheet>
  );
}

interface ClassOptionsProps {
  query: ScreenQuery<CourseClass[]>;
  enrolledClassIds: string[];
  onSelect: (classId: string) => void;
  onAddClass: () => void;
}

function ClassOptions({ query, enrolledClassIds, onSelect, onAddClass }: ClassOptionsProps) {
  if (query.data === undefined) {
    return (
      <QueryPlaceholder
        query={query}
        errorTitle="We couldn’t load the classes"
        skeleton={<ListSkeleton rowCount={3} />}
      />
    );
  }
  const classes = query.data.filter(
    ({ id, archived }) => !archived && !enrolledClassIds.includes(id),
  );
  if (classes.length === 0) {
    return (
      <EmptyState
        icon="school-outline"
        title="No class to join"
        message="Add a class, then enrol this student in it."
        action={<Button label="Add a class" requiresConnection onPress={onAddClass} />}
      />
    );
  }
  return (
    <ListCard>
      {classes.map((courseClass) => (
        <ListRow
          key={courseClass.id}
          leading={<IconTile icon="school-outline" />}
          title={courseClass.name}
          description={formatSchedule(courseClass)}
          trailing={<Icon name="plus" color="accent" size={22} />}
          requiresConnection
          onPress={() => onSelect(courseClass.id)}
        />
      ))}
    </ListCard>
  );
}

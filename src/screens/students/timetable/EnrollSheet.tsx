import { t } from "@lingui/core/macro";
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
import { type EnrollmentOptions, useEnrollmentOptionsQuery } from "@/queries/enrollments";
import type { CourseClass, Student, StudentEnrollment } from "@/services/generated/api.schemas";
import { formatSchedule } from "@/utils/schedules";

interface EnrollSheetProps {
  student: Student;
  /** The student's unfinished enrollments. */
  enrollments: StudentEnrollment[];
  onSelect: (courseClass: CourseClass) => void;
  onClose: () => void;
}

export function EnrollSheet({ student, enrollments, onSelect, onClose }: EnrollSheetProps) {
  const navigation = useNavigation();
  const query = useEnrollmentOptionsQuery();

  function openClassForm() {
    onClose();
    navigation.navigate("ClassForm");
  }

  function openEnrollmentForm() {
    onClose();
    navigation.navigate("EnrollmentForm", { student });
  }

  return (
    <Sheet overline={student.name} title={t`Enrol in a class`} onClose={onClose}>
      {Boolean(query.data?.classes.length) && (
        <Button
          label={t`Choose days, course and first day`}
          variant="secondary"
          isCompact
          requiresConnection
          onPress={openEnrollmentForm}
        />
      )}
      <ClassOptions
        query={query}
        enrolledClassIds={enrollments.map((enrollment) => enrollment.class_id)}
        onSelect={onSelect}
        onAddClass={openClassForm}
      />
    </Sheet>
  );
}

interface ClassOptionsProps {
  query: ScreenQuery<EnrollmentOptions>;
  enrolledClassIds: string[];
  onSelect: (courseClass: CourseClass) => void;
  onAddClass: () => void;
}

function ClassOptions({ query, enrolledClassIds, onSelect, onAddClass }: ClassOptionsProps) {
  if (query.data === undefined) {
    return (
      <QueryPlaceholder
        query={query}
        errorTitle={t`We couldn’t load the classes`}
        skeleton={<ListSkeleton rowCount={3} />}
      />
    );
  }
  const classes = query.data.classes.filter(({ id }) => !enrolledClassIds.includes(id));
  if (classes.length === 0) {
    return (
      <EmptyState
        icon="school-outline"
        title={t`No class to join`}
        message={t`Add a class, then enrol this student in it.`}
        action={<Button label={t`Add a class`} requiresConnection onPress={onAddClass} />}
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
          onPress={() => onSelect(courseClass)}
        />
      ))}
    </ListCard>
  );
}

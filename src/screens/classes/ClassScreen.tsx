import { plural, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";

import { QueryBody } from "@/components/layout/QueryBody";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { DetailSkeleton } from "@/components/states/Skeleton";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useToday } from "@/hooks/academyTime";
import type { StackScreenProps } from "@/navigation/types";
import { useClassDetailQuery } from "@/queries/classes";
import type { ClassEnrollment, CourseClass } from "@/services/generated/api.schemas";
import { formatFullDate } from "@/utils/dates";
import { formatWeekdays } from "@/utils/schedules";
import { joinDetails } from "@/utils/text";

import { ClassActions } from "./ClassActions";
import { ClassSummaryCard } from "./ClassSummaryCard";

export function ClassScreen({ navigation, route }: StackScreenProps<"Class">) {
  const { classId } = route.params;
  const query = useClassDetailQuery(classId);
  const courseClass = query.data?.course_class;
  const isEditable = courseClass !== undefined && !courseClass.archived;
  return (
    <Screen
      overline={t`Class`}
      title={courseClass?.name ?? t`Details`}
      trailing={
        isEditable && (
          <IconButton
            icon="pencil-outline"
            aria-label={t`Edit class`}
            requiresConnection
            onPress={() => navigation.navigate("ClassForm", { courseClass })}
          />
        )
      }
      footer={
        isEditable && (
          <Button
            label={t`Enrol students`}
            icon="account-plus-outline"
            requiresConnection
            onPress={() => navigation.navigate("EnrollStudents", { courseClass })}
          />
        )
      }
    >
      <QueryBody
        query={query}
        errorTitle={t`We couldn’t load this class`}
        skeleton={<DetailSkeleton summaryHeight={150} />}
      >
        {(detail) => (
          <>
            <ClassSummaryCard detail={detail} />
            {isEditable && (
              <EnrollmentList enrollments={detail.enrollments} courseClass={detail.course_class} />
            )}
            <ClassActions courseClass={detail.course_class} />
          </>
        )}
      </QueryBody>
    </Screen>
  );
}

interface EnrollmentListProps {
  enrollments: ClassEnrollment[];
  courseClass: CourseClass;
}

function EnrollmentList({ enrollments, courseClass }: EnrollmentListProps) {
  const navigation = useNavigation();
  const today = useToday();
  if (enrollments.length === 0) {
    return (
      <EmptyState
        icon="account-group-outline"
        title={t`No students yet`}
        message={t`Enrol students to check them in and grade their work.`}
      />
    );
  }
  const studentCount = new Set(enrollments.map(({ student }) => student.id)).size;
  return (
    <>
      <SectionHeading title={plural(studentCount, { one: "# student", other: "# students" })} />
      <ListCard>
        {enrollments.map(({ id, student, ...enrollment }) => (
          <ListRow
            key={id}
            leading={<Avatar name={student.name} />}
            title={student.name}
            description={describeEnrollment(enrollment, courseClass, today)}
            onPress={() => navigation.navigate("Student", { studentId: student.id })}
          />
        ))}
      </ListCard>
    </>
  );
}

/** Names the student's days and course only where they differ from the class's. */
function describeEnrollment(
  { own_weekdays, course_title, started_at, ended_at }: Omit<ClassEnrollment, "id" | "student">,
  courseClass: CourseClass,
  today: string,
): string {
  const ownValues = joinDetails(
    own_weekdays && formatWeekdays(own_weekdays),
    course_title !== courseClass.course_title && course_title,
  );
  const classFirstDate = courseClass.first_date ?? started_at;
  const firstDate = classFirstDate > started_at ? classFirstDate : started_at;
  const firstDay = formatFullDate(firstDate);
  const dates = joinDetails(
    firstDate > today ? t`Starts ${firstDay}` : t`Since ${firstDay}`,
    ended_at && t`Until ${{ lastDay: formatFullDate(ended_at) }}`,
  );
  return ownValues === "" ? dates : `${ownValues}\n${dates}`;
}

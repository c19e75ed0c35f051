import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";

import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeading } from "@/components/ui/SectionHeading";
import type { FinishedCourse } from "@/services/generated/api.schemas";
import { formatFullDate } from "@/utils/dates";
import { joinDetails } from "@/utils/text";
import { formatUnitProgress } from "@/utils/units";

interface FinishedCoursesProps {
  studentId: string;
  courses: FinishedCourse[];
}

export function FinishedCourses({ studentId, courses }: FinishedCoursesProps) {
  const navigation = useNavigation();
  if (courses.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t`Earlier courses`} />
      <ListCard>
        {courses.map((course) => (
          <ListRow
            key={course.id}
            leading={
              course.certificate ? (
                <IconTile icon="trophy" />
              ) : (
                <IconTile icon="history" tone="neutral" />
              )
            }
            title={course.title}
            description={describeCourse(course)}
            onPress={() =>
              navigation.navigate("CourseProgress", { studentId, courseId: course.id })
            }
          />
        ))}
      </ListCard>
    </>
  );
}

function describeCourse({ certificate, progress, ended_on }: FinishedCourse): string {
  if (certificate) {
    return t({
      message: `Completed ${{ date: formatFullDate(certificate.completed_on) }}`,
      context: "a course",
    });
  }
  return joinDetails(formatUnitProgress(progress), t`ended ${{ date: formatFullDate(ended_on) }}`);
}

import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";

import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useToday } from "@/hooks/academyTime";
import { useIsAdmin } from "@/hooks/account";
import type { StudentEnrollment, StudentProfile } from "@/services/generated/api.schemas";
import { joinLines } from "@/utils/text";

export function NextCourseCard({ profile }: { profile: StudentProfile }) {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const enrollments = listEnrollmentsWithoutNextCourse(profile, useToday());
  if (enrollments.length === 0) {
    return null;
  }

  function openForm(enrollment: StudentEnrollment) {
    navigation.navigate("EnrollmentForm", { student: profile.student, enrollment });
  }

  return (
    <ListCard>
      {enrollments.map((enrollment) => (
        <ListRow
          key={enrollment.id}
          leading={<IconTile icon="certificate-outline" />}
          title={isAdmin ? t`Choose the next course` : t`Needs a next course`}
          description={joinLines(enrollment.class_name, !isAdmin && t`An admin can choose it.`)}
          requiresConnection={isAdmin}
          onPress={isAdmin ? () => openForm(enrollment) : undefined}
        />
      ))}
    </ListCard>
  );
}

/** Returns the enrollments in a completed course, unless their end or another course is planned. */
function listEnrollmentsWithoutNextCourse(
  profile: StudentProfile,
  today: string,
): StudentEnrollment[] {
  const enrollments = profile.enrollments.filter((enrollment) => !enrollment.is_finished);

  function isCourseCompleted({ course_id: courseId }: StudentEnrollment): boolean {
    return profile.courses.some(({ id, progress }) => id === courseId && progress.percent === 100);
  }

  const hasFutureCourse = enrollments.some(
    (enrollment) => enrollment.started_at > today && !isCourseCompleted(enrollment),
  );
  if (hasFutureCourse) {
    return [];
  }
  return enrollments.filter(
    (enrollment) => isCourseCompleted(enrollment) && enrollment.leaves_on === null,
  );
}

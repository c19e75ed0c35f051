import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { ProgressRow } from "@/components/dashboard/ProgressRow";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import type { EnrolledCourse } from "@/services/generated/api.schemas";
import { spacing } from "@/theme";
import { formatDay } from "@/utils/dates";
import { formatSlotDates } from "@/utils/schedules";
import type { NamedStudent } from "@/utils/students";
import { joinDetails, joinLines } from "@/utils/text";
import { formatUnitProgress } from "@/utils/units";

import { formatSlotTime, mergeConsecutiveSlots } from "./courseSlots";
import { UnitTimeline } from "./UnitTimeline";

interface CourseCardsProps {
  student: NamedStudent;
  courses: EnrolledCourse[];
}

export function CourseCards({ student, courses }: CourseCardsProps) {
  if (courses.length === 0) {
    return (
      <Card>
        <CourseHeader
          overline={t`Current course`}
          title={t`Not in a class`}
          description={t`Units appear here once the academy assigns a class.`}
          percent={0}
        />
      </Card>
    );
  }
  return courses.map((course) => <CourseCard key={course.id} student={student} course={course} />);
}

function CourseCard({ student, course }: { student: NamedStudent; course: EnrolledCourse }) {
  const navigation = useNavigation();
  const { progress } = course;
  const routeParams = { studentId: student.id, courseId: course.id };
  const openCourseProgress = () => navigation.navigate("CourseProgress", routeParams);
  return (
    <Card style={styles.card}>
      <CourseHeader
        overline={describeStatus(course)}
        title={course.title}
        description={describeCourse(course)}
        percent={progress.percent}
      />
      {progress.unit_count > 0 && (
        <>
          {progress.percent === 100 ? (
            <Button
              label={t`See the certificate`}
              icon="trophy"
              style={styles.certificateButton}
              onPress={() => navigation.navigate("Certificate", routeParams)}
            />
          ) : (
            <UnitTimeline
              studentId={student.id}
              progress={progress}
              onPressCompleted={openCourseProgress}
            />
          )}
          <Button
            label={t`See ${{ name: student.name }}’s trail`}
            icon="map-marker-path"
            variant="secondary"
            isCompact
            onPress={openCourseProgress}
          />
        </>
      )}
    </Card>
  );
}

interface CourseHeaderProps {
  overline: string;
  title: string;
  description: string;
  percent: number | null;
}

function CourseHeader({ overline, title, description, percent }: CourseHeaderProps) {
  return (
    <ProgressRow aria-label={t`Course progress`} percent={percent}>
      <Text variant="overline" color="accent">
        {overline}
      </Text>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {description}
      </Text>
    </ProgressRow>
  );
}

function describeStatus({ starts_on, progress }: EnrolledCourse): string {
  if (starts_on !== null) {
    return t`Enrolled from ${{ day: formatDay(starts_on) }}`;
  }
  return progress.percent === 100 ? t`Course completed` : t`Current course`;
}

/** Times without dates follow the units. Each time that starts or ends has a line of its own. */
function describeCourse(course: EnrolledCourse): string {
  // The overline already has the date on which the course starts.
  const slots = mergeConsecutiveSlots(course.slots).map((slot) =>
    slot.starts_on === course.starts_on ? { ...slot, starts_on: null } : slot,
  );
  const datedSlots = slots.filter((slot) => formatSlotDates(slot) !== "");
  const undatedSlots = slots.filter((slot) => !datedSlots.includes(slot));
  return joinLines(
    joinDetails(formatUnitProgress(course.progress), ...undatedSlots.map(formatSlotTime)),
    ...datedSlots.map((slot) => `${formatSlotTime(slot)} ${formatSlotDates(slot)}`),
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  certificateButton: { marginTop: spacing.xs },
});

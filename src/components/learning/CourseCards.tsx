import { StyleSheet, View } from "react-native";

import { ProgressRing } from "@/components/dashboard/ProgressRing";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import type { EnrolledCourse } from "@/services/generated/api.schemas";
import { formatWeekdays } from "@/utils/schedules";
import { formatCount, joinDetails } from "@/utils/text";

import { UnitTimeline } from "./UnitTimeline";

interface CourseCardsProps {
  studentId: string;
  courses: EnrolledCourse[];
}

export function CourseCards({ studentId, courses }: CourseCardsProps) {
  if (courses.length === 0) {
    return (
      <Card>
        <CourseHeader
          title="Not in a class"
          description="Units appear here once the academy assigns a class."
          percent={0}
        />
      </Card>
    );
  }
  return courses.map((course) => (
    <Card key={course.class_id} style={styles.card}>
      <CourseHeader
        title={course.title}
        description={describeCourse(course)}
        percent={course.progress.percent}
      />
      {course.progress.unit_count > 0 && (
        <UnitTimeline studentId={studentId} progress={course.progress} />
      )}
    </Card>
  ));
}

interface CourseHeaderProps {
  title: string;
  description: string;
  percent: number | null;
}

function CourseHeader({ title, description, percent }: CourseHeaderProps) {
  return (
    <Row>
      <View style={styles.titles}>
        <Text variant="overline" color="accent">
          {percent === 100 ? "Course completed" : "Current course"}
        </Text>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      </View>
      <ProgressRing aria-label="Course progress" percent={percent} />
    </Row>
  );
}

function describeCourse({ progress, weekdays, start_time }: EnrolledCourse): string {
  const unitSummary = `${progress.completed_units.length} of ${formatCount(progress.unit_count, "unit")}`;
  return joinDetails(
    progress.unit_count === 0 ? "No units yet" : unitSummary,
    `${formatWeekdays(weekdays)} ${start_time}`,
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingBottom: 10 },
  titles: { flex: 1 },
});

import { plural, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";

import { ProgressRow } from "@/components/dashboard/ProgressRow";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useToday } from "@/hooks/academyTime";
import type { CourseProgress, StudentProfile } from "@/services/generated/api.schemas";
import { countDaysBetween } from "@/utils/dates";
import { joinLines } from "@/utils/text";
import { formatUnitLabel } from "@/utils/units";

/** Each course's current unit and progress, with the recent attendance and the last feedback. */
export function SummaryCard({ profile }: { profile: StudentProfile }) {
  const navigation = useNavigation();
  const today = useToday();
  const { student, courses } = profile;
  const activityText = joinLines(
    describeAttendance(profile.recent_attendance_rate),
    describeFeedback(profile.last_feedback_date, today),
  );
  return (
    <Touchable onPress={() => navigation.navigate("StudentProgress", { studentId: student.id })}>
      <Card>
        {courses.length === 0 && (
          <CourseRow overline={t`Progress`} title={t`No current course`} caption={activityText} />
        )}
        {courses.map((course) => (
          <CourseRow
            key={course.id}
            overline={course.title}
            title={describeCurrentUnit(course.progress)}
            caption={course === courses.at(-1) ? activityText : undefined}
            percent={course.progress.percent}
          />
        ))}
      </Card>
    </Touchable>
  );
}

interface CourseRowProps {
  overline: string;
  title: string;
  caption?: string;
  percent?: number | null;
}

function CourseRow({ overline, title, caption, percent = null }: CourseRowProps) {
  return (
    <ProgressRow aria-label={t`Course progress`} percent={percent}>
      <Text variant="overline" color="accent">
        {overline}
      </Text>
      <Text variant="heading">{title}</Text>
      {caption !== undefined && (
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      )}
    </ProgressRow>
  );
}

function describeCurrentUnit(progress: CourseProgress): string {
  if (progress.in_progress_units.length > 0) {
    return progress.in_progress_units.map(formatUnitLabel).join(", ");
  }
  if (progress.next_unit) {
    return t`Next: ${{ unitLabel: formatUnitLabel(progress.next_unit) }}`;
  }
  return progress.unit_count === 0 ? t`No units yet` : t`Course completed`;
}

function describeAttendance(rate: number | null): string {
  return rate === null ? t`No attendance recorded in 30 days` : t`${rate}% attendance in 30 days`;
}

function describeFeedback(feedbackDate: string | null, today: string): string {
  if (feedbackDate === null) {
    return t`No feedback yet`;
  }
  const dayCount = countDaysBetween(feedbackDate, today);
  if (dayCount > 1) {
    return plural(dayCount, { one: "Feedback # day ago", other: "Feedback # days ago" });
  }
  return dayCount === 1 ? t`Feedback yesterday` : t`Feedback today`;
}

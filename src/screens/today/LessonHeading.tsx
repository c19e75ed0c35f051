import { t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useHasLargeText } from "@/hooks/windowSize";
import type { TodayLesson } from "@/services/generated/api.schemas";
import { radii, sizes, spacing } from "@/theme";
import { formatTimeRange } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

import type { OpenSheet } from "./sheetState";

interface LessonHeadingProps {
  lesson: TodayLesson;
  onOpenSheet: OpenSheet;
}

export function LessonHeading({ lesson, onOpenSheet }: LessonHeadingProps) {
  const hasLargeText = useHasLargeText();
  return (
    <Row wraps style={styles.heading}>
      <View style={[styles.titles, hasLargeText && styles.fullWidth]}>
        {lesson.is_own && (
          <Text variant="overline" color="accent">
            {t`Your class`}
          </Text>
        )}
        <Text role="heading" variant="heading">
          {lesson.class_name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails(formatTimeRange(lesson.starts_at, lesson.ends_at), describeCounts(lesson))}
        </Text>
      </View>
      {lesson.is_cancelled && <Pill label={t`Closed`} tone="neutral" icon="lock-outline" />}
      {lesson.students.some((student) => student.left_at === null) && (
        <Button
          label={t`Everyone`}
          aria-label={t`Everyone in ${{ className: lesson.class_name }}`}
          icon="check-all"
          variant="secondary"
          isCompact
          requiresConnection
          style={styles.button}
          onPress={() => onOpenSheet({ kind: "class", lessonId: lesson.id })}
        />
      )}
    </Row>
  );
}

function describeCounts({ students, counts, phase, is_cancelled }: TodayLesson): string | null {
  const studentCount = students.length;
  if (studentCount === 0) {
    return is_cancelled ? null : t`No students enrolled`;
  }
  if (phase === "ended" && counts.here === 0) {
    return t`${{ arrivedCount: counts.arrived }} of ${studentCount} attended`;
  }
  return t`${{ hereCount: counts.here }} of ${studentCount} here`;
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.md },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 140, minHeight: sizes.touchTarget },
  fullWidth: { flexBasis: "100%" },
  button: { borderRadius: radii.pill },
});

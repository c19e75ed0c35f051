import { plural, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";

import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useToday } from "@/hooks/academyTime";
import type { StudentRiskFlags, LowScore } from "@/services/generated/api.schemas";

/** Lists the student's risk flags. Each row opens the screen on which staff can act on the flag. */
export function AttentionCard({
  studentId,
  attention,
}: {
  studentId: string;
  attention: StudentRiskFlags;
}) {
  const navigation = useNavigation();
  const {
    absence_streak: absenceStreak,
    low_score: lowScore,
    low_attitude_streak: lowAttitudeStreak,
    stalled_unit: stalledUnit,
    feedback_gap: feedbackGap,
  } = attention;
  if (Object.values(attention).every((flag) => flag === null)) {
    return null;
  }
  return (
    <ListCard>
      {absenceStreak !== null && (
        <ListRow
          leading={<IconTile icon="calendar-alert" tone="warning" />}
          title={plural(absenceStreak, { one: "# absence in a row", other: "# absences in a row" })}
          description={t`Ask a guardian, then excuse or correct`}
          onPress={() => navigation.navigate("StudentAttendance", { studentId })}
        />
      )}
      {lowScore !== null && <LowScoreRow studentId={studentId} lowScore={lowScore} />}
      {lowAttitudeStreak !== null && (
        <ListRow
          leading={<IconTile icon="emoticon-sad-outline" tone="warning" />}
          title={plural(lowAttitudeStreak, {
            one: "# low attitude rating in a row",
            other: "# low attitude ratings in a row",
          })}
          description={t`Read the feedback, then call the family`}
          onPress={() => navigation.navigate("StudentProgress", { studentId, section: "feedback" })}
        />
      )}
      {stalledUnit !== null && (
        <ListRow
          leading={<IconTile icon="timer-sand" tone="warning" />}
          title={describeStalledUnit(stalledUnit.unit_title, stalledUnit.lesson_count)}
          description={t`See where the unit is difficult`}
          onPress={() =>
            navigation.navigate("UnitDetail", { studentId, unitId: stalledUnit.unit_id })
          }
        />
      )}
      {feedbackGap !== null && (
        <ListRow
          leading={<IconTile icon="comment-alert-outline" tone="warning" />}
          title={plural(
            { lessonCount: feedbackGap.lesson_count },
            { one: "No feedback in # lesson", other: "No feedback in # lessons" },
          )}
          description={t`Write a comment on the latest one`}
          onPress={() =>
            navigation.navigate("GradeEntry", {
              studentId,
              classId: feedbackGap.class_id,
              date: feedbackGap.date,
            })
          }
        />
      )}
    </ListCard>
  );
}

function LowScoreRow({ studentId, lowScore }: { studentId: string; lowScore: LowScore }) {
  const navigation = useNavigation();
  const today = useToday();
  const { unit_id: unitId, retest_class_id: classId } = lowScore;

  function handlePress() {
    if (classId === null) {
      navigation.navigate("UnitDetail", { studentId, unitId });
    } else {
      navigation.navigate("GradeEntry", { classId, date: today, studentId, unitId });
    }
  }

  return (
    <ListRow
      leading={<IconTile icon="trending-down" tone="warning" />}
      title={t`Scored ${{ score: lowScore.score }} in ${{ unitTitle: lowScore.unit_title }}`}
      description={classId === null ? t`See the unit’s results` : t`Record a retest`}
      onPress={handlePress}
    />
  );
}

function describeStalledUnit(unitTitle: string, lessonCount: number): string {
  return plural(lessonCount, {
    one: `# lesson on ${unitTitle}`,
    other: `# lessons on ${unitTitle}`,
  });
}

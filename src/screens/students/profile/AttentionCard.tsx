import { useNavigation } from "@react-navigation/native";

import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useToday } from "@/hooks/academyTime";
import type { StudentRiskFlags, LowScore } from "@/services/generated/api.schemas";
import { formatCount } from "@/utils/text";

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
          title={`${formatCount(absenceStreak, "absence")} in a row`}
          description="Ask a guardian, then excuse or correct"
          onPress={() => navigation.navigate("StudentAttendance", { studentId })}
        />
      )}
      {lowScore !== null && <LowScoreRow studentId={studentId} lowScore={lowScore} />}
      {lowAttitudeStreak !== null && (
        <ListRow
          leading={<IconTile icon="emoticon-sad-outline" tone="warning" />}
          title={`${lowAttitudeStreak} low attitudes in a row`}
          description="Read the feedback, then call the family"
          onPress={() => navigation.navigate("StudentProgress", { studentId, section: "feedback" })}
        />
      )}
      {stalledUnit !== null && (
        <ListRow
          leading={<IconTile icon="timer-sand" tone="warning" />}
          title={`${stalledUnit.lesson_count} lessons on ${stalledUnit.unit_title}`}
          description="See where the unit is difficult"
          onPress={() =>
            navigation.navigate("UnitDetail", { studentId, unitId: stalledUnit.unit_id })
          }
        />
      )}
      {feedbackGap !== null && (
        <ListRow
          leading={<IconTile icon="comment-alert-outline" tone="warning" />}
          title={`No feedback in ${feedbackGap.lesson_count} lessons`}
          description="Write a comment on the latest one"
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
      title={`Scored ${lowScore.score} in ${lowScore.unit_title}`}
      description={classId === null ? "See the unit’s results" : "Record a retest"}
      onPress={handlePress}
    />
  );
}

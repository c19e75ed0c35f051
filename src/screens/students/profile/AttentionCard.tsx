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
  const { absence_streak: absenceStreak, low_score: lowScore } = attention;
  if (absenceStreak === null && lowScore === null) {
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

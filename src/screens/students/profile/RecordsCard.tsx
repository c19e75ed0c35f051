import { useNavigation } from "@react-navigation/native";

import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";

export function RecordsCard({
  studentId,
  studentName,
}: {
  studentId: string;
  studentName: string;
}) {
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="calendar-check-outline" />}
        title="Attendance history"
        description="Correct, enter or excuse a day"
        onPress={() => navigation.navigate("StudentAttendance", { studentId })}
      />
      <ListRow
        leading={<IconTile icon="chart-box-outline" />}
        title="Progress"
        description="What parents see"
        onPress={() => navigation.navigate("StudentProgress", { studentId })}
      />
      <ListRow
        leading={<IconTile icon="rocket-launch-outline" />}
        title="Projects"
        description="Add or edit photos, links and code"
        onPress={() => navigation.navigate("Projects", { studentId, studentName })}
      />
      <ListRow
        leading={<IconTile icon="history" />}
        title="Grading history"
        description="Edit or delete results and feedback"
        onPress={() => navigation.navigate("GradeHistory", { studentId })}
      />
    </ListCard>
  );
}

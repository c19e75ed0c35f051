import { useNavigation } from "@react-navigation/native";

import { Avatar } from "@/components/ui/Avatar";
import { Text } from "@/components/ui/Text";
import { type CheckInAction, useCheckIn } from "@/queries/checkIns";
import type { UnscheduledStudent } from "@/services/generated/api.schemas";
import { formatAge } from "@/utils/ages";

import { CheckInButtons } from "./CheckInButtons";
import type { CardPosition } from "./listItems";
import type { OpenSheet } from "./sheetState";
import { StudentRowLayout } from "./StudentRowLayout";

interface UnscheduledStudentRowProps extends CardPosition {
  student: UnscheduledStudent;
  onOpenSheet: OpenSheet;
}

export function UnscheduledStudentRow({
  student,
  isFirst,
  isLast,
  onOpenSheet,
}: UnscheduledStudentRowProps) {
  const navigation = useNavigation();
  const { recordCheckIn } = useCheckIn(undefined, student);

  function handlePress(action: CheckInAction) {
    if (action === "arrival") {
      onOpenSheet({ kind: "makeup", student });
    } else {
      recordCheckIn(action);
    }
  }

  return (
    <StudentRowLayout
      isFirst={isFirst}
      isLast={isLast}
      leading={<Avatar name={student.name} />}
      name={student.name}
      buttons={<CheckInButtons studentName={student.name} onPress={handlePress} />}
      onPressName={() => navigation.navigate("StudentAttendance", { studentId: student.id })}
    >
      <Text variant="caption" color="textSecondary">
        {formatAge(student.age)}
      </Text>
    </StudentRowLayout>
  );
}

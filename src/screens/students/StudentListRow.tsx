import { useNavigation } from "@react-navigation/native";

import { Avatar } from "@/components/ui/Avatar";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import type { StudentRow } from "@/services/generated/api.schemas";
import { formatCount, joinDetails } from "@/utils/text";

export function StudentListRow({ student }: { student: StudentRow }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar name={student.name} />}
      title={student.name}
      description={joinDetails(`Age ${student.age}`, formatClasses(student.class_names))}
      badge={renderBadge(student)}
      onPress={() => navigation.navigate("Student", { studentId: student.id })}
    />
  );
}

function formatClasses(classNames: string[]): string {
  if (classNames.length > 1) {
    return formatCount(classNames.length, "class", "classes");
  }
  return classNames[0] ?? "No class";
}

function renderBadge(student: StudentRow) {
  if (student.is_consent_missing) {
    return <Pill label="Consent missing" tone="error" />;
  }
  if (student.absence_streak) {
    return <Pill label={formatCount(student.absence_streak, "absence")} tone="warning" />;
  }
  if (student.has_low_score) {
    return <Pill label="Low score" tone="warning" />;
  }
  if (student.is_invited) {
    return <Pill label="Invited" tone="info" />;
  }
  return null;
}

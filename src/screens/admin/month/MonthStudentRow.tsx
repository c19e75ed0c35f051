import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";

import { Avatar } from "@/components/ui/Avatar";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import type { ListMonthStudentsGroup, MonthStudent } from "@/services/generated/api.schemas";
import { formatShortDate } from "@/utils/dates";
import { formatClassNames, formatPercent } from "@/utils/text";

interface MonthStudentRowProps {
  student: MonthStudent;
  month: string;
  group: ListMonthStudentsGroup;
}

export function MonthStudentRow({ student, month, group }: MonthStudentRowProps) {
  const navigation = useNavigation();
  const avatar = <Avatar name={student.name} size={40} />;
  if (group === "attendance") {
    const {
      attended_count: attendedCount,
      expected_count: expectedCount,
      rate,
    } = student.attendance;
    return (
      <ListRow
        leading={avatar}
        title={student.name}
        description={t`${attendedCount} of ${expectedCount} attended`}
        badge={<Pill label={formatPercent(rate)} tone={rate === 100 ? "success" : "warning"} />}
        onPress={() => navigation.navigate("StudentAttendance", { studentId: student.id, month })}
      />
    );
  }
  return (
    <ListRow
      leading={avatar}
      title={student.name}
      description={formatClassNames(student.class_names)}
      badge={renderBadge(student, group)}
      onPress={() => navigation.navigate("Student", { studentId: student.id })}
    />
  );
}

function renderBadge(student: MonthStudent, group: ListMonthStudentsGroup) {
  if (group === "families") {
    return student.is_connected ? (
      <Pill label={t`Connected`} tone="success" />
    ) : (
      <Pill label={t`Not connected`} tone="warning" />
    );
  }
  if (group === "left" && student.left_on !== null) {
    return <Pill label={t`Left ${{ date: formatShortDate(student.left_on) }}`} tone="neutral" />;
  }
  if (student.joined_on !== null) {
    return <Pill label={t`Joined ${{ date: formatShortDate(student.joined_on) }}`} tone="info" />;
  }
  return null;
}

import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";

import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import type { Student, StudentEnrollment } from "@/services/generated/api.schemas";
import { formatDay } from "@/utils/dates";
import { formatSchedule, formatSlotDates } from "@/utils/schedules";
import { joinDetails } from "@/utils/text";

interface ChangeTimetableSheetProps {
  student: Student;
  enrollments: StudentEnrollment[];
  onAddClass: () => void;
  onClose: () => void;
}

export function ChangeTimetableSheet({
  student,
  enrollments,
  onAddClass,
  onClose,
}: ChangeTimetableSheetProps) {
  const navigation = useNavigation();

  function openScreen(name: "EnrollmentForm" | "LeaveClass", enrollment: StudentEnrollment) {
    onClose();
    navigation.navigate(name, { student, enrollment });
  }

  return (
    <Sheet overline={student.name} title={t`Change timetable`} onClose={onClose}>
      {enrollments.map((enrollment) => (
        <ListCard key={enrollment.id}>
          <ListRow
            leading={<IconTile icon="calendar-edit-outline" />}
            title={t`Change ${{ className: enrollment.class_name }}`}
            description={describeFirstSlot(enrollment)}
            onPress={() => openScreen("EnrollmentForm", enrollment)}
          />
          <ListRow
            leading={<IconTile icon="exit-to-app" tone="neutral" />}
            title={t`Leave ${{ className: enrollment.class_name }}`}
            description={
              enrollment.leaves_on
                ? t`Last day: ${{ day: formatDay(enrollment.leaves_on) }}`
                : t`Now, or after a last day`
            }
            onPress={() => openScreen("LeaveClass", enrollment)}
          />
        </ListCard>
      ))}
      <Button
        label={t`Enrol in another class`}
        icon="plus"
        variant="secondary"
        onPress={onAddClass}
      />
    </Sheet>
  );
}

function describeFirstSlot({ slots: [slot], course_title }: StudentEnrollment): string {
  return slot ? joinDetails(formatSchedule(slot), formatSlotDates(slot)) : course_title;
}

import { useIsOffline } from "@/state/connectionStore";
import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";

import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import type { Student, StudentEnrollment, WeeklySlot } from "@/services/generated/api.schemas";
import { formatSchedule, formatSlotDates } from "@/utils/schedules";
import { joinDetails, joinLines } from "@/utils/text";

interface SlotItem {
  key: string;
  enrollment: StudentEnrollment;
  /** Undefined if the enrollment has no lesson left. */
  slot?: WeeklySlot;
}

/** Returns the slots that apply now in the order of the week, and then the future ones. */
export function listSlotItems(enrollments: StudentEnrollment[]): SlotItem[] {
  const items = enrollments.flatMap((enrollment): SlotItem[] => {
    if (enrollment.slots.length === 0) {
      return [{ key: enrollment.id, enrollment }];
    }
    return enrollment.slots.map((slot, index) => ({
      key: `${enrollment.id}.${index}`,
      enrollment,
      slot,
    }));
  });
  return items.sort((first, second) => getSortKey(first).localeCompare(getSortKey(second)));
}

interface SlotRowProps {
  item: SlotItem;
  student: Student;
  isEditable: boolean;
}

export function SlotRow({ item: { enrollment, slot }, student, isEditable }: SlotRowProps) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const openForm = () => navigation.navigate("EnrollmentForm", { student, enrollment });
  const { class_name: className, course_title: courseTitle } = enrollment;
  const description = joinLines(
    joinDetails(className, enrollment.teacher_name),
    joinDetails(courseTitle !== className && courseTitle, slot && formatSlotDates(slot)),
  );
  return (
    <ListRow
      leading={
        slot ? (
          <IconTile icon="calendar-week-outline" />
        ) : (
          <IconTile icon="calendar-remove-outline" tone="neutral" />
        )
      }
      title={slot ? formatSchedule(slot) : t`No lessons left`}
      description={description}
      // `requiresConnection` would dim the saved timetable, which must stay readable offline.
      onPress={isEditable && !isOffline ? openForm : undefined}
    />
  );
}

function getSortKey({ slot }: SlotItem): string {
  return slot ? `${slot.starts_on ?? "0"} ${slot.weekdays[0]} ${slot.start_time}` : "";
}

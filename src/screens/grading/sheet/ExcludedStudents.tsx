import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import { SectionHeading } from "@/components/ui/SectionHeading";
import type { SheetDraft } from "@/queries/gradingDraft";
import type { GradingStudent } from "@/services/generated/api.schemas";
import { saveDraft } from "@/state/gradingStore";
import { setStudentsIncluded } from "@/utils/grading/draft";

const ATTENDANCE_DESCRIPTIONS = {
  present: "Attended",
  late: "Attended",
  absent: "Absent",
  excused: "Excused",
  unknown: "Not checked in",
};

export function ExcludedStudents({ sheetDraft }: { sheetDraft: SheetDraft }) {
  const { sheet, draft, rows } = sheetDraft;
  const students = rows.filter((row) => !row.isIncluded).map((row) => row.student);
  const consentedStudents = students.filter((student) => student.is_recording_allowed);
  if (students.length === 0) {
    return null;
  }

  function includeStudents(addedStudents: GradingStudent[]) {
    saveDraft(sheet, setStudentsIncluded(draft, addedStudents, true));
  }

  const addAllButton = (
    <Button
      label="Add all"
      variant="text"
      isCompact
      onPress={() => includeStudents(consentedStudents)}
    />
  );
  return (
    <>
      <SectionHeading title="Not included" action={consentedStudents.length > 1 && addAllButton} />
      <ListCard>
        {students.map((student) => (
          <ListRow
            key={student.id}
            aria-label={`Add ${student.name}`}
            leading={<Avatar name={student.name} />}
            title={student.name}
            description={ATTENDANCE_DESCRIPTIONS[student.attendance_status ?? "unknown"]}
            badge={!student.is_recording_allowed && <Pill label="Consent missing" tone="error" />}
            trailing={<Icon name="plus-circle-outline" color="accent" size={24} />}
            onPress={() => includeStudents([student])}
          />
        ))}
      </ListCard>
    </>
  );
}

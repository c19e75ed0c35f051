import { useState } from "react";

import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import { SectionHeading } from "@/components/ui/SectionHeading";
import type { SheetDraft } from "@/queries/gradingDraft";
import type { GradingStudent } from "@/services/generated/api.schemas";
import { saveDraft } from "@/state/gradingStore";
import { setStudentsIncluded } from "@/utils/grading/draft";
import { formatCount } from "@/utils/text";

const ATTENDANCE_DESCRIPTIONS = {
  present: "Attended",
  late: "Attended",
  absent: "Absent",
  excused: "Excused",
  unknown: "Not checked in",
};

export function ExcludedStudents({ sheetDraft }: { sheetDraft: SheetDraft }) {
  const { sheet, draft, rows } = sheetDraft;
  const [areOthersListed, setAreOthersListed] = useState(false);
  const excludedStudents = rows.filter((row) => !row.isIncluded).map((row) => row.student);
  const rosterStudents = excludedStudents.filter((student) => student.is_on_roster);
  const otherStudents = excludedStudents.filter((student) => !student.is_on_roster);
  const students = areOthersListed ? [...rosterStudents, ...otherStudents] : rosterStudents;
  const consentedStudents = rosterStudents.filter((student) => student.is_recording_allowed);
  if (excludedStudents.length === 0) {
    return null;
  }

  function includeStudents(addedStudents: GradingStudent[]) {
    saveDraft(sheet, setStudentsIncluded(draft, sheet, addedStudents, true));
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
            description={describeAttendance(student)}
            badge={!student.is_recording_allowed && <Pill label="Consent missing" tone="error" />}
            trailing={<Icon name="plus-circle-outline" color="accent" size={24} />}
            onPress={() => includeStudents([student])}
          />
        ))}
        {otherStudents.length > 0 && !areOthersListed && (
          <ListRow
            leading={<IconTile icon="calendar-blank-outline" tone="neutral" />}
            title={`${formatCount(otherStudents.length, "student")} on other days`}
            trailing={<Icon name="chevron-down" color="textSecondary" size={22} />}
            onPress={() => setAreOthersListed(true)}
          />
        )}
      </ListCard>
    </>
  );
}

function describeAttendance(student: GradingStudent): string {
  if (!student.is_on_roster) {
    return "Not expected on this day";
  }
  return ATTENDANCE_DESCRIPTIONS[student.attendance_status ?? "unknown"];
}

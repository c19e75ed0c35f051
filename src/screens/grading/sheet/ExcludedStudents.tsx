import { msg, plural, t } from "@lingui/core/macro";
import { useState } from "react";

import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { type DraftRow, setRowsIncluded, type SheetDraft } from "@/drafts/draft";
import { saveDraft } from "@/drafts/store";

const ATTENDANCE_DESCRIPTIONS = {
  present: msg`Attended`,
  late: msg`Attended`,
  absent: msg`Absent`,
  excused: msg`Excused`,
  unknown: msg`Not checked in`,
};

export function ExcludedStudents({ sheetDraft }: { sheetDraft: SheetDraft }) {
  const [areOthersListed, setAreOthersListed] = useState(false);
  const excludedRows = sheetDraft.rows.filter((row) => !row.isIncluded);
  const rosterRows = excludedRows.filter(({ student }) => student.is_on_roster);
  const otherRows = excludedRows.filter(({ student }) => !student.is_on_roster);
  const listedRows = areOthersListed ? [...rosterRows, ...otherRows] : rosterRows;
  const consentedRows = rosterRows.filter(({ student }) => student.is_recording_allowed);
  if (excludedRows.length === 0) {
    return null;
  }

  function includeRows(rows: DraftRow[]) {
    saveDraft(sheetDraft, setRowsIncluded(sheetDraft.draft, rows, true));
  }

  const addAllButton = (
    <Button
      label={t`Add all`}
      variant="text"
      isCompact
      onPress={() => includeRows(consentedRows)}
    />
  );
  return (
    <>
      <SectionHeading title={t`Not included`} action={consentedRows.length > 1 && addAllButton} />
      <ListCard>
        {listedRows.map((row) => (
          <ListRow
            key={row.id}
            aria-label={t`Add ${{ studentName: row.student.name }}`}
            leading={<Avatar name={row.student.name} />}
            title={row.student.name}
            description={describeExclusion(row)}
            badge={
              !row.student.is_recording_allowed && <Pill label={t`Consent missing`} tone="error" />
            }
            trailing={<Icon name="plus-circle-outline" color="accent" size={24} />}
            onPress={() => includeRows([row])}
          />
        ))}
        {otherRows.length > 0 && !areOthersListed && (
          <ListRow
            leading={<IconTile icon="calendar-blank-outline" tone="neutral" />}
            title={plural(
              { studentCount: otherRows.length },
              { one: "# student on other days", other: "# students on other days" },
            )}
            trailing={<Icon name="chevron-down" color="textSecondary" size={22} />}
            onPress={() => setAreOthersListed(true)}
          />
        )}
      </ListCard>
    </>
  );
}

function describeExclusion({ student, hasChanges }: DraftRow): string {
  if (hasChanges) {
    return student.entry ? t`Results are deleted when you publish` : t`Left out`;
  }
  if (student.is_left_out) {
    return t`Left out`;
  }
  if (!student.is_on_roster) {
    return t`Not expected on this day`;
  }
  return t(ATTENDANCE_DESCRIPTIONS[student.attendance_status ?? "unknown"]);
}

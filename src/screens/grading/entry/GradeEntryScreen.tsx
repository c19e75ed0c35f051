import { describeSheet } from "../gradingText";
import { useState } from "react";

import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import type { DraftRow } from "@/drafts/draft";
import { changeMainUnit } from "@/drafts/unitValues";
import { useToday } from "@/hooks/academyTime";
import { useScreenExit } from "@/hooks/screenExit";
import type { StackScreenProps } from "@/navigation/types";
import { useSheetDraft } from "@/queries/sheetDraft";
import type { GradingSheet } from "@/services/generated/api.schemas";

import { DiscardDraftButton } from "../DiscardDraftButton";
import { PublishFooter } from "../PublishFooter";
import { SheetLoader } from "../SheetLoader";
import { MissingStudentScreen } from "./MissingStudentScreen";
import { StudentDraftForm } from "./StudentDraftForm";

/** Edits one student's part of the sheet's draft, and publishes only that part. */
export function GradeEntryScreen({ route: { params } }: StackScreenProps<"GradeEntry">) {
  return (
    <SheetLoader sheetKey={params}>
      {(sheet) => (
        <GradeEntryForm sheet={sheet} studentId={params.studentId} unitId={params.unitId} />
      )}
    </SheetLoader>
  );
}

interface GradeEntryFormProps {
  sheet: GradingSheet;
  studentId: string;
  /** The unit to show first, as for a retest. */
  unitId: string | undefined;
}

function GradeEntryForm({ sheet, studentId, unitId }: GradeEntryFormProps) {
  const { closeScreen } = useScreenExit();
  const today = useToday();
  const sheetDraft = useSheetDraft(sheet, studentId);
  const edit = sheetDraft.draft.students[studentId];
  const [initialEdit] = useState(edit);
  const [fieldErrors, setFieldErrors] = useState<Record<string, string>>();
  const [row] = sheetDraft.rows;
  if (row === undefined) {
    return <MissingStudentScreen className={sheet.class_name} />;
  }
  return (
    <Screen
      title={row.student.name}
      overline={describeSheet(sheet, today)}
      footer={
        <PublishFooter
          sheetDraft={sheetDraft}
          onInvalidStudent={(_, errors) => setFieldErrors(errors)}
          onPublish={closeScreen}
        />
      }
    >
      <ScrollBody>
        <StudentDraftForm
          sheetDraft={sheetDraft}
          row={unitId !== undefined && edit === initialEdit ? showUnitFirst(row, unitId) : row}
          fieldErrors={fieldErrors}
        />
        {edit && <DiscardDraftButton sheetDraft={sheetDraft} onDiscard={closeScreen} />}
      </ScrollBody>
    </Screen>
  );
}

function showUnitFirst(row: DraftRow, unitId: string): DraftRow {
  const units = changeMainUnit(row.values.units, unitId, row.results.units[0]);
  return { ...row, values: { ...row.values, units, isUnitShared: false } };
}

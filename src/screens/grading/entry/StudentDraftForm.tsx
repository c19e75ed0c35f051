import { useEffect, useState } from "react";

import { ErrorBanner } from "@/components/states/ErrorBanner";
import { type DraftRow, setOwnValues, type SheetDraft } from "@/drafts/draft";
import { entrySchema, findDraftErrors } from "@/drafts/schemas";
import { saveDraft } from "@/drafts/store";
import { addSharedProblems } from "@/drafts/unitValues";
import { useAutosavedForm } from "@/hooks/autosavedForm";
import { showFieldErrors } from "@/hooks/forms";

import { EntryFields } from "./EntryFields";

interface StudentDraftFormProps {
  sheetDraft: SheetDraft;
  row: DraftRow;
  /** The error messages of a failed publish, by field path. */
  fieldErrors: Record<string, string> | undefined;
}

export function StudentDraftForm({ sheetDraft, row, fieldErrors }: StudentDraftFormProps) {
  const { student } = row;
  const shared = sheetDraft.shared.values;
  const values = {
    ...row.values,
    units: row.values.units.map((unit) => addSharedProblems(unit, shared)),
  };
  const [initialErrors] = useState(() => findDraftErrors(values));
  const errors = fieldErrors ?? initialErrors;
  const form = useAutosavedForm({
    schema: entrySchema,
    values,
    version: `${student.revision}:${row.edit.baseVersion}`,
    onChange: (newValues) => saveDraft(sheetDraft, setOwnValues(sheetDraft, row, newValues)),
  });
  const { getValues, setError } = form;
  useEffect(() => {
    showFieldErrors({ getValues, setError }, errors);
  }, [getValues, setError, errors]);

  return (
    <>
      {errors.student_id !== undefined && student.is_recording_allowed && (
        <ErrorBanner message={errors.student_id} />
      )}
      <EntryFields form={form} sheet={sheetDraft.sheet} student={student} shared={shared} />
    </>
  );
}

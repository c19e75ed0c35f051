import { useEffect, useState } from "react";

import { ErrorBanner } from "@/components/states/ErrorBanner";
import { useAutosavedForm } from "@/hooks/autosavedForm";
import { showFieldErrors } from "@/hooks/forms";
import type { GradingSheet } from "@/services/generated/api.schemas";
import type { DraftRow } from "@/utils/grading/draft";
import type { EntryEdit } from "@/utils/grading/entryInput";
import { entrySchema, findDraftErrors } from "@/utils/grading/schemas";

import { EntryFields } from "./EntryFields";

interface StudentDraftFormProps {
  sheet: GradingSheet;
  row: DraftRow;
  /** The error messages of the failed publish that opened this form, by field path. */
  fieldErrors: Record<string, string> | undefined;
  onChange: (edit: EntryEdit) => void;
}

export function StudentDraftForm({ sheet, row, fieldErrors, onChange }: StudentDraftFormProps) {
  const { student } = row;
  // A refetch does not replace the form's values, so the base revision is also read only once.
  const [baseRevision] = useState(row.baseRevision);
  const [initialErrors] = useState(fieldErrors ?? findDraftErrors(row.values));
  const form = useAutosavedForm({
    schema: entrySchema,
    defaultValues: row.values,
    onChange: (values) => onChange({ student, baseRevision, values }),
  });
  const { getValues, setError } = form;
  useEffect(() => {
    showFieldErrors({ getValues, setError }, initialErrors);
  }, [getValues, setError, initialErrors]);

  const studentError = initialErrors.student_id;
  return (
    <>
      {studentError !== undefined && student.is_recording_allowed && (
        <ErrorBanner message={studentError} />
      )}
      <EntryFields form={form} sheet={sheet} student={student} />
    </>
  );
}

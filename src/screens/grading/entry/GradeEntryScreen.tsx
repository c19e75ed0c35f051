import { useState } from "react";

import { FormScreen } from "@/components/forms/FormScreen";
import { useToday } from "@/hooks/academyTime";
import { useClientId } from "@/hooks/clientId";
import { useApiForm } from "@/hooks/forms";
import { useScreenExit } from "@/hooks/screenExit";
import type { StackScreenProps } from "@/navigation/types";
import { publishEntry } from "@/queries/grading";
import type { GradingSheet, GradingStudent } from "@/services/generated/api.schemas";
import { showSnackbar } from "@/state/snackbarStore";
import { formatRelativeDay } from "@/utils/dates";
import { hasUnpublishedChanges, isEditOutdated } from "@/utils/grading/entryInput";
import { buildEntryValues, moveUnitToFront } from "@/utils/grading/entryValues";
import { getOwnUnitId } from "@/utils/grading/ownCourse";
import { entrySchema } from "@/utils/grading/schemas";
import { joinDetails } from "@/utils/text";

import { SheetLoader } from "../SheetLoader";
import { ConflictCard } from "./ConflictCard";
import { EntryFields } from "./EntryFields";
import { MissingStudentScreen } from "./MissingStudentScreen";

/** Edits and publishes one student's entry, apart from the sheet's draft. */
export function GradeEntryScreen({ route: { params } }: StackScreenProps<"GradeEntry">) {
  function renderForm(sheet: GradingSheet) {
    const student = sheet.students.find(({ id }) => id === params.studentId);
    if (student === undefined) {
      return <MissingStudentScreen className={sheet.class_name} />;
    }
    return <GradeEntryForm sheet={sheet} student={student} unitId={params.unitId} />;
  }

  return <SheetLoader sheetKey={params}>{renderForm}</SheetLoader>;
}

interface GradeEntryFormProps {
  sheet: GradingSheet;
  student: GradingStudent;
  /** The unit to show first, as for a retest. */
  unitId: string | undefined;
}

function GradeEntryForm({ sheet, student, unitId }: GradeEntryFormProps) {
  const { closeScreen } = useScreenExit();
  const today = useToday();
  const publishId = useClientId();
  const revision = student.entry?.revision ?? null;
  const [baseRevision, setBaseRevision] = useState(revision);
  const publishedValues = buildFormValues({ sheet, student, unitId });
  const form = useApiForm({
    schema: entrySchema,
    defaultValues: publishedValues,
    onSubmit: async (): Promise<void> => {
      const values = form.getValues();
      if (hasUnpublishedChanges(values, student)) {
        await publishEntry(sheet, publishId, { student, baseRevision, values });
        showSnackbar(`Published for ${student.name}`);
      }
      closeScreen();
    },
  });

  function discardEdit() {
    form.reset(publishedValues);
    setBaseRevision(revision);
  }

  function rebaseEdit() {
    form.clearErrors("root");
    setBaseRevision(revision);
  }

  return (
    <FormScreen
      title={student.name}
      overline={joinDetails(sheet.class_name, formatRelativeDay(sheet.date, today))}
      form={form}
      submitLabel="Publish"
    >
      {isEditOutdated({ student, baseRevision }, publishId) && (
        <ConflictCard
          entry={student.entry}
          units={sheet.units}
          onKeepDraft={rebaseEdit}
          onDiscardDraft={discardEdit}
        />
      )}
      <EntryFields form={form} sheet={sheet} student={student} />
    </FormScreen>
  );
}

function buildFormValues({ sheet, student, unitId }: GradeEntryFormProps) {
  const suggestedUnitId = getOwnUnitId(sheet, student, sheet.suggested_unit_id);
  const values = buildEntryValues(student, unitId ?? suggestedUnitId);
  return unitId ? { ...values, units: moveUnitToFront(values.units, unitId) } : values;
}

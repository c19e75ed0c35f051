import { useEffect } from "react";

import { ChoiceField } from "@/components/forms/ChoiceField";
import { SelectField } from "@/components/forms/SelectField";
import { TextField } from "@/components/forms/TextField";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { changeSharedUnit, setSharedValues } from "@/drafts/draft";
import { useSheetDraft } from "@/drafts/queries";
import { sharedSchema } from "@/drafts/schemas";
import { saveDraft } from "@/drafts/store";
import { useAutosavedForm } from "@/hooks/autosavedForm";
import { useScreenExit } from "@/hooks/screenExit";
import type { StackScreenProps } from "@/navigation/types";
import type { GradingSheet } from "@/services/generated/api.schemas";
import { areValuesEqual } from "@/utils/merge";
import { findUnitLabel } from "@/utils/units";

import { AttitudeField } from "./fields/AttitudeField";
import { GradeTextField } from "./fields/GradeTextField";
import { SharedProblemFields } from "./fields/SharedProblemFields";
import { hasSeveralCourses, listClassUnitOptions } from "./gradingText";
import { SheetLoader } from "./SheetLoader";
import { askToMoveResults } from "./unitChangeDialog";

const OTHER_COURSES_HINT = "Students on other courses stay on their own unit.";
const OWN_UNIT_OPTION = {
  value: null,
  label: "Own unit",
  description: "Each student’s unit in progress, or else their next",
};
const STATUS_OPTIONS = [
  { value: null, label: "No change" },
  { value: "in_progress", label: "In progress" },
  { value: "completed", label: "Completed" },
];

export function SharedValuesScreen({ route }: StackScreenProps<"GradingSharedValues">) {
  return (
    <SheetLoader sheetKey={route.params}>
      {(sheet) => <SharedValuesForm sheet={sheet} />}
    </SheetLoader>
  );
}

function SharedValuesForm({ sheet }: { sheet: GradingSheet }) {
  const { closeScreen } = useScreenExit();
  const sheetDraft = useSheetDraft(sheet);
  const { values } = sheetDraft.shared;
  const { control, handleSubmit, trigger } = useAutosavedForm({
    schema: sharedSchema,
    values,
    version: `${sheet.shared_version}:${values.unit_id}`,
    onChange: (newValues) => saveDraft(sheetDraft, setSharedValues(sheetDraft, newValues)),
  });
  useEffect(() => void trigger(undefined, { shouldFocus: true }), [trigger]);
  const submitForm = handleSubmit(closeScreen);

  function selectUnit(unitId: string | null) {
    const movedDraft = changeSharedUnit(sheetDraft, unitId, true);
    const keptDraft = changeSharedUnit(sheetDraft, unitId, false);
    if (areValuesEqual(movedDraft.students, keptDraft.students)) {
      saveDraft(sheetDraft, movedDraft);
    } else {
      askToMoveResults(findUnitLabel(sheet.units, unitId), (movesResults) =>
        saveDraft(sheetDraft, movesResults ? movedDraft : keptDraft),
      );
    }
  }

  return (
    <Screen
      title="For everyone"
      overline={sheet.class_name}
      footer={<Button label="Done" onPress={() => void submitForm()} />}
    >
      <ScrollBody>
        <Card>
          {sheet.units.length > 0 && (
            <SelectField
              control={control}
              name="unit_id"
              label="Unit"
              hint={hasSeveralCourses(sheet.units) ? OTHER_COURSES_HINT : undefined}
              options={[OWN_UNIT_OPTION, ...listClassUnitOptions(sheetDraft)]}
              onChange={selectUnit}
            />
          )}
          {sheet.units.length > 0 && (
            <ChoiceField
              control={control}
              name="status"
              label="Unit status"
              hint="A student who is further along keeps their own."
              options={STATUS_OPTIONS}
            />
          )}
          <TextField
            control={control}
            name="minutes"
            label="Minutes"
            placeholder="0–600"
            inputMode="numeric"
          />
        </Card>
        <Card>
          <GradeTextField
            control={control}
            name="comment"
            label="Comment"
            placeholder="What did the class do today?"
            phrases={sheet.recent_phrases.comment}
          />
          <AttitudeField control={control} name="attitude" label="Attitude" />
          <GradeTextField
            control={control}
            name="homework"
            label="Homework"
            placeholder="What is due before the next class?"
            isCompact
          />
        </Card>
        <SharedProblemFields control={control} sheetDraft={sheetDraft} />
      </ScrollBody>
    </Screen>
  );
}

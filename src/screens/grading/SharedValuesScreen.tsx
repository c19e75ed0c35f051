import { t } from "@lingui/core/macro";
import { useEffect } from "react";

import { ChoiceField } from "@/components/forms/ChoiceField";
import { SelectField } from "@/components/forms/SelectField";
import { TextField } from "@/components/forms/TextField";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { changeSharedUnit, setSharedValues } from "@/drafts/draft";
import { sharedSchema } from "@/drafts/schemas";
import { saveDraft } from "@/drafts/store";
import { useAutosavedForm } from "@/hooks/autosavedForm";
import { useScreenExit } from "@/hooks/screenExit";
import type { StackScreenProps } from "@/navigation/types";
import { useSheetDraft } from "@/queries/sheetDraft";
import type { GradingSheet } from "@/services/generated/api.schemas";
import { areValuesEqual } from "@/utils/merge";
import { findUnitLabel, getUnitStatusLabel } from "@/utils/units";

import { AttitudeField } from "./fields/AttitudeField";
import { GradeTextField } from "./fields/GradeTextField";
import { SharedProblemFields } from "./fields/SharedProblemFields";
import { hasSeveralCourses, listClassUnitOptions } from "./gradingText";
import { SheetLoader } from "./SheetLoader";
import { confirmUnitChange } from "./unitChangeDialog";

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
  const ownUnitOption = {
    value: null,
    label: t`Own unit`,
    description: t`Each student’s current or next unit`,
  };
  const statusOptions = [
    { value: null, label: t({ message: "No change", context: "keep the status of a unit" }) },
    { value: "in_progress", label: getUnitStatusLabel("in_progress") },
    { value: "completed", label: getUnitStatusLabel("completed") },
  ];

  function selectUnit(unitId: string | null) {
    const movedDraft = changeSharedUnit(sheetDraft, unitId, true);
    const keptDraft = changeSharedUnit(sheetDraft, unitId, false);
    if (areValuesEqual(movedDraft.students, keptDraft.students)) {
      saveDraft(sheetDraft, movedDraft);
    } else {
      confirmUnitChange(findUnitLabel(sheet.units, unitId), (movesResults) =>
        saveDraft(sheetDraft, movesResults ? movedDraft : keptDraft),
      );
    }
  }

  return (
    <Screen
      title={t`For everyone`}
      overline={sheet.class_name}
      footer={<Button label={t`Done`} onPress={() => void submitForm()} />}
    >
      <ScrollBody>
        <Card>
          {sheet.units.length > 0 && (
            <SelectField
              control={control}
              name="unit_id"
              label={t`Unit`}
              hint={
                hasSeveralCourses(sheet.units)
                  ? t`Students on other courses stay on their own unit.`
                  : undefined
              }
              options={[ownUnitOption, ...listClassUnitOptions(sheetDraft)]}
              onChange={selectUnit}
            />
          )}
          {sheet.units.length > 0 && (
            <ChoiceField
              control={control}
              name="status"
              label={t`Unit status`}
              hint={t`A student who is further along keeps their own.`}
              options={statusOptions}
            />
          )}
          <TextField
            control={control}
            name="minutes"
            label={t({ message: "Minutes", context: "study time" })}
            placeholder={t`0–600`}
            inputMode="numeric"
          />
        </Card>
        <Card>
          <GradeTextField
            control={control}
            name="comment"
            label={t`Comment`}
            placeholder={t`What did the class do today?`}
            phrases={sheet.recent_phrases.comment}
          />
          <AttitudeField control={control} name="attitude" label={t`Attitude`} />
          <GradeTextField
            control={control}
            name="homework"
            label={t`Homework`}
            placeholder={t`What is due before the next class?`}
            isCompact
          />
        </Card>
        <SharedProblemFields control={control} sheetDraft={sheetDraft} />
      </ScrollBody>
    </Screen>
  );
}

import { useEffect } from "react";
import { useWatch } from "react-hook-form";

import { ChoiceField } from "@/components/forms/ChoiceField";
import { SelectField } from "@/components/forms/SelectField";
import { TextField } from "@/components/forms/TextField";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { useAutosavedForm } from "@/hooks/autosavedForm";
import { useScreenExit } from "@/hooks/screenExit";
import type { StackScreenProps } from "@/navigation/types";
import { useInitialSheetDraft } from "@/queries/gradingDraft";
import type { GradingSheet } from "@/services/generated/api.schemas";
import { saveDraft } from "@/state/gradingStore";
import { setSharedValues } from "@/utils/grading/draft";
import { sharedSchema } from "@/utils/grading/schemas";

import { AttitudeField } from "./fields/AttitudeField";
import { PhraseField } from "./fields/PhraseField";
import { SharedProblemFields } from "./fields/SharedProblemFields";
import { hasSeveralCourses, listUnitOptions } from "./gradingText";
import { SheetLoader } from "./SheetLoader";

const OTHER_COURSES_HINT = "Students on other courses stay on their own unit.";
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
  // Every edit is applied to the initial draft. In the latest draft, a partly typed shared value
  // can equal a student's individual value, which the next keystroke would then overwrite.
  const initialSheetDraft = useInitialSheetDraft(sheet);
  const { control, handleSubmit, trigger } = useAutosavedForm({
    schema: sharedSchema,
    defaultValues: initialSheetDraft.draft.shared,
    onChange: (values) =>
      saveDraft(sheet, setSharedValues(initialSheetDraft.draft, initialSheetDraft.sheet, values)),
  });
  const unitId = useWatch({ control, name: "unitId" });
  useEffect(() => void trigger(undefined, { shouldFocus: true }), [trigger]);
  const submitForm = handleSubmit(closeScreen);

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
              name="unitId"
              label="Unit"
              hint={hasSeveralCourses(sheet.units) ? OTHER_COURSES_HINT : undefined}
              options={listUnitOptions(sheet.units)}
            />
          )}
          {unitId !== null && (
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
          <PhraseField
            control={control}
            name="comment"
            label="Comment"
            placeholder="What did the class do today?"
            phrases={sheet.recent_phrases.comment}
          />
          <AttitudeField control={control} name="attitude" label="Attitude" />
        </Card>
        {unitId !== null && <SharedProblemFields control={control} unitId={unitId} />}
      </ScrollBody>
    </Screen>
  );
}

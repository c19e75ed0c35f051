import { t } from "@lingui/core/macro";
import { type Control, useFieldArray, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { SelectField } from "@/components/forms/SelectField";
import { TextField } from "@/components/forms/TextField";
import { Card } from "@/components/ui/Card";
import { ShiftGuard } from "@/components/ui/ShiftGuard";
import { Text } from "@/components/ui/Text";
import type { SheetDraft } from "@/drafts/draft";
import type { ParsedSharedValues, SharedValues } from "@/drafts/schemas";
import { spacing } from "@/theme";

import { listClassUnitOptions } from "../gradingText";
import { ProblemAdder } from "./ProblemAdder";
import { RemovableField } from "./RemovableField";

interface SharedProblemFieldsProps {
  control: Control<SharedValues, unknown, ParsedSharedValues>;
  sheetDraft: SheetDraft;
}

export function SharedProblemFields({ control, sheetDraft }: SharedProblemFieldsProps) {
  const { fields, append, remove } = useFieldArray({ control, name: "problems" });
  const problems = useWatch({ control, name: "problems" });
  const sharedUnitId = sheetDraft.shared.values.unit_id;
  const unitId = sharedUnitId ?? problems.at(-1)?.unit_id ?? sheetDraft.sheet.suggested_unit_id;
  if (unitId === null) {
    return null;
  }
  const unitOptions = listClassUnitOptions(sheetDraft);
  return (
    <Card>
      <Text variant="heading">{t`Problems`}</Text>
      <Text
        variant="caption"
        color="textSecondary"
      >{t`Students on a problem’s unit get a checkbox for it. Tick it when they solve it.`}</Text>
      <ShiftGuard>
        {fields.map((field, index) => (
          <RemovableField
            key={field.id}
            removeLabel={t`Remove problem ${{ problemNumber: index + 1 }}`}
            onRemove={() => remove(index)}
          >
            <TextField
              control={control}
              name={`problems.${index}.title`}
              label={t`Problem ${{ problemNumber: index + 1 }}`}
              placeholder={t`Title`}
            />
            {problems[index]?.unit_id !== sharedUnitId && (
              <SelectField
                control={control}
                name={`problems.${index}.unit_id`}
                label={t`Unit of problem ${{ problemNumber: index + 1 }}`}
                options={unitOptions}
                style={styles.unitField}
              />
            )}
          </RemovableField>
        ))}
      </ShiftGuard>
      <ProblemAdder
        unitId={unitId}
        problems={problems}
        onAdd={(title) => append({ unit_id: unitId, title }, { shouldFocus: title === "" })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  unitField: { marginTop: spacing.sm },
});

import { t } from "@lingui/core/macro";
import { useFieldArray, useWatch } from "react-hook-form";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ShiftGuard } from "@/components/ui/ShiftGuard";
import { buildBlankUnit } from "@/drafts/unitValues";
import type { UnitLabel } from "@/services/generated/api.schemas";

import { AttitudeField } from "../fields/AttitudeField";
import { GradeTextField } from "../fields/GradeTextField";
import { listOwnUnits } from "../gradingText";
import type { EntryFormProps } from "./entryForm";
import { StudyFields } from "./StudyFields";
import { UnitFields } from "./UnitFields";

/** All the fields of one student's entry. */
export function EntryFields(props: EntryFormProps) {
  const { form, sheet, student, shared } = props;
  const { control } = form;
  const { fields, append, remove, replace } = useFieldArray({ control, name: "units" });
  const usedUnitIds = useWatch({ control, name: "units" }).map((unit) => unit.unit_id);
  const nextUnit = findNextUnit(listOwnUnits(sheet, student), usedUnitIds);
  return (
    <>
      {!student.is_recording_allowed && (
        <Banner
          tone="error"
          icon="shield-alert-outline"
          message={t`Consent is missing, so these results can’t be published. Ask a guardian to agree in the app, or have an admin record a signed paper consent under Students.`}
        />
      )}
      <ShiftGuard>
        {fields.map((field, index) => (
          <UnitFields
            // The key includes the index, because the names of the unit's fields and of its nested
            // field array contain it.
            key={`${field.id}.${index}`}
            {...props}
            index={index}
            usedUnitIds={usedUnitIds}
            onRemove={() => remove(index)}
            onReplaceUnits={replace}
          />
        ))}
      </ShiftGuard>
      <StudyFields {...props} />
      <Card>
        <GradeTextField
          control={control}
          name="comment"
          label={t`Comment`}
          placeholder={t`What should the family know?`}
          phrases={sheet.recent_phrases.comment}
          sharedValue={shared.comment}
          hint={
            student.last_comment === null
              ? undefined
              : t`Last time: “${{ comment: student.last_comment }}”`
          }
        />
        <AttitudeField
          control={control}
          name="attitude"
          label={t`Attitude`}
          sharedValue={shared.attitude}
        />
        <GradeTextField
          control={control}
          name="strengths"
          label={t`Strengths`}
          placeholder={t`What went well?`}
          phrases={sheet.recent_phrases.strengths}
          isCompact
        />
        <GradeTextField
          control={control}
          name="improvements"
          label={t`To improve`}
          placeholder={t`What needs practice?`}
          phrases={sheet.recent_phrases.improvements}
          isCompact
        />
        <GradeTextField
          control={control}
          name="homework"
          label={t`Homework`}
          placeholder={t`What is due before the next class?`}
          sharedValue={shared.homework}
          isCompact
        />
      </Card>
      {nextUnit && (
        <Button
          label={fields.length === 0 ? t`Add a unit` : t`Add another unit`}
          icon="plus"
          variant="secondary"
          isCompact
          onPress={() =>
            append(buildBlankUnit(nextUnit.id), { focusName: `units.${fields.length}.unit_id` })
          }
        />
      )}
    </>
  );
}

/** Returns the first unused unit after the last used one, or else the first unused unit. */
function findNextUnit(units: UnitLabel[], usedUnitIds: string[]): UnitLabel | undefined {
  const isUnused = (unit: UnitLabel) => !usedUnitIds.includes(unit.id);
  const lastUsedIndex = units.findIndex((unit) => unit.id === usedUnitIds.at(-1));
  return units.slice(lastUsedIndex + 1).find(isUnused) ?? units.find(isUnused);
}

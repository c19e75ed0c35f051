import { useFieldArray, useWatch } from "react-hook-form";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ShiftGuard } from "@/components/ui/ShiftGuard";
import type { UnitLabel } from "@/services/generated/api.schemas";
import { buildBlankUnit } from "@/utils/grading/entryValues";
import { listOwnUnits } from "@/utils/grading/ownCourse";

import { AttitudeField } from "../fields/AttitudeField";
import { PhraseField } from "../fields/PhraseField";
import type { EntryFormProps } from "./entryForm";
import { StudyFields } from "./StudyFields";
import { UnitFields } from "./UnitFields";

const CONSENT_MESSAGE =
  "Consent is missing, so these results can’t be published. Ask a guardian to agree in the app, " +
  "or have an admin record a signed paper consent under Students.";

/** All the fields of one student's entry. */
export function EntryFields(props: EntryFormProps) {
  const { form, sheet, student } = props;
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: "units" });
  const usedUnitIds = useWatch({ control, name: "units" }).map((unit) => unit.unit_id);
  const nextUnit = findNextUnit(listOwnUnits(sheet, student), usedUnitIds);
  return (
    <>
      {!student.is_recording_allowed && (
        <Banner tone="error" icon="shield-alert-outline" message={CONSENT_MESSAGE} />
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
          />
        ))}
      </ShiftGuard>
      <StudyFields form={form} student={student} />
      <Card>
        <PhraseField
          control={control}
          name="feedback.comment"
          label="Comment"
          placeholder="What should the family know?"
          phrases={sheet.recent_phrases.comment}
        />
        <AttitudeField control={control} name="feedback.attitude" label="Attitude" />
        <PhraseField
          control={control}
          name="feedback.strengths"
          label="Strengths"
          placeholder="What went well?"
          phrases={sheet.recent_phrases.strengths}
          isCompact
        />
        <PhraseField
          control={control}
          name="feedback.improvements"
          label="To improve"
          placeholder="What needs practice?"
          phrases={sheet.recent_phrases.improvements}
          isCompact
        />
      </Card>
      {nextUnit && (
        <Button
          label={fields.length === 0 ? "Add a unit" : "Add another unit"}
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

import { t } from "@lingui/core/macro";
import { useFieldArray, useWatch } from "react-hook-form";
import { Divider } from "react-native-paper";

import { SelectField } from "@/components/forms/SelectField";
import { TextField } from "@/components/forms/TextField";
import { Card } from "@/components/ui/Card";
import { ShiftGuard } from "@/components/ui/ShiftGuard";
import type { UnitStatus, UnitValues } from "@/drafts/schemas";
import {
  addSharedProblems,
  applySharedStatus,
  buildBlankProblem,
  changeMainUnit,
  getEffectiveStatus,
  isUnitPublished,
} from "@/drafts/unitValues";
import { requestConfirmation } from "@/state/confirmationStore";
import { findUnitLabel, formatUnitLabel, getUnitStatusLabel } from "@/utils/units";

import { ProblemAdder } from "../fields/ProblemAdder";
import { RemovableField } from "../fields/RemovableField";
import { StatusPicker } from "../fields/StatusPicker";
import { getPublishedStatus } from "../gradingText";
import { confirmUnitChange } from "../unitChangeDialog";
import type { EntryFormProps } from "./entryForm";
import { ProblemFields } from "./ProblemFields";

interface UnitFieldsProps extends EntryFormProps {
  index: number;
  usedUnitIds: string[];
  onRemove: () => void;
  onReplaceUnits: (units: UnitValues[]) => void;
}

export function UnitFields({
  form,
  sheet,
  student,
  shared,
  index,
  usedUnitIds,
  onRemove,
  onReplaceUnits,
}: UnitFieldsProps) {
  const { control } = form;
  const path = `units.${index}` as const;
  const { fields, append, remove } = useFieldArray({ control, name: `${path}.problems` });
  const minutes = useWatch({ control, name: "minutes" }) ?? shared.minutes;
  // Undefined between the unit's removal and the unmount.
  const unit: UnitValues | undefined = useWatch({ control, name: path });
  if (unit === undefined) {
    return null;
  }
  const unitId = unit.unit_id;
  const unitLabel = findUnitLabel(sheet.units, unitId);
  const results = index === 0 ? applySharedStatus(unit, shared) : unit;
  const isStudied = index === 0 && minutes !== "";
  const isPublished = isUnitPublished(student, unitId);
  const options = sheet.units
    .filter(
      ({ id, course_id }) =>
        id === unitId || (course_id === student.course_id && !usedUnitIds.includes(id)),
    )
    .map((item) => ({
      value: item.id,
      label: formatUnitLabel(item),
      description: getUnitStatusLabel(getPublishedStatus(student, item.id)),
    }));

  function selectUnit(newUnitId: string | null) {
    if (newUnitId === null || newUnitId === unitId) {
      return;
    }
    if (isPublished) {
      confirmUnitChange(findUnitLabel(sheet.units, newUnitId), (movesResults) =>
        changeUnit(newUnitId, movesResults),
      );
    } else {
      changeUnit(newUnitId, true);
    }
  }

  function changeUnit(newUnitId: string, movesResults: boolean) {
    const units = form.getValues("units");
    const changedUnits = changeMainUnit(
      units.slice(index),
      newUnitId,
      movesResults ? undefined : results,
    );
    if (index === 0) {
      form.setValue("isUnitShared", newUnitId === shared.unit_id);
    }
    onReplaceUnits([
      ...units.slice(0, index),
      ...changedUnits.map((item) => addSharedProblems(item, shared)),
    ]);
  }

  function setOwnStatus(status: UnitStatus) {
    form.setValue(`${path}.is_status_class_wide`, false);
    form.setValue(`${path}.status`, status, { shouldDirty: true });
  }

  function addProblem(title: string) {
    append(buildBlankProblem(title), { shouldFocus: title === "" });
  }

  function confirmRemoval() {
    requestConfirmation({
      title: unitLabel ? t`Remove “${unitLabel}”?` : t`Remove this unit?`,
      message: t`Its status, score and problems for this day are removed when you publish.`,
      confirmLabel: t`Remove`,
      isDestructive: true,
      onConfirm: onRemove,
    });
  }

  return (
    <Card>
      <RemovableField
        removeLabel={unitLabel ? t`Remove ${unitLabel}` : t`Remove this unit`}
        onRemove={isPublished || usedUnitIds.length > 1 ? confirmRemoval : undefined}
      >
        <SelectField
          control={control}
          name={`${path}.unit_id`}
          label={t`Unit`}
          options={options}
          onChange={selectUnit}
        />
      </RemovableField>
      <StatusPicker
        value={getEffectiveStatus(results, student, isStudied)}
        onChange={setOwnStatus}
      />
      <TextField
        control={control}
        name={`${path}.score`}
        label={t`Score`}
        placeholder={t`0–100`}
        inputMode="numeric"
      />
      <Divider bold />
      <ShiftGuard>
        {fields.map((field, problemIndex) => (
          <ProblemFields
            key={field.id}
            form={form}
            unitIndex={index}
            index={problemIndex}
            onRemove={() => remove(problemIndex)}
          />
        ))}
      </ShiftGuard>
      <ProblemAdder unitId={unitId} problems={unit.problems} onAdd={addProblem} />
    </Card>
  );
}

import { useFieldArray, useWatch } from "react-hook-form";
import { Divider } from "react-native-paper";

import { SelectField } from "@/components/forms/SelectField";
import { TextField } from "@/components/forms/TextField";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { ShiftGuard } from "@/components/ui/ShiftGuard";
import { Text } from "@/components/ui/Text";
import { requestConfirmation } from "@/state/confirmationStore";
import { buildBlankProblem, isUnitPublished } from "@/utils/grading/entryValues";
import { listOwnUnits } from "@/utils/grading/ownCourse";
import type { UnitValues } from "@/utils/grading/schemas";
import { getEffectiveStatus, type UnitStatus } from "@/utils/grading/unitStatus";

import { ProblemAdder } from "../fields/ProblemAdder";
import { RemovableField } from "../fields/RemovableField";
import { StatusPicker } from "../fields/StatusPicker";
import { findUnitLabel, listUnitOptions } from "../gradingText";
import type { EntryFormProps } from "./entryForm";
import { ProblemFields } from "./ProblemFields";

interface UnitFieldsProps extends EntryFormProps {
  index: number;
  usedUnitIds: string[];
  onRemove: () => void;
}

export function UnitFields({
  form,
  sheet,
  student,
  index,
  usedUnitIds,
  onRemove,
}: UnitFieldsProps) {
  const { control } = form;
  const path = `units.${index}` as const;
  const { fields, append, remove } = useFieldArray({ control, name: `${path}.problems` });
  // Undefined between the unit's removal and the unmount.
  const unit: UnitValues | undefined = useWatch({ control, name: path });
  if (unit === undefined) {
    return null;
  }
  const unitId = unit.unit_id;
  const label = findUnitLabel(sheet.units, unitId) ?? "this unit";
  const selectableUnits = listOwnUnits(sheet, student).filter(
    ({ id }) => id === unitId || !usedUnitIds.includes(id),
  );

  function setOwnStatus(status: UnitStatus) {
    form.setValue(`${path}.is_status_class_wide`, false);
    form.setValue(`${path}.status`, status, { shouldDirty: true });
  }

  function addProblem(title: string) {
    const focusedField = title === "" ? "title" : "attempts";
    const focusName = `${path}.problems.${fields.length}.${focusedField}`;
    append(buildBlankProblem(title), { focusName });
  }

  function confirmRemoval() {
    requestConfirmation({
      title: `Remove ${label}?`,
      message: "Its status, score and problems for this day are removed when you publish.",
      confirmLabel: "Remove",
      isDestructive: true,
      onConfirm: onRemove,
    });
  }

  return (
    <Card>
      {isUnitPublished(student, unitId) ? (
        <Row isSpread>
          <Text variant="heading">{label}</Text>
          <IconButton
            icon="trash-can-outline"
            variant="trailing"
            aria-label={`Remove ${label}`}
            onPress={confirmRemoval}
          />
        </Row>
      ) : (
        <RemovableField
          removeLabel={`Remove ${label}`}
          onRemove={usedUnitIds.length > 1 ? confirmRemoval : undefined}
        >
          <SelectField
            control={control}
            name={`${path}.unit_id`}
            label="Unit"
            options={listUnitOptions(selectableUnits)}
          />
        </RemovableField>
      )}
      <StatusPicker value={getEffectiveStatus(unit, student)} onChange={setOwnStatus} />
      <TextField
        control={control}
        name={`${path}.score`}
        label="Score"
        placeholder="0–100"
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

import { t } from "@lingui/core/macro";
import { useWatch } from "react-hook-form";

import { SelectField } from "@/components/forms/SelectField";
import { TextField } from "@/components/forms/TextField";
import type { UnitLabel } from "@/services/generated/api.schemas";
import { formatUnitLabel } from "@/utils/units";

import { getUnitTitle, type ProjectApiForm } from "./projectSchema";

export type UnitChoice = UnitLabel & { course_title?: string };

export function DescriptionFields({ form, units }: { form: ProjectApiForm; units: UnitChoice[] }) {
  const { control } = form;
  const unitId = useWatch({ control, name: "unit_id" });
  return (
    <>
      <TextField
        control={control}
        name="title"
        label={t`Title`}
        placeholder={getUnitTitle(units, unitId)}
        hint={t`Leave it empty to use the unit’s name.`}
      />
      <SelectField
        control={control}
        name="unit_id"
        label={t`Unit`}
        options={units.map((unit) => ({
          value: unit.id,
          label: formatUnitLabel(unit),
          description: unit.course_title,
        }))}
      />
      <TextField
        control={control}
        name="note"
        label={t`Note (optional)`}
        placeholder={t`What could the family ask about?`}
        multiline
      />
    </>
  );
}

import { type Control, useFieldArray, useWatch } from "react-hook-form";

import { TextField } from "@/components/forms/TextField";
import { Card } from "@/components/ui/Card";
import { ShiftGuard } from "@/components/ui/ShiftGuard";
import { Text } from "@/components/ui/Text";
import type { ParsedSharedValues, SharedValues } from "@/utils/grading/schemas";

import { ProblemAdder } from "./ProblemAdder";
import { RemovableField } from "./RemovableField";

interface SharedProblemFieldsProps {
  control: Control<SharedValues, unknown, ParsedSharedValues>;
  unitId: string;
}

export function SharedProblemFields({ control, unitId }: SharedProblemFieldsProps) {
  const { fields, append, remove } = useFieldArray({ control, name: "problems" });
  const problems = useWatch({ control, name: "problems" });
  return (
    <Card>
      <Text variant="heading">Problems</Text>
      <Text variant="caption" color="textSecondary">
        Enter attempts and correct answers on each student’s page.
      </Text>
      <ShiftGuard>
        {fields.map((field, index) => (
          <RemovableField
            key={field.id}
            removeLabel={`Remove problem ${index + 1}`}
            onRemove={() => remove(index)}
          >
            <TextField
              control={control}
              name={`problems.${index}.title`}
              label={`Problem ${index + 1}`}
              placeholder="Title"
            />
          </RemovableField>
        ))}
      </ShiftGuard>
      <ProblemAdder
        unitId={unitId}
        problems={problems}
        onAdd={(title) => append({ title }, { shouldFocus: title === "" })}
      />
    </Card>
  );
}

import { Controller, useFormState } from "react-hook-form";
import { StyleSheet } from "react-native";

import { Field } from "@/components/forms/Field";
import { Input } from "@/components/forms/Input";
import { TextField } from "@/components/forms/TextField";
import { Row } from "@/components/ui/Row";

import { RemovableField } from "../fields/RemovableField";
import type { EntryForm } from "./entryForm";

const COUNT_FIELDS = [
  { name: "attempts", label: "Attempts", returnKeyType: "next" },
  { name: "correct", label: "Correct", returnKeyType: "done" },
] as const;

interface ProblemFieldsProps {
  form: EntryForm;
  unitIndex: number;
  index: number;
  onRemove: () => void;
}

export function ProblemFields({ form, unitIndex, index, onRemove }: ProblemFieldsProps) {
  const { control } = form;
  const path = `units.${unitIndex}.problems.${index}` as const;
  const formState = useFormState({ control });
  const errors = formState.errors.units?.[unitIndex]?.problems?.[index];
  const countError = errors?.attempts ?? errors?.correct;

  // Each count's error depends on the other, but a missing one is not reported while typing.
  function revalidateCounts() {
    if (countError || form.getValues(`${path}.correct`) !== "") {
      void form.trigger([`${path}.attempts`, `${path}.correct`]);
    }
  }

  return (
    <>
      <RemovableField removeLabel={`Remove problem ${index + 1}`} onRemove={onRemove}>
        <TextField
          control={control}
          name={`${path}.title`}
          label={`Problem ${index + 1}`}
          placeholder="Title"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus(`${path}.attempts`)}
        />
      </RemovableField>
      <Field errorMessage={countError?.message}>
        <Row>
          {COUNT_FIELDS.map(({ name, label, returnKeyType }) => (
            <Controller
              key={name}
              control={control}
              name={`${path}.${name}`}
              render={({ field, fieldState }) => (
                <Field label={label} style={styles.count}>
                  <Input
                    ref={field.ref}
                    aria-label={label}
                    inputMode="numeric"
                    returnKeyType={returnKeyType}
                    value={field.value}
                    isInvalid={fieldState.invalid}
                    onChangeText={(text) => {
                      field.onChange(text);
                      revalidateCounts();
                    }}
                    onSubmitEditing={
                      name === "attempts" ? () => form.setFocus(`${path}.correct`) : undefined
                    }
                  />
                </Field>
              )}
            />
          ))}
        </Row>
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  count: { flex: 1 },
});

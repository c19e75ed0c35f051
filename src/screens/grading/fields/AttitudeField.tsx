import { type FieldValues, useController } from "react-hook-form";

import { Field, type FormFieldProps } from "@/components/forms/Field";

import { AttitudePicker } from "./AttitudePicker";

export function AttitudeField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Input, Output>) {
  const { field } = useController({ control, name });
  return (
    <Field hint="An attitude needs a comment." {...fieldProps}>
      <AttitudePicker label={fieldProps.label} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

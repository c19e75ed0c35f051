import { t } from "@lingui/core/macro";
import { type FieldValues, useController } from "react-hook-form";

import { Field, type FormFieldProps } from "@/components/forms/Field";

import { AttitudePicker } from "./AttitudePicker";
import { SharedValueButton } from "./SharedValueButton";

export function AttitudeField<Input extends FieldValues, Output>({
  control,
  name,
  sharedValue = "",
  ...fieldProps
}: FormFieldProps<Input, Output> & { sharedValue?: string }) {
  const { field } = useController({ control, name });
  return (
    <Field hint={t`5 is best. A rating needs a comment.`} {...fieldProps}>
      <AttitudePicker
        label={fieldProps.label}
        value={field.value ?? sharedValue}
        onChange={field.onChange}
      />
      <SharedValueButton
        label={fieldProps.label}
        ownValue={field.value}
        sharedValue={sharedValue}
        onChange={field.onChange}
      />
    </Field>
  );
}

import { useRef } from "react";
import type { TextInput } from "react-native";
import { type FieldValues, useController } from "react-hook-form";

import { Field, type FormFieldProps } from "./Field";
import { Input, type InputProps } from "./Input";

export type TextFieldProps<Values extends FieldValues, Output> = FormFieldProps<Values, Output> &
  Omit<InputProps, "style"> & { inputStyle?: InputProps["style"] };

/** A field whose value is a string. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  style,
  inputStyle,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const inputRef = useRef<TextInput>(null);
  return (
    <Field
      label={label}
      hint={hint}
      errorMessage={fieldState.error?.message}
      focusRef={ref}
      inputRef={inputRef}
      style={style}
    >
      <Input
        aria-label={label}
        {...inputProps}
        ref={inputRef}
        style={inputStyle}
        value={value}
        isInvalid={fieldState.invalid}
        onChangeText={onChange}
        onBlur={onBlur}
      />
    </Field>
  );
}

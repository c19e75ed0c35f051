import { type FieldValues, useController } from "react-hook-form";
import type { TextInput } from "react-native";

import type { FormFieldProps } from "@/components/forms/Field";
import { Input, type InputProps } from "@/components/forms/Input";

interface NumberInputProps<Values extends FieldValues, Output>
  extends Pick<FormFieldProps<Values, Output>, "control" | "name">, InputProps {
  /**
   * Receives the input, for moving the focus synchronously. The form's `setFocus` waits for a
   * timer, during which a typed digit would reach the previous input.
   */
  onInputRef: (input: TextInput | null) => void;
}

/** A numeric form input without a label or an error message. */
export function NumberInput<Values extends FieldValues, Output>({
  control,
  name,
  onInputRef,
  onChangeText,
  ...inputProps
}: NumberInputProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref: registerInput, value, onChange } = field;
  return (
    <Input
      {...inputProps}
      ref={(input) => {
        registerInput(input);
        onInputRef(input);
      }}
      inputMode="numeric"
      submitBehavior={inputProps.returnKeyType === "next" ? "submit" : "blurAndSubmit"}
      value={value}
      isInvalid={fieldState.invalid}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}

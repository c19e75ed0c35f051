import { StyleSheet } from "react-native";
import { type FieldValues, useController } from "react-hook-form";

import { OptionRow } from "@/components/ui/OptionRow";

import { Field, type FormFieldProps } from "./Field";

/** A field whose value is a boolean. */
export function CheckboxField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  ...fieldProps
}: FormFieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  return (
    <Field {...fieldProps} errorMessage={fieldState.error?.message} focusRef={ref}>
      <OptionRow
        role="checkbox"
        label={label}
        isSelected={value}
        style={styles.row}
        onPress={() => onChange(!value)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6, marginVertical: -6 },
});

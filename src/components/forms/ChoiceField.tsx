import { StyleSheet } from "react-native";
import { spacing } from "@/theme";
import { type FieldValues, useController } from "react-hook-form";

import { Chip, type Option } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Row";

import { Field, type FormFieldProps } from "./Field";

interface ChoiceFieldProps<Input extends FieldValues, Output> extends FormFieldProps<
  Input,
  Output
> {
  options: Option<string | number | null>[];
  /** Called after the user has set the field. */
  onPick?: () => void;
}

const MAX_ROW_OPTION_COUNT = 4;

/** A single choice among a few options, shown as chips. */
export function ChoiceField<Input extends FieldValues, Output>({
  control,
  name,
  options,
  onPick,
  ...fieldProps
}: ChoiceFieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  return (
    <Field {...fieldProps} errorMessage={fieldState.error?.message} focusRef={ref}>
      <Row wraps role="radiogroup" aria-label={fieldProps.label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            isSelected={option.value === value}
            style={[styles.chip, options.length > MAX_ROW_OPTION_COUNT && styles.threePerRow]}
            onPress={() => {
              onChange(option.value);
              onPick?.();
            }}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, minWidth: "22%", paddingHorizontal: spacing.sm },
  threePerRow: { minWidth: "26%" },
});

import { useState } from "react";
import { type FieldValues, useController } from "react-hook-form";

import { useAdapters } from "@/adapters/AdaptersContext";
import { useToday } from "@/hooks/academyTime";
import { formatClockTime, formatFullDate } from "@/utils/dates";

import { Field, type FormFieldProps } from "./Field";
import { PickerButton } from "./PickerButton";

const DEFAULT_TIME = "16:00";

interface DateTimeFieldProps<Input extends FieldValues, Output> extends FormFieldProps<
  Input,
  Output
> {
  mode: "date" | "time";
  /** The value at which the picker opens while the field is empty. */
  initialPickerValue?: string;
  /** Called after the user has set the field. */
  onPick?: (value: string) => void;
}

/** A field whose value is "YYYY-MM-DD" or "HH:mm", or "" while empty. */
export function DateTimeField<Input extends FieldValues, Output>({
  control,
  name,
  mode,
  initialPickerValue,
  onPick,
  ...fieldProps
}: DateTimeFieldProps<Input, Output>) {
  const { DateTimePicker } = useAdapters();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const [isOpen, setIsOpen] = useState(false);
  const today = useToday();
  const formatValue = mode === "date" ? formatFullDate : formatClockTime;
  const defaultValue = mode === "date" ? today : DEFAULT_TIME;

  function handleConfirm(selectedValue: string) {
    setIsOpen(false);
    onChange(selectedValue);
    onPick?.(selectedValue);
  }

  return (
    <Field {...fieldProps} errorMessage={fieldState.error?.message} focusRef={ref}>
      <PickerButton
        label={fieldProps.label}
        valueText={value ? formatValue(value) : undefined}
        icon={mode === "date" ? "calendar-blank-outline" : "clock-outline"}
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          title={fieldProps.label}
          mode={mode}
          initialValue={value || initialPickerValue || defaultValue}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

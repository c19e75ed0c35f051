import { useState } from "react";
import { type FieldValues, useController } from "react-hook-form";

import { ListCard } from "@/components/ui/Card";
import type { Option } from "@/components/ui/Chip";
import { OptionRow } from "@/components/ui/OptionRow";
import { Sheet } from "@/components/ui/Sheet";

import { Field, type FormFieldProps } from "./Field";
import { PickerButton } from "./PickerButton";

interface SelectFieldProps<Input extends FieldValues, Output> extends FormFieldProps<
  Input,
  Output
> {
  options: (Option<string | null> & { description?: string })[];
  /** Called after the user has set the field. */
  onPick?: (value: string | null) => void;
  /** Replaces the field's own change handler, for a choice that also changes other values. */
  onChange?: (value: string | null) => void;
}

/** A single choice among many options, listed in a sheet. */
export function SelectField<Input extends FieldValues, Output>({
  control,
  name,
  options,
  onPick,
  onChange,
  ...fieldProps
}: SelectFieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value } = field;
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(selectedValue: string | null) {
    setIsOpen(false);
    (onChange ?? field.onChange)(selectedValue);
    onPick?.(selectedValue);
  }

  return (
    <Field {...fieldProps} errorMessage={fieldState.error?.message} focusRef={ref}>
      <PickerButton
        label={fieldProps.label}
        valueText={options.find((option) => option.value === value)?.label}
        icon="chevron-down"
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={fieldProps.label} onClose={() => setIsOpen(false)}>
          <ListCard>
            {options.map((option) => (
              <OptionRow
                key={String(option.value)}
                role="radio"
                label={option.label}
                description={option.description}
                isSelected={option.value === value}
                onPress={() => handleSelect(option.value)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </Field>
  );
}

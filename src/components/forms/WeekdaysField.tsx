import { type FieldValues, useController } from "react-hook-form";
import { StyleSheet } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Row";
import { spacing } from "@/theme";
import { toggleItem } from "@/utils/arrays";
import { listWeekdays } from "@/utils/schedules";

import { Field, type FormFieldProps } from "./Field";

interface WeekdaysFieldProps<Input extends FieldValues, Output> extends FormFieldProps<
  Input,
  Output
> {
  /** The ISO weekdays to offer. Defaults to all seven. */
  options?: number[];
}

/** A field whose value is a list of ISO weekdays. */
export function WeekdaysField<Input extends FieldValues, Output>({
  control,
  name,
  options,
  ...fieldProps
}: WeekdaysFieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const selectedDays: number[] = value;
  const weekdays = listWeekdays().filter(({ isoWeekday }) => options?.includes(isoWeekday) ?? true);

  return (
    <Field {...fieldProps} errorMessage={fieldState.error?.message} focusRef={ref}>
      <Row wraps role="group" aria-label={fieldProps.label}>
        {weekdays.map((weekday) => (
          <Chip
            key={weekday.isoWeekday}
            role="checkbox"
            label={weekday.shortName}
            aria-label={weekday.name}
            isSelected={selectedDays.includes(weekday.isoWeekday)}
            style={styles.chip}
            onPress={() => onChange(toggleItem(selectedDays, weekday.isoWeekday))}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, minWidth: "22%", paddingHorizontal: spacing.sm },
});

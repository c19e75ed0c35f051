import { type Control, type FieldPath, type FieldValues, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { Row } from "@/components/ui/Row";
import { useHasLargeText } from "@/hooks/windowSize";

import { DateTimeField } from "./DateTimeField";

interface TimeField<Input extends FieldValues> {
  name: FieldPath<Input>;
  label: string;
  initialPickerValue?: string;
  onPick?: () => void;
}

interface TimeRangeFieldsProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  start: TimeField<Input>;
  /** Without `initialPickerValue`, its picker opens at the start time. */
  end: TimeField<Input>;
}

export function TimeRangeFields<Input extends FieldValues, Output>({
  control,
  start,
  end,
}: TimeRangeFieldsProps<Input, Output>) {
  const startTime = useWatch({ control, name: start.name });
  const fieldStyle = [styles.field, useHasLargeText() && styles.fullWidth];
  return (
    <Row wraps style={styles.row}>
      <DateTimeField control={control} mode="time" style={fieldStyle} {...start} />
      <DateTimeField
        control={control}
        mode="time"
        initialPickerValue={startTime}
        style={fieldStyle}
        {...end}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start" },
  field: { flexGrow: 1, flexBasis: 110 },
  fullWidth: { flexBasis: "100%" },
});

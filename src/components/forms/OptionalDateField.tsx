import { t } from "@lingui/core/macro";
import { type FieldValues, useController } from "react-hook-form";
import { StyleSheet } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";

import { DateTimeField } from "./DateTimeField";
import type { FormFieldProps } from "./Field";

// Centres the clear button on the picker, which is below the field's label.
const CLEAR_BUTTON_OFFSET = 28;

interface OptionalDateFieldProps<Input extends FieldValues, Output> extends FormFieldProps<
  Input,
  Output
> {
  initialPickerValue?: string;
}

/** A date field with a button that empties it. */
export function OptionalDateField<Input extends FieldValues, Output>(
  props: OptionalDateFieldProps<Input, Output>,
) {
  const { value, onChange } = useController({ control: props.control, name: props.name }).field;
  return (
    <Row style={styles.row}>
      <DateTimeField {...props} mode="date" style={styles.field} />
      {value !== "" && (
        <IconButton
          icon="close"
          aria-label={t`Clear “${{ label: props.label }}”`}
          style={styles.clearButton}
          onPress={() => onChange("")}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start" },
  field: { flex: 1 },
  clearButton: { marginTop: CLEAR_BUTTON_OFFSET },
});

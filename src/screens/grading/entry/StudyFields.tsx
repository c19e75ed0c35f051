import { useController, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { Field } from "@/components/forms/Field";
import { Input } from "@/components/forms/Input";
import { TextField } from "@/components/forms/TextField";
import { Card } from "@/components/ui/Card";
import { spacing } from "@/theme";
import type { EntryValues } from "@/utils/grading/schemas";
import { calculateXp } from "@/utils/grading/xp";

import type { EntryFormProps } from "./entryForm";

export function StudyFields({ form, student }: Omit<EntryFormProps, "sheet">) {
  const { control } = form;
  const { field, fieldState } = useController({ control, name: "xp" });
  const { ref, onChange } = field;
  const xp = useWatch({
    control,
    compute: (values: EntryValues) =>
      values.isXpEdited ? values.xp : String(calculateXp(values, student) ?? ""),
  });

  function editXp(text: string) {
    onChange(text);
    form.setValue("isXpEdited", true);
  }

  return (
    <Card style={styles.card}>
      <TextField
        control={control}
        name="minutes"
        label="Minutes"
        placeholder="0–600"
        inputMode="numeric"
        style={styles.field}
      />
      <Field label="XP" errorMessage={fieldState.error?.message} style={styles.field}>
        <Input
          ref={ref}
          aria-label="XP"
          inputMode="numeric"
          value={xp}
          isInvalid={fieldState.invalid}
          onChangeText={editXp}
        />
      </Field>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: spacing.sm },
  field: { flex: 1 },
});

import { t } from "@lingui/core/macro";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { spacing } from "@/theme";

import { GradeTextField } from "../fields/GradeTextField";
import type { EntryFormProps } from "./entryForm";

export function StudyFields({ form: { control }, shared }: EntryFormProps) {
  return (
    <Card style={styles.card}>
      <GradeTextField
        control={control}
        name="minutes"
        label={t({ message: "Minutes", context: "study time" })}
        placeholder={t`0–600`}
        sharedValue={shared.minutes}
        isNumeric
        style={styles.field}
      />
      <GradeTextField
        control={control}
        name="xp"
        label={t`XP`}
        placeholder={t`Automatic`}
        isNumeric
        style={styles.field}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: spacing.sm },
  field: { flex: 1 },
});

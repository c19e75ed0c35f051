import { useHasLargeText } from "@/hooks/windowSize";
import { t } from "@lingui/core/macro";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { spacing } from "@/theme";

import { GradeTextField } from "../fields/GradeTextField";
import type { EntryFormProps } from "./entryForm";

export function StudyFields({ form: { control }, shared }: EntryFormProps) {
  const isSideBySide = !useHasLargeText();
  return (
    <Card style={isSideBySide && styles.row}>
      <GradeTextField
        control={control}
        name="minutes"
        label={t({ message: "Minutes", context: "study time" })}
        placeholder={t`0–600`}
        sharedValue={shared.minutes}
        isNumeric
        style={isSideBySide && styles.column}
      />
      <GradeTextField
        control={control}
        name="xp"
        label={t`XP`}
        placeholder={t`Automatic`}
        isNumeric
        style={isSideBySide && styles.column}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  column: { flex: 1 },
});

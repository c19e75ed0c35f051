import { zodResolver } from "@hookform/resolvers/zod";
import { t } from "@lingui/core/macro";
import { useEffect, useRef, useState } from "react";
import { useForm, useFormState } from "react-hook-form";
import { useWindowDimensions, StyleSheet, type TextInput } from "react-native";
import { z } from "zod";

import { Field } from "@/components/forms/Field";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { setMainUnitValues } from "@/drafts/draft";
import { scoreSchema } from "@/drafts/schemas";
import { saveDraft } from "@/drafts/store";
import { useScreenExit } from "@/hooks/screenExit";
import type { StackScreenProps } from "@/navigation/types";
import { useSheetDraft } from "@/queries/sheetDraft";
import type { GradingSheet } from "@/services/generated/api.schemas";
import { spacing } from "@/theme";
import { findUnitLabel } from "@/utils/units";

import { NumberInput } from "./fields/NumberInput";
import { SheetLoader } from "./SheetLoader";

const INPUT_WIDTH_PER_FONT_SCALE = 56;

const scoresSchema = z.object({ scores: z.array(scoreSchema) });

export function ScoresScreen({ route }: StackScreenProps<"GradingScores">) {
  return (
    <SheetLoader sheetKey={route.params}>{(sheet) => <ScoresForm sheet={sheet} />}</SheetLoader>
  );
}

function ScoresForm({ sheet }: { sheet: GradingSheet }) {
  const { closeScreen } = useScreenExit();
  const { fontScale } = useWindowDimensions();
  const sheetDraft = useSheetDraft(sheet);
  // The rows are read once, so that a late check-in does not shift them while scores are typed.
  const [rows] = useState(sheetDraft.includedRows.filter((row) => row.values.units.length > 0));
  const { control, handleSubmit, trigger } = useForm({
    resolver: zodResolver(scoresSchema),
    mode: "onChange",
    defaultValues: { scores: rows.map((row) => row.values.units[0]?.score ?? "") },
  });
  const { errors } = useFormState({ control });
  const inputsRef = useRef<(TextInput | null)[]>([]);
  useEffect(() => void trigger(), [trigger]);
  const submitForm = handleSubmit(closeScreen);
  const lastIndex = rows.length - 1;

  function saveScore(studentId: string, score: string) {
    const row = sheetDraft.rows.find(({ id }) => id === studentId);
    if (row) {
      saveDraft(sheetDraft, setMainUnitValues(sheetDraft, row, { score }));
    }
  }

  function submitScore(index: number) {
    if (index === lastIndex) {
      void submitForm();
    } else {
      inputsRef.current[index + 1]?.focus();
    }
  }

  return (
    <Screen
      title={t`Scores`}
      overline={sheet.class_name}
      footer={<Button label={t`Done`} onPress={() => void submitForm()} />}
    >
      <ScrollBody>
        <ListCard>
          {rows.map(({ student, values }, index) => (
            <Field
              key={student.id}
              errorMessage={errors.scores?.[index]?.message}
              style={errors.scores?.[index] && styles.invalidField}
            >
              <ListRow
                leading={<Avatar name={student.name} />}
                title={student.name}
                description={findUnitLabel(sheet.units, values.units[0]?.unit_id)}
                accessory={
                  <NumberInput
                    control={control}
                    name={`scores.${index}`}
                    aria-label={t`Score of ${{ name: student.name }}`}
                    placeholder={t`0–100`}
                    returnKeyType={index === lastIndex ? "done" : "next"}
                    autoFocus={index === 0}
                    style={[styles.input, { width: INPUT_WIDTH_PER_FONT_SCALE * fontScale }]}
                    onInputRef={(input) => (inputsRef.current[index] = input)}
                    onChangeText={(score) => saveScore(student.id, score)}
                    onSubmitEditing={() => submitScore(index)}
                  />
                }
              />
            </Field>
          ))}
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  invalidField: { gap: 0, paddingBottom: spacing.md },
  input: { minWidth: 96, paddingHorizontal: 0, textAlign: "center" },
});

import { useHasLargeText } from "@/hooks/windowSize";
import { t } from "@lingui/core/macro";
import { useRef } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { StyleSheet, type TextInput } from "react-native";

import { Field } from "@/components/forms/Field";
import { TextField } from "@/components/forms/TextField";
import { Row } from "@/components/ui/Row";
import { parseCount, toggleSolved } from "@/drafts/unitValues";
import { sizes, spacing } from "@/theme";

import { CheckboxButton } from "../fields/CheckboxButton";
import { NumberInput } from "../fields/NumberInput";
import { RemovableField } from "../fields/RemovableField";
import type { EntryForm } from "./entryForm";

interface ProblemFieldsProps {
  form: EntryForm;
  unitIndex: number;
  index: number;
  onRemove: () => void;
}

export function ProblemFields({ form, unitIndex, index, onRemove }: ProblemFieldsProps) {
  const hasLargeText = useHasLargeText();
  const { control } = form;
  const path = `units.${unitIndex}.problems.${index}` as const;
  const problemNumber = index + 1;
  const attemptsRef = useRef<TextInput>(null);
  const correctRef = useRef<TextInput>(null);
  const formState = useFormState({ control });
  const errors = formState.errors.units?.[unitIndex]?.problems?.[index];
  const countError = errors?.attempts ?? errors?.correct;
  // Undefined between the problem's removal and the unmount.
  const correct: string | undefined = useWatch({ control, name: `${path}.correct` });

  function toggleProblem() {
    const problem = toggleSolved(form.getValues(path));
    form.setValue(`${path}.attempts`, problem.attempts);
    form.setValue(`${path}.correct`, problem.correct);
    revalidateCounts();
  }

  // The two counts are validated against each other, so a change revalidates them. A count that is
  // still blank is not reported while the user types.
  function revalidateCounts() {
    if (countError || form.getValues(`${path}.correct`) !== "") {
      void form.trigger([`${path}.attempts`, `${path}.correct`]);
    }
  }

  return (
    <>
      <RemovableField removeLabel={t`Remove problem ${problemNumber}`} onRemove={onRemove}>
        <TextField
          control={control}
          name={`${path}.title`}
          label={t`Problem ${problemNumber}`}
          placeholder={t`Title`}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => attemptsRef.current?.focus()}
        />
      </RemovableField>
      <Field errorMessage={countError?.message} style={styles.countsField}>
        <Row wraps style={styles.counts}>
          <CheckboxButton
            label={t({ message: "Solved", context: "status of a problem" })}
            isChecked={parseCount(correct ?? "") > 0}
            hasBox
            style={[styles.checkbox, hasLargeText && styles.fullWidth]}
            onPress={toggleProblem}
          />
          <Field label={t`Attempts`} style={styles.count}>
            <NumberInput
              control={control}
              name={`${path}.attempts`}
              aria-label={t`Attempts`}
              returnKeyType="next"
              onInputRef={(input) => (attemptsRef.current = input)}
              onChangeText={revalidateCounts}
              onSubmitEditing={() => correctRef.current?.focus()}
            />
          </Field>
          <Field
            label={t({ message: "Correct", context: "number of correct attempts" })}
            style={styles.count}
          >
            <NumberInput
              control={control}
              name={`${path}.correct`}
              aria-label={t({ message: "Correct", context: "number of correct attempts" })}
              onInputRef={(input) => (correctRef.current = input)}
              onChangeText={revalidateCounts}
            />
          </Field>
        </Row>
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  countsField: { marginTop: spacing.sm },
  counts: { alignItems: "flex-end" },
  checkbox: { minHeight: sizes.input },
  fullWidth: { width: "100%" },
  count: { flex: 1, minWidth: 64 },
});

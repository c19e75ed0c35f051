import { msg, t } from "@lingui/core/macro";
import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { OptionRow } from "@/components/ui/OptionRow";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import type { EditForm } from "@/hooks/editForm";
import type { ConflictOption } from "@/utils/merge";

import { Field } from "./Field";

const SIDES = [
  { side: "remote", label: msg`Keep theirs` },
  { side: "local", label: msg`Keep mine` },
] as const;

interface ConflictSheetProps<Input extends FieldValues> {
  form: Pick<EditForm<Input, unknown>, "conflicts" | "resolveConflicts" | "dismissConflicts">;
  overline?: string;
  submitLabel: string;
}

/** Shows both values of each field that the user and a colleague have changed, and asks for one. */
export function ConflictSheet<Input extends FieldValues>({
  form,
  overline,
  submitLabel,
}: ConflictSheetProps<Input>) {
  const [optionsByLabel, setOptionsByLabel] = useState<Record<string, ConflictOption<Input>>>({});
  const selectedOptions = Object.values(optionsByLabel);
  return (
    <Sheet
      overline={overline ?? t`Not saved yet`}
      title={t`Choose what to keep`}
      onClose={form.dismissConflicts}
    >
      <Text color="textSecondary">
        {t`A colleague changed the same details while you were editing. All other changes, yours and theirs, are kept.`}
      </Text>
      {form.conflicts.map((conflict) => (
        <Field key={conflict.label} label={conflict.label}>
          <View role="radiogroup" aria-label={conflict.label}>
            <ListCard>
              {SIDES.map(({ side, label }) => (
                <OptionRow
                  key={side}
                  role="radio"
                  label={t(label)}
                  description={conflict[side].text || t`Left empty`}
                  isSelected={optionsByLabel[conflict.label]?.text === conflict[side].text}
                  onPress={() =>
                    setOptionsByLabel({ ...optionsByLabel, [conflict.label]: conflict[side] })
                  }
                />
              ))}
            </ListCard>
          </View>
        </Field>
      ))}
      <Button
        label={submitLabel}
        requiresConnection
        disabled={selectedOptions.length < form.conflicts.length}
        onPress={() => form.resolveConflicts(selectedOptions)}
      />
    </Sheet>
  );
}

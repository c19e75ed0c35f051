import { t } from "@lingui/core/macro";
import type { ReactNode } from "react";
import { z } from "zod";

import { FormBanner } from "@/components/forms/FormBanner";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { TextField } from "@/components/forms/TextField";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { Card } from "@/components/ui/Card";
import { useApiForm } from "@/hooks/forms";

interface DeletionFormProps {
  overline: string;
  title: string;
  /** A name to type instead of the confirmation word. The server compares the typed text. */
  expectedText?: string;
  submitLabel: string;
  secondaryButton?: ReactNode;
  onConfirm: (confirmation: string) => Promise<void>;
  /** What the deletion affects. */
  children: ReactNode;
}

/** A screen that explains a deletion and asks for a typed confirmation. */
export function DeletionForm({
  expectedText,
  submitLabel,
  secondaryButton,
  onConfirm,
  children,
  ...screenProps
}: DeletionFormProps) {
  const confirmationWord = t({ message: "DELETE", context: "typed confirmation" });
  const label = t`Type “${{ text: expectedText ?? confirmationWord }}” to confirm`;
  const form = useApiForm({
    schema: z.object({
      confirmation: z
        .string()
        .trim()
        .min(1, t`Type it here to continue.`),
    }),
    defaultValues: { confirmation: "" },
    onSubmit: ({ confirmation }) => onConfirm(confirmation),
  });
  const footer = (
    <>
      <FormBanner form={form} />
      <SubmitButton form={form} label={submitLabel} variant="danger" />
    </>
  );

  return (
    <Screen {...screenProps} footer={footer}>
      <ScrollBody>
        {children}
        <Card>
          <TextField
            control={form.control}
            name="confirmation"
            label={label}
            autoCapitalize={expectedText === undefined ? "characters" : "words"}
            autoComplete="off"
            autoCorrect={false}
          />
        </Card>
        {secondaryButton}
      </ScrollBody>
    </Screen>
  );
}

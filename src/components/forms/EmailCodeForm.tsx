import { useEffect, useEffectEvent } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";

import { CodeField } from "@/components/forms/CodeField";
import { FormBanner } from "@/components/forms/FormBanner";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useApiForm } from "@/hooks/forms";
import { useResendEmailCode } from "@/queries/session";
import type { EmailCodeRequestPurpose } from "@/services/generated/api.schemas";
import { createCodeSchema } from "@/utils/schemas";

const emailCodeSchema = z.object({ code: createCodeSchema(6, "Enter the 6-digit code.") });

const LABELS = {
  sign_in: { overline: "Sign in", field: "Sign-in code", submit: "Sign in" },
  email_change: { overline: "New address", field: "Address change code", submit: "Change address" },
};

interface EmailCodeFormProps {
  email: string;
  purpose: EmailCodeRequestPurpose;
  onSubmit: (code: string) => Promise<void>;
}

/** A screen that asks for the code that was sent to `email`, and submits it once it is complete. */
export function EmailCodeForm({ email, purpose, onSubmit }: EmailCodeFormProps) {
  const labels = LABELS[purpose];
  const resendCode = useResendEmailCode(purpose);
  const form = useApiForm({
    schema: emailCodeSchema,
    defaultValues: { code: "" },
    onSubmit: ({ code }) => onSubmit(code),
  });

  const typedCode = useWatch({ control: form.control, name: "code" });
  const completeCode = emailCodeSchema.safeParse({ code: typedCode }).data?.code;
  const submitForm = useEffectEvent(form.submitForm);
  useEffect(() => {
    if (completeCode !== undefined) {
      submitForm();
    }
  }, [completeCode]);

  return (
    <Screen overline={labels.overline} title="Check your e-mail">
      <ScrollBody>
        <ListCard>
          <ListRow
            leading={<IconTile icon="email-fast-outline" />}
            title={email}
            description="Enter the latest 6-digit code we sent you. It works for 10 minutes."
          />
        </ListCard>
        <FormBanner form={form} />
        <CodeField
          control={form.control}
          name="code"
          label={labels.field}
          inputMode="numeric"
          autoComplete="one-time-code"
        />
        <SubmitButton form={form} label={labels.submit} requiresConnection={false} />
        <Button
          label="Send a new code"
          variant="text"
          isCompact
          isLoading={resendCode.isPending}
          onPress={() => resendCode.mutate(email, { onSuccess: () => form.reset() })}
        />
      </ScrollBody>
    </Screen>
  );
}

import { msg, t } from "@lingui/core/macro";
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

const LABELS = {
  sign_in: { overline: msg`Sign in`, field: msg`Sign-in code`, submit: msg`Sign in` },
  email_change: {
    overline: msg`New address`,
    field: msg`Address change code`,
    submit: msg`Change address`,
  },
};

interface EmailCodeFormProps {
  email: string;
  purpose: EmailCodeRequestPurpose;
  onSubmit: (code: string) => Promise<void>;
}

/** A screen that asks for the code that was sent to `email`, and submits it once it is complete. */
export function EmailCodeForm({ email, purpose, onSubmit }: EmailCodeFormProps) {
  const labels = LABELS[purpose];
  const emailCodeSchema = z.object({ code: createCodeSchema(6, t`Enter the 6-digit code.`) });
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
    <Screen overline={t(labels.overline)} title={t`Check your e-mail`}>
      <ScrollBody>
        <ListCard>
          <ListRow
            leading={<IconTile icon="email-fast-outline" />}
            title={email}
            description={t`Enter the latest 6-digit code we sent you. It works for 10 minutes.`}
          />
        </ListCard>
        <FormBanner form={form} />
        <CodeField
          control={form.control}
          name="code"
          label={t(labels.field)}
          inputMode="numeric"
          autoComplete="one-time-code"
        />
        <SubmitButton form={form} label={t(labels.submit)} requiresConnection={false} />
        <Button
          label={t`Send a new code`}
          variant="text"
          isCompact
          isLoading={resendCode.isPending}
          onPress={() => resendCode.mutate(email, { onSuccess: () => form.reset() })}
        />
      </ScrollBody>
    </Screen>
  );
}

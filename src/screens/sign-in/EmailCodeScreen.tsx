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
import type { StackScreenProps } from "@/navigation/types";
import { useEmailCodeSignIn, useResendEmailCode } from "@/queries/session";
import { createCodeSchema } from "@/utils/schemas";

const emailCodeSchema = z.object({ code: createCodeSchema(6, "Enter the 6-digit code.") });

export function EmailCodeScreen({ route }: StackScreenProps<"EmailCode">) {
  const { email } = route.params;
  const signIn = useEmailCodeSignIn();
  const resendCode = useResendEmailCode();
  const form = useApiForm({
    schema: emailCodeSchema,
    defaultValues: { code: "" },
    onSubmit: ({ code }) => signIn({ email, code }),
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
    <Screen overline="Sign in" title="Check your e-mail">
      <ScrollBody>
        <ListCard>
          <ListRow
            leading={<IconTile icon="email-fast-outline" />}
            title={email}
            description="Enter the 6-digit code from our latest e-mail. It works for 10 minutes."
          />
        </ListCard>
        <FormBanner form={form} />
        <CodeField
          control={form.control}
          name="code"
          label="Sign-in code"
          inputMode="numeric"
          autoComplete="one-time-code"
        />
        <SubmitButton form={form} label="Sign in" requiresConnection={false} />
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

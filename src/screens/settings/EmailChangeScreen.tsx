import { t } from "@lingui/core/macro";
import { z } from "zod";

import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { Card, ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useAccount } from "@/hooks/account";
import { useApiForm } from "@/hooks/forms";
import { useScreenExit } from "@/hooks/screenExit";
import { requestEmailCode } from "@/queries/session";
import { emailSchema } from "@/utils/schemas";

export function EmailChangeScreen() {
  const { replaceScreen } = useScreenExit();
  const account = useAccount();
  const form = useApiForm({
    schema: z.object({
      email: emailSchema.refine(
        (email) => email !== account.email,
        t`This is already your address.`,
      ),
    }),
    defaultValues: { email: "" },
    async onSubmit({ email }) {
      await requestEmailCode(email, "email_change");
      replaceScreen("EmailChangeCode", { email });
    },
  });

  return (
    <FormScreen
      overline={t`Settings`}
      title={t`E-mail address`}
      form={form}
      submitLabel={t`E-mail me a code`}
    >
      <Card>
        <TextField
          control={form.control}
          name="email"
          label={t`New e-mail address`}
          hint={t`We send a code there to check that it is yours.`}
          icon="email-outline"
          placeholder="you@example.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          returnKeyType="send"
          onSubmitEditing={form.submitForm}
        />
      </Card>
      <ListCard>
        <ListRow
          leading={<IconTile icon="email-sync-outline" />}
          title={t`Your current address`}
          description={t`${{ email: account.email }} gets a notice of the change, and no longer signs you in. Your phones stay signed in.`}
        />
      </ListCard>
    </FormScreen>
  );
}

import { t } from "@lingui/core/macro";
import { z } from "zod";

import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { Card } from "@/components/ui/Card";
import { useApiForm } from "@/hooks/forms";
import { useScreenExit } from "@/hooks/screenExit";
import type { StackScreenProps } from "@/navigation/types";
import { inviteGuardian } from "@/queries/invitations";
import { showSnackbar } from "@/state/snackbarStore";
import { emailSchema } from "@/utils/schemas";

const invitationSchema = z.object({ email: emailSchema });

export function InviteByEmailScreen({ route }: StackScreenProps<"InviteByEmail">) {
  const { closeScreen } = useScreenExit();
  const { student } = route.params;
  const form = useApiForm({
    schema: invitationSchema,
    defaultValues: { email: "" },
    onSubmit: async ({ email }) => {
      await inviteGuardian(student.id, email);
      showSnackbar(t`We’ll send the invitation to ${email}`);
      closeScreen();
    },
  });

  return (
    <FormScreen
      overline={student.name}
      title={t`Invite by e-mail`}
      form={form}
      submitLabel={t`Send invitation`}
    >
      <Card>
        <TextField
          control={form.control}
          name="email"
          label={t`Guardian’s e-mail address`}
          hint={t`Check it carefully: whoever gets the code can follow ${{ name: student.name }}.`}
          icon="email-outline"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          returnKeyType="send"
          onSubmitEditing={form.submitForm}
        />
      </Card>
    </FormScreen>
  );
}

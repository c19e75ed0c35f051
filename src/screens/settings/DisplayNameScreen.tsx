import { t } from "@lingui/core/macro";
import { z } from "zod";

import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { Card } from "@/components/ui/Card";
import { useAccount } from "@/hooks/account";
import { useApiForm } from "@/hooks/forms";
import { useScreenExit } from "@/hooks/screenExit";
import { updateDisplayName } from "@/queries/account";
import { showSnackbar } from "@/state/snackbarStore";
import { createNameSchema } from "@/utils/schemas";

function createDisplayNameSchema() {
  return z.object({ display_name: createNameSchema(t`Enter your name.`) });
}

export function DisplayNameScreen() {
  const { closeScreen } = useScreenExit();
  const account = useAccount();
  const form = useApiForm({
    schema: createDisplayNameSchema(),
    defaultValues: { display_name: account.display_name },
    async onSubmit(values) {
      await updateDisplayName(values);
      closeScreen();
      showSnackbar(t`Name saved`);
    },
  });

  return (
    <FormScreen overline={t`Settings`} title={t`Your name`} form={form} submitLabel={t`Save`}>
      <Card>
        <TextField
          control={form.control}
          name="display_name"
          label={t`Name`}
          hint={
            account.role === "parent"
              ? t`Only the academy’s staff see this name.`
              : t`Parents and staff at your academy see this name.`
          }
          autoFocus
          autoCapitalize="words"
          autoComplete="name"
          onSubmitEditing={form.submitForm}
        />
      </Card>
    </FormScreen>
  );
}

import { t } from "@lingui/core/macro";
import { z } from "zod";

import { FormScreen } from "@/components/forms/FormScreen";
import { PhoneField } from "@/components/forms/PhoneField";
import { Button } from "@/components/ui/Button";
import { Card, ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useAccount } from "@/hooks/account";
import { useApiForm } from "@/hooks/forms";
import { useScreenExit } from "@/hooks/screenExit";
import { saveGuardianPhone, useDeleteGuardianPhone } from "@/queries/contacts";
import { requestConfirmation } from "@/state/confirmationStore";
import { showSnackbar } from "@/state/snackbarStore";
import { phoneNumberSchema } from "@/utils/schemas";

const guardianPhoneSchema = z.object({ phone_number: phoneNumberSchema });

export function PhoneNumberScreen() {
  const { closeScreen } = useScreenExit();
  const savedNumber = useAccount().phone_number;
  const form = useApiForm({
    schema: guardianPhoneSchema,
    defaultValues: { phone_number: savedNumber ?? "" },
    async onSubmit(values) {
      await saveGuardianPhone(values);
      closeScreen();
      showSnackbar(t`Phone number saved`);
    },
  });
  const deletePhone = useDeleteGuardianPhone(() => {
    closeScreen();
    showSnackbar(t`Phone number removed`);
  });

  function confirmRemoval() {
    requestConfirmation({
      title: t`Remove your number?`,
      message: t`It is deleted from your account. If you also gave it to the academy in another way, ask them to remove that copy.`,
      confirmLabel: t`Remove`,
      isDestructive: true,
      onConfirm() {
        form.reset();
        deletePhone.mutate();
      },
    });
  }

  return (
    <FormScreen overline={t`Settings`} title={t`Phone number`} form={form} submitLabel={t`Save`}>
      <Card>
        <PhoneField
          control={form.control}
          name="phone_number"
          label={t`Your phone number`}
          hint={t`So that staff can call you if your child doesn’t arrive.`}
          autoFocus
          onSubmitEditing={form.submitForm}
        />
      </Card>
      <ListCard>
        <ListRow
          leading={<IconTile icon="eye-outline" />}
          title={t`Who sees it`}
          description={t`Only the academy’s staff, and only for a child you have given consent for.`}
        />
      </ListCard>
      {savedNumber !== null && (
        <Button
          label={t`Remove number`}
          icon="delete-outline"
          variant="danger"
          requiresConnection
          isLoading={deletePhone.isPending}
          onPress={confirmRemoval}
        />
      )}
    </FormScreen>
  );
}

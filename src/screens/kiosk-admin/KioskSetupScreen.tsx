import { t } from "@lingui/core/macro";
import { useFormState } from "react-hook-form";

import { FormBanner } from "@/components/forms/FormBanner";
import { TextField } from "@/components/forms/TextField";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { Button } from "@/components/ui/Button";
import { Card, ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useGradingStore } from "@/drafts/store";
import { useApiForm } from "@/hooks/forms";
import { useKioskSetup } from "@/queries/kiosks";
import { requestConfirmation } from "@/state/confirmationStore";

import { createKioskSchema } from "./kioskSchema";

export function KioskSetupScreen() {
  const hasDrafts = useGradingStore((state) => state.drafts.length > 0);
  const setUpKiosk = useKioskSetup();
  const form = useApiForm({
    schema: createKioskSchema(),
    defaultValues: { name: "" },
    onSubmit: setUpKiosk,
  });
  const { isSubmitting } = useFormState({ control: form.control });

  const confirmSetup = form.handleSubmit(() =>
    requestConfirmation({
      title: t`Sign out and start the kiosk?`,
      message: hasDrafts
        ? t`This device has grading that you haven’t published. It is deleted, with everything else that Codetrail saved here.`
        : t`Your alerts stop on this device, and everything that Codetrail saved on it is removed.`,
      confirmLabel: t`Start kiosk`,
      isDestructive: hasDrafts,
      onConfirm: form.submitForm,
    }),
  );

  const footer = (
    <>
      <FormBanner form={form} />
      <Button
        label={t`Start kiosk`}
        requiresConnection
        isLoading={isSubmitting}
        onPress={() => void confirmSetup()}
      />
    </>
  );

  return (
    <Screen overline={t`Kiosks`} title={t`New kiosk`} footer={footer}>
      <ScrollBody>
        <Card>
          <TextField
            control={form.control}
            name="name"
            label={t`Name`}
            hint={t`Where the device will stand, so you can tell your kiosks apart.`}
            placeholder={t`Front door`}
          />
        </Card>
        <ListCard>
          <ListRow
            leading={<IconTile icon="dialpad" />}
            title={t`Children check themselves in`}
            description={t`They type their student number and tap once. Guardians get the usual alerts.`}
          />
          <ListRow
            leading={<IconTile icon="logout" />}
            title={t`You will be signed out here`}
            description={t`The device shows only the keypad, until an admin revokes it from another device.`}
          />
          <ListRow
            leading={<IconTile icon="lock-outline" />}
            title={t`Keep children in the app`}
            description={t`Plug the device in, and turn on Guided Access (iPhone, iPad) or app pinning (Android).`}
          />
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}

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

import { kioskSchema } from "./kioskSchema";

export function KioskSetupScreen() {
  const hasDrafts = useGradingStore((state) => state.drafts.length > 0);
  const setUpKiosk = useKioskSetup();
  const form = useApiForm({
    schema: kioskSchema,
    defaultValues: { name: "" },
    onSubmit: setUpKiosk,
  });
  const { isSubmitting } = useFormState({ control: form.control });

  const confirmSetup = form.handleSubmit(() =>
    requestConfirmation({
      title: "Sign out and start the kiosk?",
      message: hasDrafts
        ? "This device has grading that you haven’t published. It is deleted, with everything else that Codetrail saved here."
        : "Your alerts stop on this device, and everything that Codetrail saved on it is removed.",
      confirmLabel: "Start kiosk",
      isDestructive: hasDrafts,
      onConfirm: form.submitForm,
    }),
  );

  const footer = (
    <>
      <FormBanner form={form} />
      <Button
        label="Start kiosk"
        requiresConnection
        isLoading={isSubmitting}
        onPress={() => void confirmSetup()}
      />
    </>
  );

  return (
    <Screen overline="Kiosks" title="New kiosk" footer={footer}>
      <ScrollBody>
        <Card>
          <TextField
            control={form.control}
            name="name"
            label="Name"
            hint="Where the device will stand, so you can tell your kiosks apart."
            placeholder="Front door"
          />
        </Card>
        <ListCard>
          <ListRow
            leading={<IconTile icon="dialpad" />}
            title="Children check themselves in"
            description="They type their student number and tap once. Guardians get the usual alerts."
          />
          <ListRow
            leading={<IconTile icon="logout" />}
            title="You are signed out here"
            description="The device shows only the keypad, until an admin revokes it from another device."
          />
          <ListRow
            leading={<IconTile icon="lock-outline" />}
            title="Keep children in the app"
            description="Plug the device in, and turn on Guided Access (iPhone, iPad) or app pinning (Android)."
          />
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}

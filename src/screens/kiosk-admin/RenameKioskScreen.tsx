import { t } from "@lingui/core/macro";

import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { Card } from "@/components/ui/Card";
import { useEditForm } from "@/hooks/editForm";
import { useScreenExit } from "@/hooks/screenExit";
import type { StackScreenProps } from "@/navigation/types";
import { fetchKiosk, renameKiosk } from "@/queries/kiosks";
import { showSnackbar } from "@/state/snackbarStore";

import { createKioskSchema } from "./kioskSchema";

export function RenameKioskScreen({ route }: StackScreenProps<"RenameKiosk">) {
  const { kiosk } = route.params;
  const { closeScreen } = useScreenExit();
  const form = useEditForm({
    schema: createKioskSchema(),
    defaultValues: { name: kiosk.name },
    record: kiosk,
    fetchRecord: fetchKiosk,
    getRecordValues: ({ name }) => ({ name }),
    mergeRules: { name: { label: t`Name`, formatValue: ({ name }) => name } },
    async onSubmit(values, baseKiosk) {
      await renameKiosk(kiosk.id, { ...values, base_version: baseKiosk.version });
      showSnackbar(t`Kiosk renamed`);
      closeScreen();
    },
  });

  return (
    <FormScreen overline={t`Kiosks`} title={t`Rename kiosk`} form={form} submitLabel={t`Save`}>
      <Card>
        <TextField
          control={form.control}
          name="name"
          label={t`Name`}
          autoFocus
          onSubmitEditing={form.submitForm}
        />
      </Card>
    </FormScreen>
  );
}

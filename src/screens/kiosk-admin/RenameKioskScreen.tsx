import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { Card } from "@/components/ui/Card";
import { useEditForm } from "@/hooks/editForm";
import { useScreenExit } from "@/hooks/screenExit";
import type { StackScreenProps } from "@/navigation/types";
import { fetchKiosk, renameKiosk } from "@/queries/kiosks";
import { showSnackbar } from "@/state/snackbarStore";

import { kioskSchema } from "./kioskSchema";

export function RenameKioskScreen({ route }: StackScreenProps<"RenameKiosk">) {
  const { kiosk } = route.params;
  const { closeScreen } = useScreenExit();
  const form = useEditForm({
    schema: kioskSchema,
    defaultValues: { name: kiosk.name },
    record: kiosk,
    fetchRecord: fetchKiosk,
    getRecordValues: ({ name }) => ({ name }),
    mergeRules: { name: { label: "Name", formatValue: ({ name }) => name } },
    async onSubmit(values, baseKiosk) {
      await renameKiosk(kiosk.id, { ...values, base_version: baseKiosk.version });
      showSnackbar("Kiosk renamed");
      closeScreen();
    },
  });

  return (
    <FormScreen overline="Kiosks" title="Rename kiosk" form={form} submitLabel="Save">
      <Card>
        <TextField
          control={form.control}
          name="name"
          label="Name"
          autoFocus
          onSubmitEditing={form.submitForm}
        />
      </Card>
    </FormScreen>
  );
}

import { t } from "@lingui/core/macro";

import { DateTimeField } from "@/components/forms/DateTimeField";
import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { Card, ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useToday } from "@/hooks/academyTime";
import { useApiForm } from "@/hooks/forms";
import { useScreenExit } from "@/hooks/screenExit";
import type { StackScreenProps } from "@/navigation/types";
import { addPaperConsent } from "@/queries/students";
import { showSnackbar } from "@/state/snackbarStore";

import { createPaperConsentSchema } from "./schemas";

export function PaperConsentScreen({ route }: StackScreenProps<"PaperConsent">) {
  const { closeScreen } = useScreenExit();
  const { student } = route.params;
  const form = useApiForm({
    schema: createPaperConsentSchema(),
    defaultValues: { guardian_name: "", signed_on: useToday() },
    async onSubmit(values) {
      await addPaperConsent(student.id, values);
      closeScreen();
      showSnackbar(t`Paper consent recorded`);
    },
  });

  return (
    <FormScreen
      overline={student.name}
      title={t`Paper consent`}
      form={form}
      submitLabel={t`Record consent`}
    >
      <Card>
        <TextField
          control={form.control}
          name="guardian_name"
          label={t`Guardian’s full name`}
          autoCapitalize="words"
          autoComplete="off"
        />
        <DateTimeField control={form.control} name="signed_on" label={t`Signed on`} mode="date" />
      </Card>
      <ListCard>
        <ListRow
          leading={<IconTile icon="file-sign" />}
          title={t`Keep the signed form`}
          description={t`It lets staff record attendance and grades. A guardian sees nothing until they agree in the app.`}
        />
      </ListCard>
    </FormScreen>
  );
}

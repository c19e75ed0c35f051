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

import { paperConsentSchema } from "./schemas";

export function PaperConsentScreen({ route }: StackScreenProps<"PaperConsent">) {
  const { closeScreen } = useScreenExit();
  const { student } = route.params;
  const form = useApiForm({
    schema: paperConsentSchema,
    defaultValues: { guardian_name: "", signed_on: useToday() },
    async onSubmit(values) {
      await addPaperConsent(student.id, values);
      closeScreen();
      showSnackbar("Paper consent recorded");
    },
  });

  return (
    <FormScreen
      overline={student.name}
      title="Paper consent"
      form={form}
      submitLabel="Record consent"
    >
      <Card>
        <TextField
          control={form.control}
          name="guardian_name"
          label="Guardian’s full name"
          autoCapitalize="words"
          autoComplete="off"
        />
        <DateTimeField control={form.control} name="signed_on" label="Signed on" mode="date" />
      </Card>
      <ListCard>
        <ListRow
          leading={<IconTile icon="file-sign" />}
          title="Keep the signed form"
          description="It lets staff record attendance and grades. A guardian sees nothing until they agree in the app."
        />
      </ListCard>
    </FormScreen>
  );
}

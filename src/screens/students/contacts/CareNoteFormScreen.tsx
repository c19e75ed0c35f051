import { t } from "@lingui/core/macro";
import { z } from "zod";

import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { useEditForm } from "@/hooks/editForm";
import { useScreenExit } from "@/hooks/screenExit";
import type { StackScreenProps } from "@/navigation/types";
import { fetchCareNote, saveCareNote } from "@/queries/contacts";
import { requestConfirmation } from "@/state/confirmationStore";
import { showSnackbar } from "@/state/snackbarStore";
import { createTextSchema, MAX_NOTE_LENGTH } from "@/utils/schemas";

const careNoteSchema = z.object({ text: createTextSchema(MAX_NOTE_LENGTH) });

export function CareNoteFormScreen({ route }: StackScreenProps<"CareNoteForm">) {
  const { closeScreen } = useScreenExit();
  const { student, careNote } = route.params;
  const form = useEditForm({
    schema: careNoteSchema,
    defaultValues: { text: careNote.text },
    record: careNote,
    fetchRecord: () => fetchCareNote(student.id),
    getRecordValues: ({ text }) => ({ text }),
    mergeRules: { text: { label: t`Allergies and pick-up`, formatValue: ({ text }) => text } },
    async onSubmit({ text }, { version }) {
      await saveCareNote(student.id, { text, base_version: version });
      closeScreen();
      showSnackbar(text === "" ? t`Care note removed` : t`Care note saved`);
    },
  });

  function confirmRemoval() {
    requestConfirmation({
      title: t`Remove the care note?`,
      message: t`Staff will no longer see it on Today or on the student’s page.`,
      confirmLabel: t`Remove`,
      isDestructive: true,
      onConfirm() {
        form.setValue("text", "");
        form.submitForm();
      },
    });
  }

  return (
    <FormScreen overline={student.name} title={t`Care note`} form={form} submitLabel={t`Save note`}>
      <Card>
        <TextField
          control={form.control}
          name="text"
          label={t`Allergies and pick-up`}
          hint={t`Up to ${{ maxLength: MAX_NOTE_LENGTH }} characters. Staff see it on Today. Guardians never do.`}
          placeholder={t`Start with what matters most.`}
          multiline
          autoFocus
        />
      </Card>
      {careNote.text !== "" && (
        <Button
          label={t`Remove note`}
          icon="delete-outline"
          variant="danger"
          requiresConnection
          onPress={confirmRemoval}
        />
      )}
    </FormScreen>
  );
}

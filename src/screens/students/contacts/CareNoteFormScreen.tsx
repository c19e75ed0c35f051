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
import type { MergeRules } from "@/utils/merge";
import { createTextSchema, MAX_NOTE_LENGTH } from "@/utils/schemas";

const careNoteSchema = z.object({ text: createTextSchema(MAX_NOTE_LENGTH) });

const MERGE_RULES: MergeRules<z.input<typeof careNoteSchema>> = {
  text: { label: "Allergies and pick-up", formatValue: (values) => values.text },
};

export function CareNoteFormScreen({ route }: StackScreenProps<"CareNoteForm">) {
  const { closeScreen } = useScreenExit();
  const { student, careNote } = route.params;
  const form = useEditForm({
    schema: careNoteSchema,
    defaultValues: { text: careNote.text },
    record: careNote,
    fetchRecord: () => fetchCareNote(student.id),
    getRecordValues: ({ text }) => ({ text }),
    mergeRules: MERGE_RULES,
    async onSubmit({ text }, { version }) {
      await saveCareNote(student.id, { text, base_version: version });
      closeScreen();
      showSnackbar(text === "" ? "Care note removed" : "Care note saved");
    },
  });

  function confirmRemoval() {
    requestConfirmation({
      title: "Remove the care note?",
      message: "Staff will no longer see it on Today or on the student’s page.",
      confirmLabel: "Remove",
      isDestructive: true,
      onConfirm() {
        form.setValue("text", "");
        form.submitForm();
      },
    });
  }

  return (
    <FormScreen overline={student.name} title="Care note" form={form} submitLabel="Save note">
      <Card>
        <TextField
          control={form.control}
          name="text"
          label="Allergies and pick-up"
          hint={`Up to ${MAX_NOTE_LENGTH} characters. Staff see it on Today. Guardians never do.`}
          placeholder="Start with what matters most."
          multiline
          autoFocus
        />
      </Card>
      {careNote.text !== "" && (
        <Button
          label="Remove note"
          icon="delete-outline"
          variant="danger"
          requiresConnection
          onPress={confirmRemoval}
        />
      )}
    </FormScreen>
  );
}

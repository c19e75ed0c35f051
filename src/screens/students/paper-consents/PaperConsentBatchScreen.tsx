import { z } from "zod";

import { DateTimeField } from "@/components/forms/DateTimeField";
import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { Card } from "@/components/ui/Card";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useToday } from "@/hooks/academyTime";
import { useApiForm } from "@/hooks/forms";
import { useScreenExit } from "@/hooks/screenExit";
import type { StackScreenProps } from "@/navigation/types";
import { addPaperConsents } from "@/queries/students";
import { showSnackbar } from "@/state/snackbarStore";
import { formatCount } from "@/utils/text";

import { paperConsentSchema } from "../forms/schemas";

const batchSchema = z.object({
  signed_on: z.string(),
  consents: z.array(
    paperConsentSchema.omit({ signed_on: true }).extend({ student_id: z.string() }),
  ),
});

export function PaperConsentBatchScreen({ route }: StackScreenProps<"PaperConsentBatch">) {
  const { popToScreen } = useScreenExit();
  const { students } = route.params;
  const today = useToday();
  const form = useApiForm({
    schema: batchSchema,
    defaultValues: {
      signed_on: today,
      consents: students.map(({ id }) => ({ student_id: id, guardian_name: "" })),
    },
    onSubmit: async (batch) => {
      await addPaperConsents(batch);
      showSnackbar(`${formatCount(batch.consents.length, "paper consent")} recorded`);
      popToScreen("Tabs");
    },
  });

  return (
    <FormScreen
      overline="Step 2 of 2"
      title="Paper consents"
      form={form}
      submitLabel={`Record ${formatCount(students.length, "consent")}`}
    >
      <Card>
        <DateTimeField
          control={form.control}
          name="signed_on"
          label="Signed on"
          hint="Keep the forms. They let staff record, and show nothing to parents."
          mode="date"
        />
      </Card>
      <SectionHeading title="Who signed?" />
      <Card>
        {students.map((student, index) => (
          <TextField
            key={student.id}
            control={form.control}
            name={`consents.${index}.guardian_name`}
            label={`Guardian of ${student.name}`}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType={index < students.length - 1 ? "next" : "done"}
            submitBehavior={index < students.length - 1 ? "submit" : "blurAndSubmit"}
            onSubmitEditing={() => form.setFocus(`consents.${index + 1}.guardian_name`)}
          />
        ))}
      </Card>
    </FormScreen>
  );
}

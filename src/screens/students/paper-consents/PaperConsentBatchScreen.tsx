import { plural, t } from "@lingui/core/macro";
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

import { createPaperConsentSchema } from "../forms/schemas";

function createBatchSchema() {
  return z.object({
    signed_on: z.string(),
    consents: z.array(
      createPaperConsentSchema().omit({ signed_on: true }).extend({ student_id: z.string() }),
    ),
  });
}

export function PaperConsentBatchScreen({ route }: StackScreenProps<"PaperConsentBatch">) {
  const { popToScreen } = useScreenExit();
  const { students } = route.params;
  const today = useToday();
  const form = useApiForm({
    schema: createBatchSchema(),
    defaultValues: {
      signed_on: today,
      consents: students.map(({ id }) => ({ student_id: id, guardian_name: "" })),
    },
    onSubmit: async (batch) => {
      await addPaperConsents(batch);
      showSnackbar(
        plural(
          { consentCount: batch.consents.length },
          { one: "# paper consent recorded", other: "# paper consents recorded" },
        ),
      );
      popToScreen("Tabs");
    },
  });

  return (
    <FormScreen
      overline={t`Step 2 of 2`}
      title={t`Paper consents`}
      form={form}
      submitLabel={plural(
        { consentCount: students.length },
        { one: "Record # consent", other: "Record # consents" },
      )}
    >
      <Card>
        <DateTimeField
          control={form.control}
          name="signed_on"
          label={t`Signed on`}
          hint={t`Keep the forms. They let staff record attendance and grades. To see those, a parent must still consent in the app.`}
          mode="date"
        />
      </Card>
      <SectionHeading title={t`Who signed?`} />
      <Card>
        {students.map((student, index) => (
          <TextField
            key={student.id}
            control={form.control}
            name={`consents.${index}.guardian_name`}
            label={t`Guardian of ${{ studentName: student.name }}`}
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

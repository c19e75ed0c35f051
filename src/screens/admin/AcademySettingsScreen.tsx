import { z } from "zod";

import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { TimezoneField } from "@/components/forms/TimezoneField";
import { Card } from "@/components/ui/Card";
import { useAcademy } from "@/hooks/account";
import { useApiForm } from "@/hooks/forms";
import { useScreenExit } from "@/hooks/screenExit";
import { updateAcademy } from "@/queries/academy";
import { showSnackbar } from "@/state/snackbarStore";
import { createIntegerSchema } from "@/utils/integerSchemas";
import { createNameSchema, createTextSchema, MAX_PHONE_NUMBER_LENGTH } from "@/utils/schemas";

const MAX_GRACE_MINUTES = 120;

const settingsSchema = z.object({
  name: createNameSchema("Enter the academy’s name."),
  phone_number: createTextSchema(MAX_PHONE_NUMBER_LENGTH),
  late_grace_min: createIntegerSchema(0, MAX_GRACE_MINUTES),
  timezone: z.string(),
});

export function AcademySettingsScreen() {
  const { closeScreen } = useScreenExit();
  const academy = useAcademy();
  const form = useApiForm({
    schema: settingsSchema,
    defaultValues: { ...academy, late_grace_min: String(academy.late_grace_min) },
    onSubmit: async (settings) => {
      await updateAcademy(settings);
      showSnackbar("Academy settings saved");
      closeScreen();
    },
  });

  return (
    <FormScreen overline="Admin" title="Academy settings" form={form} submitLabel="Save settings">
      <Card>
        <TextField
          control={form.control}
          name="name"
          label="Academy name"
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("phone_number")}
        />
        <TextField
          control={form.control}
          name="phone_number"
          label="Phone number"
          hint="Optional. Parents can call it from the app."
          icon="phone-outline"
          inputMode="tel"
          autoComplete="tel"
        />
      </Card>
      <Card>
        <TextField
          control={form.control}
          name="late_grace_min"
          label="Grace period in minutes"
          hint="A student who arrives more than this long after the start is marked late."
          icon="timer-outline"
          inputMode="numeric"
        />
        <TimezoneField
          control={form.control}
          name="timezone"
          label="Time zone"
          hint="If you change it, upcoming lessons keep their clock times."
        />
      </Card>
    </FormScreen>
  );
}

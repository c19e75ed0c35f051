import { z } from "zod";

import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { TimezoneField } from "@/components/forms/TimezoneField";
import { Card } from "@/components/ui/Card";
import { useApiForm } from "@/hooks/forms";
import { createAcademy } from "@/queries/academy";
import { createNameSchema, createTextSchema, MAX_PHONE_NUMBER_LENGTH } from "@/utils/schemas";
import { getDeviceTimezone } from "@/utils/timezones";

const academySchema = z.object({
  name: createNameSchema("Enter the academy’s name."),
  admin_name: createNameSchema("Enter your name."),
  phone_number: createTextSchema(MAX_PHONE_NUMBER_LENGTH),
  timezone: z.string(),
});

export function CreateAcademyScreen() {
  const form = useApiForm({
    schema: academySchema,
    defaultValues: { name: "", admin_name: "", phone_number: "", timezone: getDeviceTimezone() },
    onSubmit: createAcademy,
  });

  return (
    <FormScreen overline="Set up" title="Your academy" form={form} submitLabel="Create academy">
      <Card>
        <TextField
          control={form.control}
          name="name"
          label="Academy name"
          hint="Parents see this name in the app."
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("admin_name")}
        />
        <TextField
          control={form.control}
          name="admin_name"
          label="Your name"
          hint="You will be the academy’s first admin."
          autoCapitalize="words"
          autoComplete="name"
        />
        <TextField
          control={form.control}
          name="phone_number"
          label="Academy’s phone number"
          hint="Optional. Parents can call it from the app."
          icon="phone-outline"
          inputMode="tel"
        />
        <TimezoneField
          control={form.control}
          name="timezone"
          label="Time zone"
          hint="Class times and alerts follow this clock."
        />
      </Card>
    </FormScreen>
  );
}

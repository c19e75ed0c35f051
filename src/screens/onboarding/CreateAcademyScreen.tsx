import { t } from "@lingui/core/macro";
import { z } from "zod";

import { FormScreen } from "@/components/forms/FormScreen";
import { PhoneField } from "@/components/forms/PhoneField";
import { TextField } from "@/components/forms/TextField";
import { TimezoneField } from "@/components/forms/TimezoneField";
import { Card } from "@/components/ui/Card";
import { useApiForm } from "@/hooks/forms";
import { createAcademy } from "@/queries/academy";
import { createNameSchema, createTextSchema, MAX_PHONE_NUMBER_LENGTH } from "@/utils/schemas";
import { getDeviceTimezone } from "@/utils/timezones";

function createAcademySchema() {
  return z.object({
    name: createNameSchema(t`Enter the academy’s name.`),
    admin_name: createNameSchema(t`Enter your name.`),
    phone_number: createTextSchema(MAX_PHONE_NUMBER_LENGTH),
    timezone: z.string(),
  });
}

export function CreateAcademyScreen() {
  const form = useApiForm({
    schema: createAcademySchema(),
    defaultValues: { name: "", admin_name: "", phone_number: "", timezone: getDeviceTimezone() },
    onSubmit: createAcademy,
  });

  return (
    <FormScreen
      overline={t({ message: "Set up", context: "create an academy" })}
      title={t({ message: "Your academy", context: "create an academy" })}
      form={form}
      submitLabel={t`Create academy`}
    >
      <Card>
        <TextField
          control={form.control}
          name="name"
          label={t`Academy name`}
          hint={t`Parents see this name in the app.`}
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("admin_name")}
        />
        <TextField
          control={form.control}
          name="admin_name"
          label={t`Your name`}
          hint={t`You will be the academy’s first admin.`}
          autoCapitalize="words"
          autoComplete="name"
        />
        <PhoneField
          control={form.control}
          name="phone_number"
          label={t`Academy’s phone number`}
          hint={t`Optional. Parents can call it from the app.`}
        />
        <TimezoneField
          control={form.control}
          name="timezone"
          label={t`Time zone`}
          hint={t`Class times and alerts follow this clock.`}
        />
      </Card>
    </FormScreen>
  );
}

import { t } from "@lingui/core/macro";
import { useWatch } from "react-hook-form";
import { z } from "zod";

import { ChoiceField } from "@/components/forms/ChoiceField";
import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { Card } from "@/components/ui/Card";
import { useApiForm } from "@/hooks/forms";
import { useScreenExit } from "@/hooks/screenExit";
import { inviteStaffMember } from "@/queries/staff";
import { showSnackbar } from "@/state/snackbarStore";
import { createNameSchema, emailSchema } from "@/utils/schemas";
import { getStaffRoleDescription, listStaffRoleOptions } from "@/utils/staffRoles";

function createInvitationSchema() {
  return z.object({
    display_name: createNameSchema(t`Enter their name.`),
    email: emailSchema,
    role: z.enum(["teacher", "admin"]),
  });
}

export function InviteStaffScreen() {
  const { closeScreen } = useScreenExit();
  const form = useApiForm({
    schema: createInvitationSchema(),
    defaultValues: { display_name: "", email: "", role: "teacher" },
    onSubmit: async (values) => {
      await inviteStaffMember(values);
      showSnackbar(t`We’ll send the invitation to ${{ email: values.email }}`);
      closeScreen();
    },
  });
  const role = useWatch({ control: form.control, name: "role" });

  return (
    <FormScreen
      overline={t`Teachers and admins`}
      title={t`New invitation`}
      form={form}
      submitLabel={t`Send invitation`}
    >
      <Card>
        <TextField
          control={form.control}
          name="display_name"
          label={t`Name`}
          hint={t`Parents see this name on feedback and meetings.`}
          autoCapitalize="words"
          autoComplete="off"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("email")}
        />
        <TextField
          control={form.control}
          name="email"
          label={t`E-mail address`}
          hint={t`They sign in with this address and have 14 days to accept.`}
          icon="email-outline"
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
      </Card>
      <Card>
        <ChoiceField
          control={form.control}
          name="role"
          label={t`Role`}
          hint={getStaffRoleDescription(role)}
          options={listStaffRoleOptions()}
        />
      </Card>
    </FormScreen>
  );
}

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
import { STAFF_ROLES } from "@/utils/staffRoles";

const ROLE_OPTIONS = Object.entries(STAFF_ROLES).map(([value, { label }]) => ({ value, label }));

const invitationSchema = z.object({
  display_name: createNameSchema("Enter their name."),
  email: emailSchema,
  role: z.enum(["teacher", "admin"]),
});

export function InviteStaffScreen() {
  const { closeScreen } = useScreenExit();
  const form = useApiForm({
    schema: invitationSchema,
    defaultValues: { display_name: "", email: "", role: "teacher" },
    onSubmit: async (values) => {
      await inviteStaffMember(values);
      showSnackbar(`We’ll send the invitation to ${values.email}`);
      closeScreen();
    },
  });
  const role = useWatch({ control: form.control, name: "role" });

  return (
    <FormScreen
      overline="Teachers and admins"
      title="New invitation"
      form={form}
      submitLabel="Send invitation"
    >
      <Card>
        <TextField
          control={form.control}
          name="display_name"
          label="Name"
          hint="Parents see this name on feedback and meetings."
          autoCapitalize="words"
          autoComplete="off"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("email")}
        />
        <TextField
          control={form.control}
          name="email"
          label="E-mail address"
          hint="They sign in with this address and have 14 days to accept."
          icon="email-outline"
          placeholder="name@example.com"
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
          label="Role"
          hint={STAFF_ROLES[role].description}
          options={ROLE_OPTIONS}
        />
      </Card>
    </FormScreen>
  );
}

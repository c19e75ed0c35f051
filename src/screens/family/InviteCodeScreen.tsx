import { z } from "zod";

import { ChoiceField } from "@/components/forms/ChoiceField";
import { CodeField } from "@/components/forms/CodeField";
import { FormScreen } from "@/components/forms/FormScreen";
import { Card, ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useAccount } from "@/hooks/account";
import { useApiForm } from "@/hooks/forms";
import { useScreenExit } from "@/hooks/screenExit";
import { redeemInviteCode } from "@/queries/family";
import { createCodeSchema } from "@/utils/schemas";

const RELATIONS = ["Mother", "Father", "Other guardian"];

const redemptionSchema = z.object({
  code: createCodeSchema(8, "Enter the 8 characters of your code."),
  relation: z.string().min(1, "Choose your relation to the child."),
});

export function InviteCodeScreen() {
  const { replaceScreen } = useScreenExit();
  const { role } = useAccount();
  const form = useApiForm({
    schema: redemptionSchema,
    defaultValues: { code: "", relation: "" },
    async onSubmit(values) {
      const child = await redeemInviteCode(values);
      // For a new account, the parent tabs replace this screen and open Consent themselves.
      if (role === "parent") {
        replaceScreen("Consent", { studentId: child.id });
      }
    },
  });

  return (
    <FormScreen overline="Invite code" title="Add a child" form={form} submitLabel="Continue">
      <Card>
        <CodeField
          control={form.control}
          name="code"
          label="Invite code"
          hint="8 letters and digits, from your academy."
          placeholder="XXXX-XXXX"
          autoComplete="off"
          keyboardType="ascii-capable"
        />
        <ChoiceField
          control={form.control}
          name="relation"
          label="You are the child’s"
          options={RELATIONS.map((relation) => ({ value: relation, label: relation }))}
        />
      </Card>
      <ListCard>
        <ListRow
          leading={<IconTile icon="ticket-confirmation-outline" />}
          title="One code for each guardian"
          description="A code works once and expires after 14 days. Ask the front desk for a new one."
        />
      </ListCard>
    </FormScreen>
  );
}

import { msg, t } from "@lingui/core/macro";
import { Platform } from "react-native";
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

// A Korean keyboard would compose the letters of the code into Hangul.
const LATIN_KEYBOARD = Platform.OS === "android" ? "visible-password" : "ascii-capable";

// The server stores the key, and translates it for each reader.
const RELATION_LABELS = {
  Mother: msg`Mother`,
  Father: msg`Father`,
  "Other guardian": msg`Other guardian`,
};

function createRedemptionSchema() {
  return z.object({
    code: createCodeSchema(8, t`Enter the 8 characters of your code.`),
    relation: z.string().min(1, t`Choose your relation to the child.`),
  });
}

export function InviteCodeScreen() {
  const { replaceScreen } = useScreenExit();
  const { role } = useAccount();
  const form = useApiForm({
    schema: createRedemptionSchema(),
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
    <FormScreen
      overline={t`Invite code`}
      title={t`Add a child`}
      form={form}
      submitLabel={t`Continue`}
    >
      <Card>
        <CodeField
          control={form.control}
          name="code"
          label={t`Invite code`}
          hint={t`8 letters and digits, from your academy.`}
          placeholder="XXXX-XXXX"
          autoComplete="off"
          keyboardType={LATIN_KEYBOARD}
        />
        <ChoiceField
          control={form.control}
          name="relation"
          label={t`You are the child’s`}
          options={Object.entries(RELATION_LABELS).map(([value, label]) => ({
            value,
            label: t(label),
          }))}
        />
      </Card>
      <ListCard>
        <ListRow
          leading={<IconTile icon="ticket-confirmation-outline" />}
          title={t`One code for each guardian`}
          description={t`A code works once and expires after 14 days. Ask the front desk for a new one.`}
        />
      </ListCard>
    </FormScreen>
  );
}

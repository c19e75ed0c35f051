import { t } from "@lingui/core/macro";
import { z } from "zod";

import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { Card } from "@/components/ui/Card";
import { useApiForm } from "@/hooks/forms";
import { useScreenExit } from "@/hooks/screenExit";
import type { StackScreenProps } from "@/navigation/types";
import { rejectDeletionRequest } from "@/queries/privacy";
import { showSnackbar } from "@/state/snackbarStore";
import { createTextSchema, MAX_NOTE_LENGTH } from "@/utils/schemas";

function createRejectionSchema() {
  return z.object({
    reason: createTextSchema(MAX_NOTE_LENGTH).min(1, t`Give the parent a reason.`),
  });
}

export function DeletionRejectionScreen({ route }: StackScreenProps<"DeletionRejection">) {
  const { popToScreen } = useScreenExit();
  const form = useApiForm({
    schema: createRejectionSchema(),
    defaultValues: { reason: "" },
    onSubmit: async ({ reason }) => {
      await rejectDeletionRequest(route.params.requestId, reason);
      showSnackbar(t`Request rejected`);
      popToScreen("DeletionRequests");
    },
  });

  return (
    <FormScreen
      overline={t`Deletion request`}
      title={t`Reject request`}
      form={form}
      submitLabel={t`Reject and tell the parent`}
    >
      <Card>
        <TextField
          control={form.control}
          name="reason"
          label={t`Reason`}
          hint={t`The parent gets this by e-mail and sees it in the app. Nothing is deleted.`}
          multiline
          autoFocus
        />
      </Card>
    </FormScreen>
  );
}

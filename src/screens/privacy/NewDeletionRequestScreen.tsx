import { createDeletionRequest } from "@/hooks/deletion";
import type { StackScreenProps } from "@/navigation/stack";
import { showSnackbar } from "@/state/snackbarStore";
import { getFirstName } from "@/utils/text";

import { Consequences, PARENT_ACCOUNT_CONSEQUENCES, STUDENT_CONSEQUENCES } from "./Consequences";
import { DeletionForm } from "./DeletionForm";

export function NewDeletionRequestScreen({
  navigation,
  route,
}: StackScreenProps<"NewDeletionRequest">) {
  const { child } = route.params;

  async function handleConfirm(confirmation: string) {
    await createDeletionRequest({ student_id: child?.id ?? null, confirmation });
    showSnackbar("Request sent to the academy");
    navigation.goBack();
  }

  return (
    <DeletionForm
      overline="Request deletion"
      title={child ? `${getFirstName(child.name)}’s data` : "Your account"}
      submitLabel="Request deletion"
      onConfirm={handleConfirm}
    >
      <Consequences
        {...(child ? STUDENT_CONSEQUENCES : PARENT_ACCOUNT_CONSEQUENCES)}
        timing="The academy answers within 30 days. You can cancel until then; afterwards it cannot be undone."
      />
    </DeletionForm>
  );
}

import { Banner } from "@/components/ui/Banner";
import { useAccount } from "@/hooks/account";
import { useScreenExit } from "@/hooks/screenExit";
import type { StackScreenProps } from "@/navigation/types";
import { createDeletionRequest } from "@/queries/privacy";
import { showSnackbar } from "@/state/snackbarStore";
import { RECORDING_RULE } from "@/utils/consentTexts";

import { Consequences, PARENT_ACCOUNT_CONSEQUENCES, STUDENT_CONSEQUENCES } from "./Consequences";
import { DeletionForm } from "./DeletionForm";

export function NewDeletionRequestScreen({ route }: StackScreenProps<"NewDeletionRequest">) {
  const { closeScreen } = useScreenExit();
  const { child } = route.params;
  const { children } = useAccount();
  const endsRequiredConsent =
    child === null && children.some(({ requires_consent }) => requires_consent);

  async function handleConfirm(confirmation: string) {
    await createDeletionRequest({ student_id: child?.id ?? null, confirmation });
    showSnackbar("Request sent to the academy");
    closeScreen();
  }

  return (
    <DeletionForm
      overline="Request deletion"
      title={child ? `${child.name}’s data` : "Your account"}
      submitLabel="Request deletion"
      onConfirm={handleConfirm}
    >
      {endsRequiredConsent && (
        <Banner tone="warning" icon="shield-alert-outline" message={RECORDING_RULE} />
      )}
      <Consequences
        {...(child ? STUDENT_CONSEQUENCES : PARENT_ACCOUNT_CONSEQUENCES)}
        timing="The academy answers within 30 days. You can cancel until then; afterwards it cannot be undone."
      />
    </DeletionForm>
  );
}

import { t } from "@lingui/core/macro";

import { Banner } from "@/components/ui/Banner";
import { useAccount } from "@/hooks/account";
import { useScreenExit } from "@/hooks/screenExit";
import type { StackScreenProps } from "@/navigation/types";
import { createDeletionRequest } from "@/queries/privacy";
import { showSnackbar } from "@/state/snackbarStore";
import { getRecordingRule } from "@/utils/consentTexts";

import { Consequences, getParentAccountConsequences, getStudentConsequences } from "./Consequences";
import { DeletionForm } from "./DeletionForm";

export function NewDeletionRequestScreen({ route }: StackScreenProps<"NewDeletionRequest">) {
  const { closeScreen } = useScreenExit();
  const { child } = route.params;
  const { children } = useAccount();
  const endsRequiredConsent =
    child === null && children.some(({ requires_consent }) => requires_consent);

  async function handleConfirm(confirmation: string) {
    await createDeletionRequest({ student_id: child?.id ?? null, confirmation });
    showSnackbar(t`Request sent to the academy`);
    closeScreen();
  }

  return (
    <DeletionForm
      overline={t`Request deletion`}
      title={child ? t`${{ name: child.name }}’s data` : t`Your account`}
      submitLabel={t`Request deletion`}
      onConfirm={handleConfirm}
    >
      {endsRequiredConsent && (
        <Banner tone="warning" icon="shield-alert-outline" message={getRecordingRule()} />
      )}
      <Consequences
        {...(child ? getStudentConsequences() : getParentAccountConsequences())}
        timing={t`The academy answers within 30 days. You can cancel until then; afterwards it cannot be undone.`}
      />
    </DeletionForm>
  );
}

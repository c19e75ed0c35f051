import { t } from "@lingui/core/macro";

import { IconButton } from "@/components/ui/IconButton";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useIsAdmin } from "@/hooks/account";
import { useRemovePaperConsent } from "@/queries/students";
import type { StudentPaperConsent } from "@/services/generated/api.schemas";
import { requestConfirmation } from "@/state/confirmationStore";
import { getRecordingRule } from "@/utils/consentTexts";
import { formatFullDate } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

interface PaperConsentRowProps {
  studentId: string;
  paperConsent: StudentPaperConsent;
}

export function PaperConsentRow({ studentId, paperConsent }: PaperConsentRowProps) {
  const isAdmin = useIsAdmin();
  const removeConsent = useRemovePaperConsent(studentId);

  function confirmRemoval() {
    requestConfirmation({
      title: t`End the paper consent?`,
      message: getRecordingRule(),
      confirmLabel: t`End consent`,
      isDestructive: true,
      onConfirm: removeConsent.mutate,
    });
  }

  const removeButton = isAdmin && (
    <IconButton
      icon="close"
      aria-label={t`End paper consent`}
      variant="trailing"
      requiresConnection
      disabled={removeConsent.isPending}
      onPress={confirmRemoval}
    />
  );
  return (
    <ListRow
      leading={<IconTile icon="file-sign" tone="success" />}
      title={t`Signed paper consent`}
      description={joinDetails(paperConsent.guardian_name, formatFullDate(paperConsent.signed_on))}
      trailing={removeButton}
    />
  );
}

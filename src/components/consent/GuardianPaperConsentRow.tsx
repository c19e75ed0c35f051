import { t } from "@lingui/core/macro";

import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useEndPaperConsent } from "@/queries/family";
import type { Child } from "@/services/generated/api.schemas";
import { requestConfirmation } from "@/state/confirmationStore";
import { prependRecordingRule } from "@/utils/consentTexts";

export function GuardianPaperConsentRow({ child }: { child: Child }) {
  const endPaperConsent = useEndPaperConsent(child.id);

  function confirmEnding() {
    requestConfirmation({
      title: t`End the paper consent?`,
      message: prependRecordingRule(
        child,
        t`The records are kept, and consent given in the app does not change.`,
      ),
      confirmLabel: t`End paper consent`,
      isDestructive: true,
      onConfirm: endPaperConsent.mutate,
    });
  }

  return (
    <ListRow
      leading={<IconTile icon="file-sign" />}
      title={t`Paper consent on file`}
      description={t`A signed form lets staff record attendance and grades.`}
      accessory={
        <Button
          label={t({ message: "End", context: "end a consent" })}
          aria-label={t`End paper consent for ${{ name: child.name }}`}
          variant="secondary"
          isCompact
          requiresConnection
          isLoading={endPaperConsent.isPending}
          onPress={confirmEnding}
        />
      }
    />
  );
}

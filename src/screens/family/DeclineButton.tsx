import { t } from "@lingui/core/macro";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { useScreenExit } from "@/hooks/screenExit";
import { useEndPaperConsent } from "@/queries/family";
import type { Child } from "@/services/generated/api.schemas";
import { requestConfirmation } from "@/state/confirmationStore";
import { prependRecordingRule } from "@/utils/consentTexts";

export function DeclineButton({ child }: { child: Child }) {
  const { closeScreen } = useScreenExit();
  const endPaperConsent = useEndPaperConsent(child.id);
  const label = t({ message: "Decline", context: "refuse consent" });
  const title = t`Decline for ${{ name: child.name }}?`;
  const message = prependRecordingRule(
    child,
    t`${{ name: child.name }}’s data stays hidden from you.`,
  );

  function confirmDecline() {
    if (child.has_paper_consent) {
      const paperConsentNote = t`The academy also has a paper consent on file, which applies until it is ended.`;
      requestConfirmation({
        title,
        message: `${message} ${paperConsentNote}`,
        confirmLabel: t`Decline, end paper consent`,
        isDestructive: true,
        onConfirm: () => endPaperConsent.mutate(undefined, { onSuccess: closeScreen }),
        alternative: { label: t`Decline, keep paper consent`, onPress: closeScreen },
      });
    } else if (child.requires_consent) {
      requestConfirmation({ title, message, confirmLabel: label, onConfirm: closeScreen });
    } else {
      closeScreen();
    }
  }

  return (
    <Button
      label={label}
      variant="secondary"
      isLoading={endPaperConsent.isPending}
      style={styles.button}
      onPress={confirmDecline}
    />
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});

import { t } from "@lingui/core/macro";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { useAnswerPhotoConsent } from "@/queries/family";
import type { Child } from "@/services/generated/api.schemas";
import { requestConfirmation } from "@/state/confirmationStore";

import { PhotoConsentTerms } from "./PhotoConsentTerms";

interface PhotoConsentSheetProps {
  child: Child;
  onClose: () => void;
}

export function PhotoConsentSheet({ child, onClose }: PhotoConsentSheetProps) {
  const agreement = useAnswerPhotoConsent(child.id, "agree", onClose);
  const refusal = useAnswerPhotoConsent(child.id, "refuse", onClose);
  // The account changes before the write's refetch ends, which must not swap the buttons.
  const [hadAgreed] = useState(child.photo_consent_status === "agreed");

  function confirmWithdrawal() {
    requestConfirmation({
      title: t`Stop photos of ${{ name: child.name }}?`,
      message: t`No more photos are added. The academy keeps the earlier ones, but they leave this phone and you no longer see them. You can allow photos again later.`,
      confirmLabel: t`Stop photos`,
      isDestructive: true,
      onConfirm: () => refusal.mutate(),
    });
  }

  return (
    <Sheet overline={child.name} title={t`Project photos`} onClose={onClose}>
      <PhotoConsentTerms childName={child.name} />
      {hadAgreed ? (
        <Button
          label={t`Stop photos`}
          variant="danger"
          requiresConnection
          isLoading={refusal.isPending}
          onPress={confirmWithdrawal}
        />
      ) : (
        <Row wraps>
          <Button
            label={t`No photos`}
            variant="secondary"
            requiresConnection
            disabled={agreement.isPending}
            isLoading={refusal.isPending}
            style={styles.button}
            onPress={() => refusal.mutate()}
          />
          <Button
            label={t`Allow photos`}
            requiresConnection
            disabled={refusal.isPending}
            isLoading={agreement.isPending}
            style={styles.button}
            onPress={() => agreement.mutate()}
          />
        </Row>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});

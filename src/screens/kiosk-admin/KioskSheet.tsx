import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useResumeKiosk, useRevokeKiosk } from "@/queries/kiosks";
import type { Kiosk } from "@/services/generated/api.schemas";
import { requestConfirmation } from "@/state/confirmationStore";
import { formatTime } from "@/utils/dates";

export function KioskSheet({ kiosk, onClose }: { kiosk: Kiosk; onClose: () => void }) {
  const navigation = useNavigation();
  const resumeKiosk = useResumeKiosk(onClose);
  const revokeKiosk = useRevokeKiosk();

  function openRenameForm() {
    onClose();
    navigation.navigate("RenameKiosk", { kiosk });
  }

  function confirmRevocation() {
    requestConfirmation({
      title: t`Revoke “${{ kioskName: kiosk.name }}”?`,
      message: t`It stops checking children in at once, and the device can be used as usual again. Its check-ins are kept.`,
      confirmLabel: t`Revoke`,
      isDestructive: true,
      onConfirm: () => revokeKiosk.mutate(kiosk.id),
    });
  }

  return (
    <Sheet overline={t`Kiosk`} title={kiosk.name} onClose={onClose}>
      {kiosk.paused_until && (
        <>
          <Banner
            tone="warning"
            icon="timer-sand"
            message={t`Too many wrong numbers were typed, so the keypad is paused until ${{ time: formatTime(kiosk.paused_until) }}.`}
          />
          <Button
            label={t`Resume now`}
            icon="play-outline"
            requiresConnection
            isLoading={resumeKiosk.isPending}
            onPress={() => resumeKiosk.mutate(kiosk.id)}
          />
        </>
      )}
      <Button
        label={t`Rename`}
        icon="pencil-outline"
        variant="secondary"
        requiresConnection
        onPress={openRenameForm}
      />
      <Button
        label={t`Revoke kiosk`}
        icon="power-plug-off-outline"
        variant="danger"
        requiresConnection
        isLoading={revokeKiosk.isPending}
        onPress={confirmRevocation}
      />
    </Sheet>
  );
}

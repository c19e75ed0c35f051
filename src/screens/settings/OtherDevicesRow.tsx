import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useSignOutOtherDevices } from "@/queries/session";
import { requestConfirmation } from "@/state/confirmationStore";

export function OtherDevicesRow() {
  const signOut = useSignOutOtherDevices();

  function confirmSignOut() {
    requestConfirmation({
      title: "Sign out your other phones?",
      message: "Their alerts stop now, and their saved data is removed when they next connect.",
      confirmLabel: "Sign them out",
      isDestructive: true,
      onConfirm: signOut.mutate,
    });
  }

  return (
    <ListRow
      leading={<IconTile icon="cellphone-remove" />}
      title="Sign out other phones"
      description="If one is lost or no longer yours"
      requiresConnection
      disabled={signOut.isPending}
      onPress={confirmSignOut}
    />
  );
}

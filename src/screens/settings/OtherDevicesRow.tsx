import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useFetchPasskeys, useSignOutOtherDevices } from "@/queries/session";
import { requestConfirmation } from "@/state/confirmationStore";

const TITLE = "Sign out your other phones?";
const MESSAGE =
  "Their alerts stop now, and their saved data is removed as soon as they are online.";

export function OtherDevicesRow() {
  const signOut = useSignOutOtherDevices();

  function confirmSignOut() {
    requestConfirmation({
      title: TITLE,
      message: MESSAGE,
      confirmLabel: "Sign them out",
      isDestructive: true,
      onConfirm: () => signOut.mutate({ deletes_passkeys: false }),
    });
  }

  function confirmSignOutWithPasskeys() {
    requestConfirmation({
      title: TITLE,
      message: `${MESSAGE}\n\nWhoever can unlock a lost phone can sign in again with its passkey, unless you remove your passkeys too.`,
      confirmLabel: "Sign out, remove passkeys",
      isDestructive: true,
      onConfirm: () => signOut.mutate({ deletes_passkeys: true }),
      alternative: {
        label: "Sign out, keep passkeys",
        onPress: () => signOut.mutate({ deletes_passkeys: false }),
      },
    });
  }

  const fetchPasskeys = useFetchPasskeys((passkeys) =>
    passkeys.length > 0 ? confirmSignOutWithPasskeys() : confirmSignOut(),
  );

  return (
    <ListRow
      leading={<IconTile icon="cellphone-remove" />}
      title="Sign out other phones"
      description="If one is lost or no longer yours"
      requiresConnection
      disabled={fetchPasskeys.isPending || signOut.isPending}
      onPress={() => fetchPasskeys.mutate()}
    />
  );
}

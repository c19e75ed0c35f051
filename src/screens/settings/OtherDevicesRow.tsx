import { t } from "@lingui/core/macro";

import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useFetchPasskeys, useSignOutOtherDevices } from "@/queries/session";
import { requestConfirmation } from "@/state/confirmationStore";

export function OtherDevicesRow() {
  const signOut = useSignOutOtherDevices();
  const title = t`Sign out your other phones?`;
  const message = t`Their alerts stop now, and Codetrail’s saved data is removed as soon as they are online.`;

  function confirmSignOut() {
    requestConfirmation({
      title,
      message,
      confirmLabel: t`Sign them out`,
      isDestructive: true,
      onConfirm: () => signOut.mutate({ deletes_passkeys: false }),
    });
  }

  function confirmSignOutWithPasskeys() {
    const passkeyWarning = t`Whoever can unlock a lost phone can sign in again with its passkey, unless you remove your passkeys too.`;
    requestConfirmation({
      title,
      message: `${message}\n\n${passkeyWarning}`,
      confirmLabel: t`Sign out, remove passkeys`,
      isDestructive: true,
      onConfirm: () => signOut.mutate({ deletes_passkeys: true }),
      alternative: {
        label: t`Sign out, keep passkeys`,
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
      title={t`Sign out other phones`}
      description={t`If one is lost or no longer yours`}
      requiresConnection
      disabled={fetchPasskeys.isPending || signOut.isPending}
      onPress={() => fetchPasskeys.mutate()}
    />
  );
}

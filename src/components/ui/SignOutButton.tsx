import { t } from "@lingui/core/macro";

import { useSignOut } from "@/queries/session";
import { requestConfirmation } from "@/state/confirmationStore";

import { Button } from "./Button";

export function SignOutButton() {
  const signOut = useSignOut();

  function confirmSignOut() {
    requestConfirmation({
      title: t`Sign out?`,
      message: t`Alerts stop on this phone, and Codetrail’s saved data is removed from it.`,
      confirmLabel: t`Sign out`,
      isDestructive: true,
      onConfirm: signOut.mutate,
    });
  }

  return (
    <Button
      label={t`Sign out`}
      icon="logout"
      variant="secondary"
      isLoading={signOut.isPending}
      onPress={confirmSignOut}
    />
  );
}

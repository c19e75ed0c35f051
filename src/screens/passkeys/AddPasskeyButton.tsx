import { t } from "@lingui/core/macro";

import { Button } from "@/components/ui/Button";
import { useAddPasskey } from "@/queries/passkeys";

export function AddPasskeyButton() {
  const addPasskey = useAddPasskey();
  return (
    <Button
      label={t`Add a passkey`}
      icon="fingerprint"
      requiresConnection
      isLoading={addPasskey.isPending}
      onPress={() => addPasskey.mutate()}
    />
  );
}

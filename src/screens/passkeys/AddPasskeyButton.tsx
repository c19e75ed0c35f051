import { Button } from "@/components/ui/Button";
import { useAddPasskey } from "@/queries/passkeys";

export function AddPasskeyButton() {
  const addPasskey = useAddPasskey();
  return (
    <Button
      label="Add a passkey"
      icon="fingerprint"
      requiresConnection
      isLoading={addPasskey.isPending}
      onPress={() => addPasskey.mutate()}
    />
  );
}

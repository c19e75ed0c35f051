import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { usePasskeySignIn } from "@/hooks/passkeys";

export function PasskeySignInButton() {
  const { signIn, isPending, errorMessage } = usePasskeySignIn();
  return (
    <>
      <Button
        label="Use a passkey"
        icon="fingerprint"
        variant="secondary"
        isLoading={isPending}
        onPress={signIn}
      />
      {errorMessage !== null && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          message={errorMessage}
          action={{ label: "Try again", onPress: signIn }}
        />
      )}
    </>
  );
}

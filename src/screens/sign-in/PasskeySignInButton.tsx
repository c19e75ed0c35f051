import { ErrorBanner } from "@/components/states/ErrorBanner";
import { Button } from "@/components/ui/Button";
import { usePasskeySignIn } from "@/hooks/passkeys";

export function PasskeySignInButton() {
  const { signIn, isPending, errorMessage } = usePasskeySignIn();
  return (
    <>
      {errorMessage !== null && <ErrorBanner message={errorMessage} onRetry={signIn} />}
      <Button
        label="Use a passkey"
        icon="fingerprint"
        variant="secondary"
        isLoading={isPending}
        onPress={signIn}
      />
    </>
  );
}

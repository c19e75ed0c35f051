import { useMutation } from "@tanstack/react-query";

import { useAdapters } from "@/adapters/AdaptersContext";
import { useActionMutation } from "@/hooks/mutations";
import * as api from "@/services/generated/api";
import type { EmailCodeVerification } from "@/services/generated/api.schemas";
import { claimPasskeyOffer } from "@/services/passkeys";
import { signOut, startSession } from "@/services/session";
import { useSessionStore } from "@/state/sessionStore";
import { showSnackbar } from "@/state/snackbarStore";

export function requestEmailCode(email: string): Promise<void> {
  return api.requestEmailCode({ email });
}

export function useResendEmailCode() {
  return useActionMutation(requestEmailCode, () => showSnackbar("We sent you a new code."));
}

export function useEmailCodeSignIn(): (verification: EmailCodeVerification) => Promise<void> {
  const adapters = useAdapters();
  return async (verification) => {
    const { token } = await api.verifyEmailCode(verification);
    const isPasskeyOfferOpen = await claimPasskeyOffer(token, adapters.passkeyAuthenticator);
    useSessionStore.setState({ isPasskeyOfferOpen });
    await startSession(token, adapters);
  };
}

export function useSignOut() {
  const adapters = useAdapters();
  return useMutation({ mutationFn: () => signOut(adapters) });
}

export function useSignOutOtherDevices() {
  return useActionMutation(
    () => api.deleteOtherSessions(),
    () => showSnackbar("Your other phones are signed out"),
  );
}

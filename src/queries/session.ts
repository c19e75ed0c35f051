import { t } from "@lingui/core/macro";
import { useMutation } from "@tanstack/react-query";

import { useAdapters } from "@/adapters/AdaptersContext";
import { showErrorSnackbar, useActionMutation } from "@/hooks/mutations";
import * as api from "@/services/generated/api";
import type {
  DeleteOtherSessionsParams,
  EmailCodeRequestPurpose,
  EmailCodeVerification,
  Passkey,
} from "@/services/generated/api.schemas";
import { claimPasskeyOffer } from "@/services/passkeys";
import { signOut, startSession } from "@/services/session";
import { useSessionStore } from "@/state/sessionStore";
import { showSnackbar } from "@/state/snackbarStore";

export function requestEmailCode(email: string, purpose?: EmailCodeRequestPurpose): Promise<void> {
  return api.requestEmailCode({ email, purpose });
}

export function useResendEmailCode(purpose: EmailCodeRequestPurpose) {
  return useActionMutation(
    (email: string) => requestEmailCode(email, purpose),
    () => showSnackbar(t`We sent you a new code.`),
  );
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

/** Bypasses the cache, because the device to sign out can have added a passkey. */
export function useFetchPasskeys(onSuccess: (passkeys: Passkey[]) => void) {
  return useMutation({
    mutationFn: () => api.listPasskeys(),
    onSuccess,
    onError: showErrorSnackbar,
  });
}

export function useSignOutOtherDevices() {
  return useActionMutation(
    (options: DeleteOtherSessionsParams) => api.deleteOtherSessions(options),
    (_, { deletes_passkeys }) =>
      showSnackbar(
        deletes_passkeys
          ? t`Your other phones are signed out, and your passkeys are removed`
          : t`Your other phones are signed out`,
      ),
  );
}

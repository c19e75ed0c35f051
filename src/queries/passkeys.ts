import { t } from "@lingui/core/macro";
import { useMutation } from "@tanstack/react-query";

import { useAdapters } from "@/adapters/AdaptersContext";
import { MissingBiometricsError } from "@/adapters/passkeyErrors";
import { performWrite, useActionMutation } from "@/hooks/mutations";
import { useScreenQuery } from "@/hooks/screenQuery";
import * as api from "@/services/generated/api";
import { createPasskey, createPasskeySession } from "@/services/passkeys";
import { startSession } from "@/services/session";
import { closePasskeyOffer } from "@/state/sessionStore";
import { showSnackbar } from "@/state/snackbarStore";
import { ApiError, isUnreachableError } from "@/utils/apiError";
import { getErrorMessage } from "@/utils/errorMessages";

export function usePasskeysQuery() {
  return useScreenQuery({ queryKey: ["passkeys"], queryFn: () => api.listPasskeys() });
}

export function useAddPasskey() {
  const { passkeyAuthenticator } = useAdapters();
  return useMutation({
    mutationFn: () => performWrite(createPasskey(passkeyAuthenticator)),
    onSuccess(passkey) {
      if (passkey !== null) {
        closePasskeyOffer();
        showSnackbar(t`Passkey added`);
      }
    },
    onError: (error) =>
      showSnackbar(
        describeFailure(
          error,
          t`This phone couldn’t add a passkey. It may already have one, or need a screen lock.`,
        ),
      ),
  });
}

export function useDeletePasskey() {
  return useActionMutation(api.deletePasskey, () => showSnackbar(t`Passkey removed`));
}

export function usePasskeySignIn() {
  const adapters = useAdapters();
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      const session = await createPasskeySession(adapters.passkeyAuthenticator);
      if (session !== null) {
        await startSession(session.token, adapters);
      }
    },
  });
  return {
    signIn: () => mutate(),
    isPending,
    isUnreachable: isUnreachableError(error),
    errorMessage:
      error &&
      describeFailure(
        error,
        t`We couldn’t find a passkey on this phone. Sign in with an e-mail code, then add one in Settings.`,
      ),
  };
}

function describeFailure(error: Error, authenticatorMessage: string): string {
  if (error instanceof MissingBiometricsError) {
    return t`Passkeys need Face ID or Touch ID. Turn it on in your iPhone’s Settings, or use e-mail codes.`;
  }
  return error instanceof ApiError ? getErrorMessage(error) : authenticatorMessage;
}

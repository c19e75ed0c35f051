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
import { ApiError, getErrorMessage, isUnreachableError } from "@/utils/apiError";

const CREATION_FAILURE_MESSAGE =
  "This phone couldn’t add a passkey. It may already have one, or need a screen lock.";
const MISSING_BIOMETRICS_MESSAGE =
  "Passkeys need Face ID or Touch ID. Turn it on in your iPhone’s Settings, or use e-mail codes.";
const SIGN_IN_FAILURE_MESSAGE =
  "We couldn’t find a passkey on this phone. Sign in with an e-mail code, then add one in Settings.";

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
        showSnackbar("Passkey added");
      }
    },
    onError: (error) => showSnackbar(describeFailure(error, CREATION_FAILURE_MESSAGE)),
  });
}

export function useDeletePasskey() {
  return useActionMutation(api.deletePasskey, () => showSnackbar("Passkey removed"));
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
    errorMessage: error && describeFailure(error, SIGN_IN_FAILURE_MESSAGE),
  };
}

function describeFailure(error: Error, authenticatorMessage: string): string {
  if (error instanceof MissingBiometricsError) {
    return MISSING_BIOMETRICS_MESSAGE;
  }
  return error instanceof ApiError ? getErrorMessage(error) : authenticatorMessage;
}

import Constants from "expo-constants";
import { create, get, isSupported } from "react-native-passkeys";

import type {
  PasskeyAssertion,
  PasskeyAttestation,
  PasskeyRegistrationOptions,
  PasskeySignInOptions,
} from "@/services/generated/api.schemas";

import { MissingBiometricsError } from "./passkeyErrors";

// The native modules reject with "User cancelled …" on iOS and "UserCancelled" on Android.
const CANCELLATION_MESSAGE = /user ?cancelled/i;
const MISSING_BIOMETRICS_MESSAGE = /Biometrics must be enabled/;

/** The system's passkey dialogs. A credential is null if the user cancels. */
export interface PasskeyAuthenticator {
  deviceName: string | undefined;
  isAvailable: () => Promise<boolean>;
  createCredential: (options: PasskeyRegistrationOptions) => Promise<PasskeyAttestation | null>;
  getCredential: (options: PasskeySignInOptions) => Promise<PasskeyAssertion | null>;
}

export const passkeyAuthenticator: PasskeyAuthenticator = {
  deviceName: Constants.deviceName,
  isAvailable: async () => isSupported(),
  createCredential: (options) => create(options).catch(handleNativeError),
  getCredential: (options) => get(options).catch(handleNativeError),
};

function handleNativeError(error: unknown): null {
  if (CANCELLATION_MESSAGE.test(String(error))) {
    return null;
  }
  if (MISSING_BIOMETRICS_MESSAGE.test(String(error))) {
    throw new MissingBiometricsError();
  }
  throw error;
}

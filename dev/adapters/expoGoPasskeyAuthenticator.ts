import type { PasskeyAuthenticator } from "@/adapters/passkeyAuthenticator";
import { showSnackbar } from "@/state/snackbarStore";

/** Expo Go lacks the native module of react-native-passkeys, so importing that package throws. */
export const expoGoPasskeyAuthenticator: PasskeyAuthenticator = {
  deviceName: "Expo Go",
  isAvailable: async () => false,
  createCredential: reportUnavailability,
  getCredential: reportUnavailability,
};

async function reportUnavailability(): Promise<null> {
  showSnackbar("Expo Go can’t use passkeys. Use a development build or the browser preview.");
  return null;
}

import type { PasskeyAuthenticator } from "@/adapters/passkeyAuthenticator";

export const browserPasskeyAuthenticator: PasskeyAuthenticator = {
  deviceName: "Browser",
  async isAvailable() {
    return isSecureContext && PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable();
  },
  async createCredential(options) {
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(options);
    return serializeCredential(navigator.credentials.create({ publicKey }));
  },
  async getCredential(options) {
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(options);
    return serializeCredential(navigator.credentials.get({ publicKey }));
  },
};

async function serializeCredential<Json>(
  request: Promise<Credential | null>,
): Promise<Json | null> {
  try {
    return JSON.parse(JSON.stringify(await request));
  } catch (error) {
    // A browser reports a cancelled dialog as NotAllowedError.
    if (error instanceof DOMException && error.name === "NotAllowedError") {
      return null;
    }
    throw error;
  }
}

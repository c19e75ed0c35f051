import { t } from "@lingui/core/macro";

import type { PasskeyAuthenticator } from "@/adapters/passkeyAuthenticator";

import * as api from "./generated/api";
import type { Passkey, Session } from "./generated/api.schemas";

/** Returns whether to offer a passkey to the account of `token`, whose session has not started. */
export async function claimPasskeyOffer(
  token: string,
  authenticator: PasskeyAuthenticator,
): Promise<boolean> {
  try {
    if (!(await authenticator.isAvailable())) {
      return false;
    }
    const offer = await api.claimPasskeyOffer({ headers: { Authorization: `Bearer ${token}` } });
    return offer.should_offer;
  } catch {
    // The e-mail code is already consumed, so this failure must not fail the sign-in.
    return false;
  }
}

/** Returns null if the user cancels. */
export async function createPasskey(authenticator: PasskeyAuthenticator): Promise<Passkey | null> {
  const options = await api.createPasskeyRegistrationOptions();
  const credential = await authenticator.createCredential(options);
  const name = authenticator.deviceName || t({ message: "Phone", context: "name of a device" });
  return credential && api.registerPasskey({ name, credential });
}

/** Returns null if the user cancels. */
export async function createPasskeySession(
  authenticator: PasskeyAuthenticator,
): Promise<Session | null> {
  const options = await api.createPasskeySignInOptions();
  const credential = await authenticator.getCredential(options);
  return credential && api.verifyPasskey(credential);
}

import type {
  Passkey,
  PasskeyRegistrationOptions,
  PasskeySignInOptions,
} from "@/services/generated/api.schemas";

export function buildPasskey(): Passkey {
  return {
    id: "iphone",
    name: "iPhone",
    created_at: "2026-06-01T15:00:00+09:00",
    last_used_at: null,
  };
}

export function buildSignInOptions(): PasskeySignInOptions {
  return {
    challenge: "sign-in-challenge",
    timeout: 60_000,
    rpId: "api.academy.example",
    userVerification: "required",
  };
}

export function buildRegistrationOptions(): PasskeyRegistrationOptions {
  return {
    challenge: "registration-challenge",
    timeout: 60_000,
    rp: { id: "api.academy.example", name: "Codetrail" },
    user: { id: "grace", name: "grace@example.com", displayName: "Grace Park" },
    pubKeyCredParams: [{ type: "public-key", alg: -7 }],
    excludeCredentials: [],
    authenticatorSelection: {
      residentKey: "required",
      requireResidentKey: true,
      userVerification: "required",
    },
    attestation: "none",
  };
}

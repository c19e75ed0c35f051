import type { Page } from "@playwright/test";

import { getText, pressControl } from "./actions";

/** Gives the page a platform authenticator that verifies the user without a dialog. */
export async function addVirtualAuthenticator(page: Page) {
  const client = await page.context().newCDPSession(page);
  await client.send("WebAuthn.enable");
  await client.send("WebAuthn.addVirtualAuthenticator", {
    options: {
      protocol: "ctap2",
      transport: "internal",
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

export async function openPasskeys(page: Page) {
  await pressControl(page, "Settings");
  await pressControl(page, /^Passkeys/);
}

export async function addPasskey(page: Page) {
  await pressControl(page, "Add a passkey");
  await getText(page, "Passkey added").waitFor();
}

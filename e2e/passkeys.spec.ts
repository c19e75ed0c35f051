import { expect } from "@playwright/test";

import { createSession, generateEmail } from "./support/accounts";
import { confirmDialog, getText, pressControl, signInWithEmailCode } from "./support/actions";
import { test } from "./support/fixtures";
import { addPasskey, addVirtualAuthenticator, openPasskeys } from "./support/passkeys";
import { signOutFromSettings } from "./support/settings";

test("a passkey from the offer signs in without an address", async ({ openApp }) => {
  const email = generateEmail();
  const page = await openApp();
  await addVirtualAuthenticator(page);
  await signInWithEmailCode(page, email);
  await addPasskey(page);
  await pressControl(page, "Settings");
  await signOutFromSettings(page);

  await pressControl(page, "Use a passkey");

  await pressControl(page, "Settings");
  await expect(getText(page, email)).toBeVisible();
});

test("a declined offer is not repeated at the next sign-in", async ({ openApp }) => {
  const email = generateEmail();
  const page = await openApp();
  await addVirtualAuthenticator(page);
  await signInWithEmailCode(page, email);
  await pressControl(page, "Not now");
  await pressControl(page, "Settings");
  await signOutFromSettings(page);

  await signInWithEmailCode(page, email);

  await expect(getText(page, "Welcome")).toBeVisible();
});

test("a passkey that was removed in Settings is rejected", async ({ openApp }) => {
  const page = await openApp(await createSession());
  await addVirtualAuthenticator(page);
  await openPasskeys(page);
  await addPasskey(page);
  await pressControl(page, "Remove Browser");
  await confirmDialog(page, "Remove");
  await getText(page, "No passkeys yet").waitFor();
  await pressControl(page, "Back");
  await signOutFromSettings(page);

  await pressControl(page, "Use a passkey");

  await expect(getText(page, /^That passkey didn’t work/)).toBeVisible();
});

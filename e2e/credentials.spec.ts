import { expect } from "@playwright/test";

import { createSession, fetchEmailCode, fetchEmails, generateEmail } from "./support/accounts";
import { confirmDialog, enterText, getText, pressControl } from "./support/actions";
import { test } from "./support/fixtures";
import { addPasskey, addVirtualAuthenticator, openPasskeys } from "./support/passkeys";

test("a new address replaces the old one, which is notified", async ({ openApp }) => {
  const session = await createSession();
  const newEmail = generateEmail();
  const page = await openApp(session);

  await pressControl(page, "Settings");
  await pressControl(page, /^E-mail address/);
  await enterText(page, "New e-mail address", newEmail);
  await pressControl(page, "E-mail me a code");
  await getText(page, "Check your e-mail").waitFor();
  await enterText(page, "Address change code", await fetchEmailCode(newEmail));

  await getText(page, "E-mail address changed").waitFor();
  await expect(getText(page, newEmail)).toBeVisible();
  await expect.poll(async () => (await fetchEmails(session.email))[0].body).toContain(newEmail);
});

test("a lost phone closes its screen and cannot use its passkey", async ({ openApp }) => {
  const session = await createSession();
  const lostPage = await openApp(session);
  await addVirtualAuthenticator(lostPage);
  await openPasskeys(lostPage);
  await addPasskey(lostPage);
  const page = await openApp(await createSession(session.email));

  await pressControl(page, "Settings");
  await pressControl(page, /^Sign out other phones/);
  await confirmDialog(page, "Sign out, remove passkeys");

  await pressControl(lostPage, "Use a passkey");
  await expect(getText(lostPage, /^That passkey didn’t work/)).toBeVisible();
});

import { expect } from "@playwright/test";

import { createAdminSession, generateEmail } from "./support/accounts";
import { getControl, getText, pressControl, signInWithEmailCode } from "./support/actions";
import { test } from "./support/fixtures";
import { signOutFromSettings } from "./support/settings";

test("the session persists after a restart", async ({ openApp }) => {
  const page = await openApp();
  await signInWithEmailCode(page, generateEmail());
  await getText(page, "Welcome").waitFor();

  await page.reload();

  await expect(getText(page, "Welcome")).toBeVisible();
});

test("sign-out removes the session and the cache from storage", async ({ openApp }) => {
  const page = await openApp(await createAdminSession());
  await pressControl(page, "Settings");

  await signOutFromSettings(page);

  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual(["api-url"]);
});

test("the development entry signs in to a seeded account", async ({ openApp }) => {
  const page = await openApp();

  await pressControl(page, "Test logins");
  await pressControl(page, /^Parent of two/);

  await expect(getControl(page, "Home", "tab")).toBeVisible();
});

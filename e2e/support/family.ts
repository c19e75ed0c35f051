import type { Page } from "@playwright/test";

import { enterText, pressControl } from "./actions";

export async function submitInviteCode(page: Page, code: string) {
  await enterText(page, "Invite code", code);
  await pressControl(page, "Mother", "radio");
  await pressControl(page, "Continue");
}

export async function submitConsent(page: Page) {
  await enterText(page, "Guardian’s full name", "Grace Park");
  await pressControl(page, /legal guardian/, "checkbox");
  await pressControl(page, "Agree");
}

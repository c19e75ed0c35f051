import type { Page } from "@playwright/test";

import { confirmDialog, pressControl } from "./actions";

export async function signOutFromSettings(page: Page) {
  await pressControl(page, "Sign out");
  await confirmDialog(page, "Sign out");
}

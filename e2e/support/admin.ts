import type { Page } from "@playwright/test";

import { openTab, pressControl } from "./actions";

/** Opens the Admin tab and presses each of `rowNames` in turn. */
export async function openAdminRows(page: Page, ...rowNames: RegExp[]) {
  await openTab(page, "Admin");
  for (const rowName of rowNames) {
    await pressControl(page, rowName);
  }
}

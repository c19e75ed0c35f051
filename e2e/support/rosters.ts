import type { Page } from "@playwright/test";

import { pressControl } from "./actions";

/** Presses "Choose a file" and picks a CSV file with `lines`. */
export async function chooseRosterFile(page: Page, lines: string[]) {
  const fileChooser = page.waitForEvent("filechooser");
  await pressControl(page, "Choose a file");
  const buffer = Buffer.from(lines.join("\r\n"));
  await (await fileChooser).setFiles({ name: "roster.csv", mimeType: "text/csv", buffer });
}

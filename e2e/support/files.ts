import type { Page } from "@playwright/test";
import { readFile } from "node:fs/promises";

import { pressControl } from "./actions";

/** Presses the button that opens a file picker, and picks a file with `name` and `buffer`. */
export async function pickFile(page: Page, buttonName: string, name: string, buffer: Buffer) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressControl(page, buttonName),
  ]);
  await fileChooser.setFiles({ name, mimeType: "application/octet-stream", buffer });
}

/** Presses the button that starts a download. `content` has one character per byte. */
export async function downloadFile(page: Page, buttonName: string | RegExp) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressControl(page, buttonName),
  ]);
  const content = await readFile(await download.path(), "latin1");
  return { name: download.suggestedFilename(), content };
}

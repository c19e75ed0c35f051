import type { Page } from "@playwright/test";

import { pickFile } from "./files";

/** Presses "Choose a file" and picks a CSV file with `lines`. */
export function chooseRosterFile(page: Page, lines: string[]) {
  return pickFile(page, "Choose a file", "roster.csv", Buffer.from(lines.join("\r\n")));
}

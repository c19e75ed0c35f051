import { expect, type Page } from "@playwright/test";
import { randomUUID } from "node:crypto";

import * as api from "@/services/generated/api";
import type { NoticeDraft } from "@/services/generated/api.schemas";

import type { Session } from "./accounts";
import { getText, openTab, pressControl } from "./actions";
import { pickFile } from "./files";

export function createNotice(staff: Session, fields: Partial<NoticeDraft> = {}) {
  return api.createNotice(
    {
      id: randomUUID(),
      type: "general",
      title: "Pick-up moves",
      body: "Please use the side door.",
      class_id: null,
      ...fields,
    },
    {},
    staff.options,
  );
}

export function attachFile(page: Page, name: string, buffer: Buffer) {
  return pickFile(page, "Add files", name, buffer);
}

/** Posts notices titled "Notice 1", "Notice 2" and so on. */
export async function createNumberedNotices(staff: Session, noticeCount: number) {
  for (let number = 1; number <= noticeCount; number += 1) {
    await createNotice(staff, { title: `Notice ${number}` });
  }
}

/** Scrolls down until `title` is visible. A virtualized list renders a row only near the viewport. */
export async function scrollToNotice(page: Page, title: string) {
  await page.mouse.move(160, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getText(page, title)).toBeInViewport({ timeout: 1000 });
  }).toPass();
}

export async function openNoticeEditor(page: Page, title: string) {
  await openTab(page, "Notices");
  await pressControl(page, new RegExp(title));
  await pressControl(page, /^Edit/);
}

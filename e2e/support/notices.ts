import type { Page } from "@playwright/test";
import { randomUUID } from "node:crypto";

import * as api from "@/services/generated/api";
import type { NoticeDraft } from "@/services/generated/api.schemas";

import type { Session } from "./accounts";
import { pressControl } from "./actions";
import { getAcademyDate } from "./clock";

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
    staff.options,
  );
}

export async function attachFile(page: Page, name: string, buffer: Buffer) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressControl(page, "Add files"),
  ]);
  await fileChooser.setFiles({ name, mimeType: "application/octet-stream", buffer });
}

/** Returns the fields of a class that meets once a week, starting tomorrow. */
export function buildWeeklySchedule() {
  const isoWeekday = new Date(getAcademyDate(1)).getUTCDay() || 7;
  return { weekdays: [isoWeekday], start_time: "16:00", end_time: "18:00" };
}

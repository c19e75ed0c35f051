import type { Page } from "@playwright/test";
import { randomUUID } from "node:crypto";

import * as api from "@/services/generated/api";
import type { NoticeDraft } from "@/services/generated/api.schemas";

import type { Session } from "./accounts";
import { getAcademyDate } from "./clock";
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
    staff.options,
  );
}

export function attachFile(page: Page, name: string, buffer: Buffer) {
  return pickFile(page, "Add files", name, buffer);
}

/** Returns the fields of a class that meets once a week, starting tomorrow. */
export function buildWeeklySchedule() {
  const isoWeekday = new Date(getAcademyDate(1)).getUTCDay() || 7;
  return { weekdays: [isoWeekday], start_time: "16:00", end_time: "18:00" };
}

import type { Page } from "@playwright/test";

import type { Session } from "./accounts";
import { getControl } from "./actions";
import { getAcademyDate, getAcademyTime } from "./clock";
import { registerPushDevice } from "./pushes";
import { createEnrolledFamily, createStudent } from "./students";

/** Like `createEnrolledFamily`, with a push device. The grace period is 10 minutes. */
export async function createFamilyWithLesson({ startOffsetMinutes = 30 } = {}) {
  const family = await createEnrolledFamily({ start_time: getAcademyTime(startOffsetMinutes) });
  await registerPushDevice(family.parent);
  return family;
}

export function createClassmate(admin: Session, classId: string, name: string) {
  return createStudent(admin, {
    name,
    class_id: classId,
    paper_consent: { guardian_name: "Anna Kim", signed_on: getAcademyDate() },
  });
}

/** Locates the row on Today whose text starts with `name` and `statusPattern`. */
export function getTodayRow(page: Page, name: string, statusPattern: string) {
  return getControl(page, new RegExp(`^${name} ${statusPattern}`));
}

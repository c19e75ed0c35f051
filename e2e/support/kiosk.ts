import type { Page } from "@playwright/test";

import * as api from "@/services/generated/api";

import type { Session } from "./accounts";
import { confirmDialog, enterText, getText, pressControl } from "./actions";

/** Completes the setup form that is open on `page`. */
export async function startKiosk(page: Page) {
  await enterText(page, "Name", "Front door");
  await pressControl(page, "Start kiosk");
  await confirmDialog(page, "Start kiosk");
  await getText(page, "Type your number").waitFor();
}

export async function typeNumber(page: Page, number: string) {
  for (const digit of number) {
    await pressControl(page, digit);
  }
}

export async function fetchStudentNumber(staff: Session, studentId: string) {
  const profile = await api.getStudentProfile(studentId, staff.options);
  return profile.student_number;
}

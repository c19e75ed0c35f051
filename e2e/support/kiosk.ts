import type { Page } from "@playwright/test";

import * as api from "@/services/generated/api";

import type { Session } from "./accounts";
import { confirmDialog, enterText, getText, pressControl } from "./actions";
import { API_URL } from "./environment";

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

/** Looks up consecutive numbers, of which every tenth counts as wrong, until the kiosk pauses. */
export async function pauseKiosk(token: string) {
  const options = { baseURL: API_URL, headers: { Authorization: `Bearer ${token}` } };
  let isPaused = false;
  for (let number = 0; !isPaused; number++) {
    const error = await api
      .lookUpNumber({ number: String(number) }, options)
      .catch((error) => error);
    isPaused = error.status === 429;
  }
}

export async function fetchStudentNumber(staff: Session, studentId: string) {
  const profile = await api.getStudentProfile(studentId, staff.options);
  return profile.student_number;
}

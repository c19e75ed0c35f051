import { expect } from "@playwright/test";

import * as api from "@/services/generated/api";

import { fetchEmails, type Session } from "./support/accounts";
import { getControl, getText, pressControl } from "./support/actions";
import { getAcademyTime } from "./support/clock";
import { test } from "./support/fixtures";
import { fetchPushes, fetchPushTitles, launchFromPush, registerPushDevice } from "./support/pushes";
import { signOutFromSettings } from "./support/settings";
import { createConsentedParent, createEnrolledFamily, createStudent } from "./support/students";

/** Returns the parent of Mina and Jun, who has a device. Their class is past its grace period. */
async function createLateSiblings() {
  const family = await createEnrolledFamily({ start_time: getAcademyTime(-30) });
  const { admin, courseClass, student: mina } = family;
  const jun = await createStudent(admin, { name: "Jun Park", class_id: courseClass.id });
  const parent = await createConsentedParent(admin, mina.id, jun.id);
  await registerPushDevice(parent);
  return { admin, parent, mina, jun };
}

async function fetchEmailSubjects(session: Session) {
  const emails = await fetchEmails(session.email);
  return emails.map((email) => email.subject);
}

test("the second child's push opens that child's Attendance from a cold start", async ({
  openApp,
}) => {
  const { admin, parent, jun } = await createLateSiblings();
  const page = await openApp(parent);
  await getControl(page, "Mina Park. Switch child").waitFor();
  await api.recordArrival({ student_id: jun.id }, admin.options);
  await expect.poll(() => fetchPushTitles(parent)).toContain("Jun Park arrived late");
  const pushes = await fetchPushes(parent);

  await launchFromPush(
    page,
    pushes.find((push) => push.type === "late"),
  );

  await expect(getControl(page, "Attendance", "heading")).toBeVisible();
  await expect(getControl(page, "Jun Park. Switch child")).toBeVisible();
  await expect(getText(page, /^Late \d\d:\d\d$/)).toBeVisible();
});

test("after signing out, a late alert goes by e-mail and not to the device", async ({
  openApp,
}) => {
  const { admin, parent, mina } = await createLateSiblings();
  const page = await openApp(parent);
  await pressControl(page, "Settings");
  const signOutResponse = page.waitForResponse(/\/auth\/session$/);
  await signOutFromSettings(page);
  await signOutResponse;

  await api.recordArrival({ student_id: mina.id }, admin.options);

  await expect.poll(() => fetchEmailSubjects(parent)).toContain("Mina Park arrived late");
  expect(await fetchPushTitles(parent)).not.toContain("Mina Park arrived late");
});

test("a toggle in Settings is saved on the server", async ({ openApp }) => {
  const { parent } = await createEnrolledFamily();
  const page = await openApp(parent);
  await pressControl(page, "Settings");
  await pressControl(page, /^Notifications/);

  await pressControl(page, "Arrival", "switch");

  await expect
    .poll(() => api.listNotificationPreferences(parent.options))
    .toContainEqual({ type: "arrival", enabled: false });
});

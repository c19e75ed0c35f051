import { expect } from "@playwright/test";

import * as api from "@/services/generated/api";

import { createAdminSession, createSession } from "./support/accounts";
import { getText, pressControl } from "./support/actions";
import { openAdminRows } from "./support/admin";
import { createFamilyWithLesson } from "./support/attendance";
import { test } from "./support/fixtures";
import { fetchStudentNumber, startKiosk, typeNumber } from "./support/kiosk";
import { fetchPushes } from "./support/pushes";

async function openKiosk(openApp, adminEmail: string) {
  const page = await openApp(await createSession(adminEmail));
  await openAdminRows(page, /^Kiosks/, /^Use this device/);
  await startKiosk(page);
  return page;
}

test("kiosk: a typed number checks the child in and sends the parent a push", async ({
  openApp,
}) => {
  const { admin, parent, student } = await createFamilyWithLesson({ startOffsetMinutes: -15 });
  const page = await openKiosk(openApp, admin.email);
  await page.reload();

  await typeNumber(page, await fetchStudentNumber(admin, student.id));
  await pressControl(page, "I’m here");

  await expect(getText(page, "Welcome, Mina Park!")).toBeVisible();
  await expect
    .poll(() => fetchPushes(parent))
    .toMatchObject([{ type: "late", title: "Mina Park arrived late" }]);
});

test("kiosk: a revoked device returns to sign-in, not to the admin's session", async ({
  openApp,
}) => {
  const admin = await createAdminSession();
  const page = await openKiosk(openApp, admin.email);
  await typeNumber(page, "1");
  const [kiosk] = await api.listKiosks(admin.options);

  await api.revokeKiosk(kiosk.id, admin.options);
  await typeNumber(page, "234");
  await pressControl(page, "Go to sign-in");
  await page.reload();

  await expect(getText(page, "E-mail me a code")).toBeVisible();
});

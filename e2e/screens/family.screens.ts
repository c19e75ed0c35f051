import * as api from "@/services/generated/api";

import { createAdminSession, createSession } from "../support/accounts";
import { getText, openTab, pressControl } from "../support/actions";
import { submitInviteCode } from "../support/family";
import { test } from "../support/fixtures";
import { createInviteCode, createStudent } from "../support/students";
import { captureDialog, captureInvalidState, captureScreen } from "./capture";
import { getSeededSession } from "./seededSessions";

test("linking a child", async ({ openApp }) => {
  const admin = await createAdminSession();
  const student = await createStudent(admin);
  const page = await openApp(await createSession());
  await pressControl(page, "Enter invite code");
  await captureScreen(page, "invite-code");

  await submitInviteCode(page, "WXYZ-9999");
  await getText(page, "Code invalid or expired").waitFor();
  await captureInvalidState(page, "invite-code");

  await submitInviteCode(page, await createInviteCode(admin, student.id));
  await getText(page, "Your consent").waitFor();
  await captureScreen(page, "consent");

  await pressControl(page, "Agree");
  await captureInvalidState(page, "consent");

  await pressControl(page, "Decline");
  await captureScreen(page, "consent-declined");
  for (const tabName of ["Attendance", "Results", "Messages"]) {
    await openTab(page, tabName);
    await captureScreen(page, `${tabName.toLowerCase()}-no-consent`);
  }

  const { guardians } = await api.getStudentProfile(student.id, admin.options);
  await api.unlinkGuardian(guardians[0].guardian_link_id, admin.options);
  await getText(page, "No child linked").waitFor();
  await captureScreen(page, "no-child");
});

test("parent settings", async ({ openApp }) => {
  const page = await openApp(getSeededSession("parent"));
  await pressControl(page, /Switch child$/);
  await captureScreen(page, "child-switcher");
  await pressControl(page, "Close");

  await pressControl(page, "Settings");
  await captureScreen(page, "settings");

  await captureDialog(page, "settings-withdraw", "Withdraw consent for Mina Park");
  await captureDialog(page, "settings-other-phones", /^Sign out other phones/);
  await captureDialog(page, "settings-sign-out", "Sign out");
});

test("staff settings", async ({ openApp }) => {
  const page = await openApp(getSeededSession("teacher"));
  await pressControl(page, "Settings");
  await captureScreen(page, "settings-staff");

  await pressControl(page, /teacher@example.com/);
  await captureScreen(page, "settings-name");
  await pressControl(page, "Back");

  await page.context().setOffline(true);
  await getText(page, /^Offline — /).waitFor();
  await captureScreen(page, "settings-offline");
});

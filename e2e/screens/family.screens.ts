import * as api from "@/services/generated/api";

import { createAdminSession, createSession, generateEmail } from "../support/accounts";
import { confirmDialog, enterText, getText, openTab, pressControl } from "../support/actions";
import { getAcademyDate } from "../support/clock";
import { submitInviteCode } from "../support/family";
import { test } from "../support/fixtures";
import { addPasskey, addVirtualAuthenticator, openPasskeys } from "../support/passkeys";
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

  await captureDialog(page, "consent-decline", "Decline");
  const paperConsent = { guardian_name: "Sam Park", signed_on: getAcademyDate(-1) };
  await api.addPaperConsent(student.id, paperConsent, admin.options);
  await getText(page, "Paper consent on file").scrollIntoViewIfNeeded();
  await captureScreen(page, "consent-paper");
  await captureDialog(page, "consent-decline-paper", "Decline");

  await pressControl(page, "Decline");
  await confirmDialog(page, "Decline, keep paper consent");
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

test("credentials", async ({ openApp }) => {
  const page = await openApp(await createSession());
  await addVirtualAuthenticator(page);
  await openPasskeys(page);
  await addPasskey(page);
  await pressControl(page, "Back");
  await captureDialog(page, "settings-other-phones-passkeys", /^Sign out other phones/);

  await pressControl(page, /^E-mail address/);
  await captureScreen(page, "settings-email");
  await pressControl(page, "E-mail me a code");
  await captureInvalidState(page, "settings-email");

  await enterText(page, "New e-mail address", generateEmail());
  await pressControl(page, "E-mail me a code");
  await enterText(page, "Address change code", "000000");
  await getText(page, "That code is wrong or has expired.").waitFor();
  await captureInvalidState(page, "settings-email-code");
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

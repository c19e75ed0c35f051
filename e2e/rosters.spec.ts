import { expect } from "@playwright/test";

import * as api from "@/services/generated/api";

import {
  createAdminSession,
  createSession,
  EMAIL_POLL_OPTIONS,
  fetchEmails,
  generateEmail,
} from "./support/accounts";
import { enterText, getControl, getText, openTab, pressControl } from "./support/actions";
import { createClass, createCourse } from "./support/courses";
import { test } from "./support/fixtures";
import { chooseRosterFile } from "./support/rosters";
import { createStudent, openStudent } from "./support/students";
import { createTapCounter } from "./support/taps";

async function fetchInviteCodes(email: string) {
  const messages = await fetchEmails(email);
  return messages.flatMap(({ body }) => body.match(/\w{8}(?= \(until)/g) ?? []);
}

test("roster import: 150 students are imported and their guardians invited in 5 taps", async ({
  openApp,
}) => {
  const admin = await createAdminSession();
  const course = await createCourse(admin);
  await createClass(admin, { course_id: course.id, name: "Class 0" });
  await createClass(admin, { course_id: course.id, name: "Class 1" });
  const emails = Array.from({ length: 75 }, generateEmail);
  const lines = Array.from(
    { length: 150 },
    (_, index) =>
      `${index + 1};Student ${index};14.03.2016;Class ${index % 2};child${index}@example.com;Vale, Ines <${emails[index % 75]}>;NULL`,
  );
  const header = "No;Name (child);Date of birth;Class;Email (student);Email (parent);Dad email";
  const otherLines = ["151;Ken Moss;;Class 0", "152", ";Total: 151 students"];
  const page = await openApp(admin);
  const getTapCount = await createTapCounter(page);

  await openTab(page, "Students");
  await pressControl(page, "Import students");
  await chooseRosterFile(page, [header, ";Monday groups", ...lines, ...otherLines]);
  await pressControl(page, "Import 150 students");
  await pressControl(page, "Invite 75 guardians");

  await expect(getText(page, "150 students")).toBeVisible();
  expect(await getTapCount()).toBe(5);
  await expect.poll(() => fetchInviteCodes(emails[74]), EMAIL_POLL_OPTIONS).toHaveLength(2);
});

test("roster import: pasted cells with unknown titles and an ambiguous date", async ({
  openApp,
}) => {
  const page = await openApp(await createAdminSession());
  await openTab(page, "Students");
  await pressControl(page, "Import a roster");
  await enterText(page, "Or paste cells", "Kid\tBirthday\nZoë Müller\t03/04/2015");
  await pressControl(page, "Preview pasted cells");

  await pressControl(page, /^Kid/);
  await pressControl(page, "Name", "radio");
  await getText(page, "Columns: 2 of 2 used").waitFor();
  await pressControl(page, "3 April 2015", "radio");
  await pressControl(page, "Import 1 student");
  await pressControl(page, "Done");

  await pressControl(page, /^Zoë Müller/);
  await expect(getText(page, /3\sApril 2015/)).toBeVisible();
});

test("invitations: a guardian who is invited from the student's page receives a code", async ({
  openApp,
}) => {
  const admin = await createAdminSession();
  await createStudent(admin);
  const email = generateEmail();
  const page = await openApp(admin);
  await openStudent(page, "Mina Park");

  await pressControl(page, "Invite by e-mail");
  await enterText(page, "Guardian’s e-mail address", email);
  await pressControl(page, "Send invitation");

  await expect.poll(() => fetchInviteCodes(email), EMAIL_POLL_OPTIONS).toHaveLength(1);
});

/** Returns a guardian of Mina Park whose invitation has been delivered. */
async function createInvitedGuardian() {
  const admin = await createAdminSession();
  const student = await createStudent(admin);
  const parent = await createSession();
  await api.inviteGuardian(student.id, { email: parent.email }, admin.options);
  await expect.poll(() => fetchInviteCodes(parent.email), EMAIL_POLL_OPTIONS).toHaveLength(1);
  return { admin, student, parent };
}

test("invitations: Resend delivers another code", async ({ openApp }) => {
  const { admin, parent } = await createInvitedGuardian();
  const page = await openApp(admin);
  await openStudent(page, "Mina Park");

  await pressControl(page, `Resend to ${parent.email}`);

  await expect.poll(() => fetchInviteCodes(parent.email), EMAIL_POLL_OPTIONS).toHaveLength(2);
});

test("invitations: Students follows a guardian's status live", async ({ openApp }) => {
  const { admin, student, parent } = await createInvitedGuardian();
  const page = await openApp(admin);
  await openTab(page, "Students");
  await getControl(page, /^Mina Park.*Invited$/).waitFor();
  const [code] = await fetchInviteCodes(parent.email);

  await api.redeemInviteCode({ code, relation: "Mother" }, parent.options);
  await getControl(page, /^Mina Park.*Joined$/).waitFor();
  await api.grantConsent(student.id, { guardian_name: "Grace", text_version: 1 }, parent.options);

  await expect(getControl(page, /^Mina Park.*Consented$/)).toBeVisible();
});

test("paper consent is recorded for many students at once", async ({ openApp }) => {
  const admin = await createAdminSession();
  await createStudent(admin);
  await createStudent(admin, { name: "Leo Kim" });
  const page = await openApp(admin);
  await openTab(page, "Students");
  await expect(getText(page, "Consent missing")).toHaveCount(2);

  await pressControl(page, "Paper consents");
  await pressControl(page, "Select all");
  await pressControl(page, "Next: 2 students");
  await enterText(page, "Guardian of Leo Kim", "David Kim");
  await enterText(page, "Guardian of Mina Park", "Grace Park");
  await pressControl(page, "Record 2 consents");

  await getControl(page, /^Mina Park/).waitFor();
  await expect(getText(page, "Consent missing")).toHaveCount(0);
});

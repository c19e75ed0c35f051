import { expect } from "@playwright/test";

import * as api from "@/services/generated/api";

import { createSession } from "./support/accounts";
import { confirmDialog, getControl, getText, openTab, pressControl } from "./support/actions";
import { submitConsent, submitInviteCode } from "./support/family";
import { downloadFile } from "./support/files";
import { test } from "./support/fixtures";
import { createEnrolledFamily, createInviteCode, createStudent } from "./support/students";

test("acceptance 1: a parent links a child, agrees and sees an empty Home", async ({ openApp }) => {
  const { admin, courseClass } = await createEnrolledFamily();
  const student = await createStudent(admin, { name: "Leo Kim", class_id: courseClass.id });
  const page = await openApp(await createSession());

  await pressControl(page, "Enter invite code");
  await submitInviteCode(page, await createInviteCode(admin, student.id));
  await expect(getText(page, "Leo Kim, age 10")).toBeVisible();
  await submitConsent(page);

  await expect(getText(page, "Leo Kim")).toBeVisible();
  await expect(getText(page, "0%")).toBeVisible();
  await expect(getText(page, "No sessions yet")).toBeVisible();
});

test("acceptance 10: withdrawal hides the data and shows staff the badge", async ({ openApp }) => {
  const { teacher, parent } = await createEnrolledFamily();
  const staffPage = await openApp(teacher);
  await openTab(staffPage, "Students");
  const studentRow = getControl(staffPage, /^Mina Park Age/);
  await expect(studentRow).not.toContainText("Consent missing");
  const page = await openApp(parent);
  await getText(page, "Python Beginner").waitFor();

  await pressControl(page, "Settings");
  await pressControl(page, "Withdraw consent for Mina Park");
  await confirmDialog(page, "Withdraw consent");
  await pressControl(page, "Back");

  await expect(getText(page, "Mina Park’s data is hidden")).toBeVisible();
  await expect(page.getByText("Python Beginner")).toHaveCount(0);
  await expect(studentRow).toContainText("Consent missing");
});

test("renewed consent shows the data again", async ({ openApp }) => {
  const { student, parent } = await createEnrolledFamily();
  await api.withdrawConsent(student.id, parent.options);
  const page = await openApp(parent);

  await pressControl(page, "Review consent");
  await submitConsent(page);

  await expect(getText(page, "Python Beginner")).toBeVisible();
});

test("a child who is added in Settings becomes the selected child", async ({ openApp }) => {
  const { admin, parent } = await createEnrolledFamily();
  const sibling = await createStudent(admin, { name: "Jun Park" });
  const page = await openApp(parent);

  await pressControl(page, "Settings");
  await pressControl(page, "Add a child");
  await submitInviteCode(page, await createInviteCode(admin, sibling.id));
  await submitConsent(page);
  await getControl(page, "Withdraw consent for Jun Park").waitFor();
  await pressControl(page, "Back");

  await expect(getControl(page, "Jun Park. Switch child")).toBeVisible();
});

test("a parent downloads the child's data as a workbook", async ({ openApp }) => {
  const { parent } = await createEnrolledFamily();
  const page = await openApp(parent);
  await pressControl(page, "Settings");
  const workbook = await downloadFile(page, /^Download my child’s data/);

  expect(workbook.content).toContain("xl/workbook.xml");
});

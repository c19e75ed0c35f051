import { expect, type Page } from "@playwright/test";

import { confirmDialog, enterText, getText, openTab, pressControl } from "./support/actions";
import { createFamilyWithLesson, getTodayRow, reportAbsence } from "./support/attendance";
import { test } from "./support/fixtures";
import { fetchPushes, fetchPushTitles, launchFromPush, registerPushDevice } from "./support/pushes";

async function reportAbsenceForToday(page: Page) {
  await openTab(page, "Attendance");
  await pressControl(page, "Report an absence");
  await pressControl(page, /^Today/, "checkbox");
  await enterText(page, "Reason", "Family trip");
  await pressControl(page, "Send report");
}

test("absence reports: staff excuse a parent's report with one tap", async ({ openApp }) => {
  const { teacher, parent } = await createFamilyWithLesson();
  const parentPage = await openApp(parent);
  await reportAbsenceForToday(parentPage);

  await pressControl(await openApp(teacher), "Excuse Mina Park");

  await expect(getText(parentPage, "1 excused")).toBeVisible();
  await expect(getText(parentPage, "Family trip")).toBeVisible();
});

test("absence reports: a withdrawn report leaves Today", async ({ openApp }) => {
  const { teacher, parent } = await createFamilyWithLesson();
  const parentPage = await openApp(parent);
  await reportAbsenceForToday(parentPage);
  const deskPage = await openApp(teacher);
  await getTodayRow(deskPage, "Mina Park", "Absence reported").waitFor();

  await pressControl(parentPage, "Report an absence");
  await pressControl(parentPage, /^Withdraw the report/);
  await confirmDialog(parentPage, "Withdraw");

  await expect(getTodayRow(deskPage, "Mina Park", "Not arrived")).toBeVisible();
});

test("absence reports: the teacher's push leads to an answer for the parent", async ({
  openApp,
}) => {
  const { teacher, parent, student } = await createFamilyWithLesson();
  await registerPushDevice(teacher);
  await reportAbsence(parent, student.id);
  await expect.poll(() => fetchPushTitles(teacher)).toEqual(["Mina Park will be away"]);
  const [push] = await fetchPushes(teacher);
  const page = await openApp(teacher);

  await launchFromPush(page, push);
  await pressControl(page, "Excuse, Mina Park");

  await expect.poll(() => fetchPushTitles(parent)).toEqual(["Mina Park’s absence is excused"]);
});

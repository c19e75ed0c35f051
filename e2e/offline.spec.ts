import { expect, type Page } from "@playwright/test";

import * as api from "@/services/generated/api";

import { getControl, getText, openTab, pressControl, restartOffline } from "./support/actions";
import { API_URL } from "./support/environment";
import { test } from "./support/fixtures";
import { publishGrades } from "./support/grading";
import { signOutFromSettings } from "./support/settings";
import { waitForStoredQuery } from "./support/storage";
import { createEnrolledFamily } from "./support/students";

const OFFLINE_BANNER = /^Offline — updated \d\d:\d\d$/;
const PARENT_QUERY_NAMES = ["home", "attendance", "results", "messages-tab", "inbox"];

async function waitForPrefetch(page: Page) {
  for (const queryName of PARENT_QUERY_NAMES) {
    await waitForStoredQuery(page, queryName);
  }
}

test("acceptance 9: offline, Attendance shows cached data and Book Meeting is disabled", async ({
  openApp,
}) => {
  const { teacher, student, parent } = await createEnrolledFamily();
  await api.recordArrival({ student_id: student.id }, teacher.options);
  const page = await openApp(parent);
  await waitForPrefetch(page);

  await page.context().setOffline(true);
  await openTab(page, "Attendance");

  await expect(getText(page, "1 present")).toBeVisible();
  await expect(getText(page, OFFLINE_BANNER)).toBeVisible();
  await openTab(page, "Messages");
  await expect(getControl(page, "Book Meeting")).toBeDisabled();
});

test("a cold start without a network shows every parent tab", async ({ openApp }) => {
  const { parent } = await createEnrolledFamily();
  const page = await openApp(parent);
  await waitForPrefetch(page);

  await restartOffline(page);

  for (const tabName of ["Home", "Attendance", "Results", "Messages", "Notices"]) {
    await openTab(page, tabName);
    await page.getByRole("tab", { name: tabName, selected: true }).waitFor();
    await expect(getText(page, OFFLINE_BANNER), tabName).toBeVisible();
  }
});

test("a staff screen is available offline once it has been seen", async ({ openApp }) => {
  const { teacher } = await createEnrolledFamily();
  const page = await openApp(teacher);
  await openTab(page, "Students");
  await waitForStoredQuery(page, "students");

  await restartOffline(page);
  await openTab(page, "Students");

  await expect(getText(page, "Age 10 · Python Beginner A")).toBeVisible();
});

test("a server that never responds counts as offline after the timeout", async ({ openApp }) => {
  const { parent } = await createEnrolledFamily();
  const page = await openApp(parent);
  await waitForPrefetch(page);

  await page.route(`${API_URL}/**`, () => undefined);
  await page.reload();

  await expect(getText(page, "Python Beginner")).toBeVisible();
  await expect(getText(page, OFFLINE_BANNER)).toBeVisible({ timeout: 45_000 });
});

test("Home catches up by itself after reconnection", async ({ openApp }) => {
  const { teacher, course, courseClass, student, parent } = await createEnrolledFamily();
  const page = await openApp(parent);
  await waitForPrefetch(page);
  await restartOffline(page);
  await getText(page, OFFLINE_BANNER).waitFor();
  const units = [{ unit_id: course.units[0].id, status: "completed" }];
  await publishGrades(teacher, courseClass.id, [{ student_id: student.id, units }]);

  await page.unrouteAll();

  await expect(getText(page, "10%")).toBeVisible();
});

test("an offline sign-out ends the server session after reconnection", async ({ openApp }) => {
  const { parent } = await createEnrolledFamily();
  const page = await openApp(parent);
  await pressControl(page, "Settings");
  await page.context().setOffline(true);
  await signOutFromSettings(page);
  await getControl(page, "E-mail me a code").waitFor();

  await page.context().setOffline(false);

  await expect.poll(() => api.getAccount(parent.options).catch((error) => error.status)).toBe(401);
});

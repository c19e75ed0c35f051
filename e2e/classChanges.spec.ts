import { expect } from "@playwright/test";

import { getText, openTab, pickDateTime, pressControl } from "./support/actions";
import { openAdminRows } from "./support/admin";
import { getAcademyDate } from "./support/clock";
import { test } from "./support/fixtures";
import { createEnrolledFamily } from "./support/students";

const CLASS_ROWS = [/^Classes/, /^Python Beginner A/];

test("a class's new time from a date reaches the parent's Notices", async ({ openApp }) => {
  const { admin, parent } = await createEnrolledFamily();
  const parentPage = await openApp(parent);
  await openTab(parentPage, "Notices");
  const page = await openApp(admin);
  await openAdminRows(page, ...CLASS_ROWS, /^Edit class/);

  await pickDateTime(page, "Ends", "21:00");
  await pickDateTime(page, "Days and times from", getAcademyDate(7));
  await pressControl(page, "Save class");
  await getText(page, "Notifies 1 parent").waitFor();
  await pressControl(page, "Confirm and save");

  await expect(getText(parentPage, /^New time: Python Beginner A.*21:00 instead of/)).toBeVisible();
});

test("a duplicated class has the students of its source", async ({ openApp }) => {
  const { admin } = await createEnrolledFamily();
  const page = await openApp(admin);
  await openAdminRows(page, ...CLASS_ROWS, /^Duplicate class/);

  await pickDateTime(page, "First day", getAcademyDate(30));
  await pressControl(page, "Save class");
  await pressControl(page, "Confirm and save");

  await getText(page, /^From \d+ \w+ \d{4}$/).waitFor();
  await expect(getText(page, "1 student")).toBeVisible();
});

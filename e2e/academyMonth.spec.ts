import { expect } from "@playwright/test";

import * as api from "@/services/generated/api";

import { getControl, getText, openTab, pressControl } from "./support/actions";
import { getAcademyDate } from "./support/clock";
import { test } from "./support/fixtures";
import { createFamilyWithPastEnrollment } from "./support/history";

test("academy month: an archive changes the figures live", async ({ openApp }) => {
  const { admin, student } = await createFamilyWithPastEnrollment();
  const page = await openApp(admin);
  await openTab(page, "Admin");
  await getControl(page, "Left: 0").waitFor();

  await api.archiveStudent(student.id, {}, admin.options);
  await pressControl(page, "Left: 1");

  await expect(getControl(page, /^Mina Park.*Left/)).toBeVisible();
});

test("academy month: last month's ungraded lesson is graded from its list", async ({ openApp }) => {
  const { admin, courseClass, student } = await createFamilyWithPastEnrollment();
  const dayOfMonth = Number(getAcademyDate().slice(-2));
  const attendance = { class_id: courseClass.id, date: getAcademyDate(-dayOfMonth) };
  await api.saveAttendance(student.id, { ...attendance, status: "present" }, admin.options);
  const page = await openApp(admin);
  await openTab(page, "Admin");
  await pressControl(page, "Previous month");
  await pressControl(page, /1 ungraded lesson$/);

  await pressControl(page, /1 student to grade$/);
  await pressControl(page, "Publish for 1 student");
  await getText(page, "Published for 1 student").waitFor();
  await pressControl(page, "Back");

  await expect(getText(page, "These lessons are all graded")).toBeVisible();
});

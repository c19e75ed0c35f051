import { expect } from "@playwright/test";

import * as api from "@/services/generated/api";

import { getControl, getText, openTab, pickDateTime, pressControl } from "./support/actions";
import { openAdminRows } from "./support/admin";
import {
  createFamilyWithLesson,
  CUTOFF_TIMEOUT_MS,
  endLessonSoon,
  getTodayRow,
} from "./support/attendance";
import { getAcademyDate, getAcademyTime, getDateMonthsAgo } from "./support/clock";
import { downloadFile } from "./support/files";
import { test } from "./support/fixtures";
import { fetchPushes, fetchPushTitles } from "./support/pushes";

/** Returns the previous month as "YYYY-MM". Unlike the current one, all of its days are past. */
function getPreviousMonth() {
  return getDateMonthsAgo(1).slice(0, "YYYY-MM".length);
}

test("acceptance 3: an arrival after the grace period is late and alerts the parent", async ({
  openApp,
}) => {
  const { teacher, parent } = await createFamilyWithLesson({ startOffsetMinutes: -15 });
  const parentPage = await openApp(parent);
  await openTab(parentPage, "Attendance");
  await getText(parentPage, "No attendance recorded this month.").waitFor();
  const deskPage = await openApp(teacher);

  await pressControl(deskPage, "Arrive, Mina Park");

  const statusText = await getText(deskPage, /^Late \d\d:\d\d$/).textContent();
  await expect(getText(parentPage, statusText)).toBeVisible();
  await expect
    .poll(() => fetchPushes(parent))
    .toMatchObject([{ type: "late", title: "Mina Park arrived late" }]);
});

test("acceptance 4: the cutoff job marks an absence and alerts the parent", async ({ openApp }) => {
  test.slow();
  const family = await createFamilyWithLesson();
  const { parent } = family;

  await endLessonSoon(family);

  await expect
    .poll(() => fetchPushes(parent), { timeout: CUTOFF_TIMEOUT_MS })
    .toMatchObject([{ type: "absent", title: "Mina Park was absent" }, { type: "timetable" }]);
  const page = await openApp(parent);
  await openTab(page, "Attendance");
  await expect(getText(page, "Absent")).toBeVisible();
});

test("acceptance 5: Leave without an arrival is rejected", async ({ openApp }) => {
  const { teacher, student } = await createFamilyWithLesson();
  const page = await openApp(teacher);

  await pressControl(page, "Leave, Mina Park");

  await expect(getText(page, "No arrival recorded")).toBeVisible();
  const { days } = await api.getAttendanceMonth(student.id, {}, teacher.options);
  expect(days).toEqual([]);
});

test("acceptance 6: six present, one late and one excused day give 100%", async ({ openApp }) => {
  const { teacher, parent, student, courseClass } = await createFamilyWithLesson();
  const month = getPreviousMonth();
  const statuses = [...Array(6).fill("present"), "late", "excused"];
  for (const [index, status] of statuses.entries()) {
    const day = { class_id: courseClass.id, date: `${month}-0${index + 1}`, status };
    await api.saveAttendance(student.id, day, teacher.options);
  }
  const page = await openApp(parent);

  await openTab(page, "Attendance");
  await pressControl(page, "Previous month");

  await expect(getControl(page, "Attendance rate: 100%", "group")).toBeVisible();
  await expect(getText(page, "7 of 7 classes")).toBeVisible();
});

test("a teacher corrects a late arrival", async ({ openApp }) => {
  const { teacher, student } = await createFamilyWithLesson({ startOffsetMinutes: -15 });
  await api.recordArrival({ student_id: student.id }, teacher.options);
  const page = await openApp(teacher);
  const arrivalTime = getAcademyTime(-20);

  await getTodayRow(page, "Mina Park", "Late").click();
  await pressControl(page, /^Attendance history/);
  await pressControl(page, /In class now/);
  await pressControl(page, "Present", "radio");
  await pickDateTime(page, "Arrived", arrivalTime);
  await pressControl(page, "Save");

  await expect(getText(page, `Arrived ${arrivalTime}`)).toBeVisible();
});

test("the correction of a late arrival is pushed to the parent", async () => {
  const { teacher, parent, student, courseClass } = await createFamilyWithLesson({
    startOffsetMinutes: -15,
  });
  await api.recordArrival({ student_id: student.id }, teacher.options);
  const { entries } = await api.getAttendanceHistory(student.id, {}, teacher.options);
  const day = {
    base_version: entries.find((entry) => entry.day.status === "late").version,
    class_id: courseClass.id,
    date: getAcademyDate(),
    status: "present",
    arrival_time: getAcademyTime(-20),
  };

  await api.saveAttendance(student.id, day, teacher.options);

  await expect.poll(() => fetchPushTitles(parent)).toContain("Correction for Mina Park");
});

test("attendance workbook: an admin exports a month", async ({ openApp }) => {
  const { admin } = await createFamilyWithLesson();
  const page = await openApp(admin);
  await openAdminRows(page, /^Export attendance/);
  await pressControl(page, "Previous month");
  const workbook = await downloadFile(page, "Export workbook");

  expect(workbook.name).toBe(`attendance-${getPreviousMonth()}.xlsx`);
  expect(workbook.content).toContain("xl/workbook.xml");
});

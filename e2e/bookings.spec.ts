import { expect } from "@playwright/test";

import * as api from "@/services/generated/api";

import { getText, pressControl } from "./support/actions";
import { openAdminRows } from "./support/admin";
import {
  createClassmate,
  createFamilyWithLesson,
  CUTOFF_TIMEOUT_MS,
  endLessonSoon,
  reportAbsence,
} from "./support/attendance";
import { getAcademyDate } from "./support/clock";
import { buildWeeklySchedule, createClass } from "./support/courses";
import { test } from "./support/fixtures";
import { fetchPushes } from "./support/pushes";
import { createTapCounter } from "./support/taps";

/** Adds the class Lab, which meets tomorrow and has no students. */
async function createFamilyWithOtherClass() {
  const family = await createFamilyWithLesson();
  await createClass(family.admin, {
    course_id: family.course.id,
    name: "Lab",
    ...buildWeeklySchedule(),
  });
  return family;
}

async function fetchStatuses(session, studentId: string) {
  const { days } = await api.getAttendanceMonth(studentId, {}, session.options);
  return days.map((day) => day.status);
}

test("moved lesson: it takes 4 taps from Today and causes no absent alert", async ({ openApp }) => {
  test.slow();
  const family = await createFamilyWithOtherClass();
  const { admin, teacher, parent, student, courseClass } = family;
  const classmate = await createClassmate(admin, courseClass.id, "Leo Kim");
  await reportAbsence(parent, student.id);
  const page = await openApp(teacher);
  const getTapCount = await createTapCounter(page);

  await pressControl(page, "From parents, 1 waiting");
  await pressControl(page, /^Move to another lesson/);
  await pressControl(page, /Lab/, "radio");
  await pressControl(page, /^Move to \w+ \d/);
  await getText(page, /^Moved to /).waitFor();
  await endLessonSoon(family);
  // The classmate's absence shows that the cutoff job has processed the lesson.
  await expect
    .poll(() => fetchStatuses(admin, classmate.id), { timeout: CUTOFF_TIMEOUT_MS })
    .toEqual(["absent"]);

  expect(await getTapCount()).toBe(4);
  expect(await fetchStatuses(parent, student.id)).toEqual([null]);
  expect((await fetchPushes(parent)).map((push) => push.type)).not.toContain("absent");
});

test("a booked make-up appears in the parent's open Coming up", async ({ openApp }) => {
  const { teacher, parent, student, courseClass } = await createFamilyWithOtherClass();
  const excuse = { class_id: courseClass.id, date: getAcademyDate(), status: "excused" };
  await api.saveAttendance(student.id, excuse, teacher.options);
  const parentPage = await openApp(parent);
  await pressControl(parentPage, /^Coming up/);
  const page = await openApp(teacher);
  await openAdminRows(page, /^Lessons to make up/);

  await pressControl(page, "Book, Mina Park");
  await pressControl(page, /Lab/, "radio");
  await pressControl(page, /^Book \w+ \d/);

  await expect(getText(parentPage, "Make-up")).toBeVisible();
});

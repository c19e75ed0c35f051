import type { Page } from "@playwright/test";

import { createAdminSession } from "../support/accounts";
import { getText, openTab, pressControl } from "../support/actions";
import { openAdminRows } from "../support/admin";
import { createFamilyWithLesson } from "../support/attendance";
import { getAcademyTime } from "../support/clock";
import { createClass } from "../support/courses";
import { test } from "../support/fixtures";
import { captureDialog, captureQueryStates, captureScreen } from "./capture";
import { getSeededSession } from "./seededSessions";

async function openRequests(page: Page) {
  await openTab(page, "Today");
  await pressControl(page, /^From parents/);
}

function openMakeups(page: Page) {
  return openAdminRows(page, /^Lessons to make up/);
}

async function openStudentPage(page: Page) {
  await pressControl(page, /^Mina Park/);
  await pressControl(page, /^Student page/);
}

async function openUpcomingLessons(page: Page) {
  await openStudentPage(page);
  await pressControl(page, /^Upcoming lessons/);
}

async function captureBookingSheet(page: Page, name: string) {
  await page
    .getByRole("radio", { name: /expected/ })
    .nth(1)
    .click();
  await getText(page, /guardians? will be notified/).waitFor();
  await captureScreen(page, name);
  await pressControl(page, "Close");
}

test("from parents", async ({ openApp }) => {
  const page = await openApp(getSeededSession("admin"));
  await openRequests(page);
  await captureScreen(page, "from-parents");

  await captureDialog(page, "from-parents-decline", "Don’t excuse Dylan Han");
  await pressControl(page, "Move to another lesson, Leo Kim");
  await captureBookingSheet(page, "move-sheet");

  await pressControl(page, "Absences", "radio");
  await captureScreen(page, "from-parents-absences");

  await captureQueryStates(page, "from-parents", /^\/parent-requests$/, () => openRequests(page));
});

test("lessons to make up", async ({ openApp }) => {
  const page = await openApp(getSeededSession("teacher"));
  await openMakeups(page);
  await captureScreen(page, "makeups");

  await page
    .getByRole("button", { name: /^Book, / })
    .first()
    .click();
  await captureBookingSheet(page, "makeup-booking-sheet");

  await pressControl(page, "Booked", "radio");
  await captureScreen(page, "makeups-booked");

  await captureQueryStates(page, "makeups", /^\/makeups$/, () => openMakeups(page));
});

test("upcoming lessons", async ({ openApp }) => {
  const page = await openApp(getSeededSession("teacher"));
  await openStudentPage(page);
  await getText(page, /to make up$/).scrollIntoViewIfNeeded();
  await captureScreen(page, "student-makeups");

  await pressControl(page, /^Upcoming lessons/);
  await captureScreen(page, "upcoming-lessons");

  await pressControl(page, /Moved here$/);
  await captureScreen(page, "upcoming-lesson-sheet");

  await captureQueryStates(page, "upcoming-lessons", /\/lessons$/, () => openUpcomingLessons(page));
});

test("front desk lists without entries", async ({ openApp }) => {
  const page = await openApp(await createAdminSession());
  await openRequests(page);
  await captureScreen(page, "from-parents-empty");

  await pressControl(page, "Lessons to make up");
  await captureScreen(page, "makeups-empty");
});

test("early arrival", async ({ openApp }) => {
  const { admin, course } = await createFamilyWithLesson({ startOffsetMinutes: 110 });
  await createClass(admin, {
    course_id: course.id,
    name: "Lab",
    start_time: getAcademyTime(-8),
    end_time: getAcademyTime(80),
  });
  const page = await openApp(admin);
  await pressControl(page, "Arrive, Mina Park");
  await captureScreen(page, "today-lesson-choice-sheet");
});

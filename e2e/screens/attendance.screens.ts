import type { Page } from "@playwright/test";

import * as api from "@/services/generated/api";

import { enterText, getControl, getText, openTab, pressControl } from "../support/actions";
import { createFamilyWithLesson } from "../support/attendance";
import { getAcademyDate } from "../support/clock";
import { test } from "../support/fixtures";
import { captureInvalidState, captureQueryStates, captureScreen } from "./capture";
import { getSeededSession } from "./seededSessions";

async function openHistory(page: Page) {
  await pressControl(page, /^Mina Park/);
  await pressControl(page, /^Attendance history/);
}

async function openAbsenceReport(page: Page) {
  await openTab(page, "Attendance");
  await pressControl(page, "Report an absence");
}

test("attendance", async ({ openApp }) => {
  const page = await openApp(getSeededSession("parent"));
  await openTab(page, "Attendance");
  await captureScreen(page, "attendance");

  await pressControl(page, "Previous month");
  await pressControl(page, /, calendar$/);
  await captureScreen(page, "attendance-calendar");

  await getText(page, "Python Beginner A").last().scrollIntoViewIfNeeded();
  await captureScreen(page, "attendance-days");

  await pressControl(page, /, calendar$/);
  await pressControl(page, "Previous month");
  await pressControl(page, "Previous month");
  await captureScreen(page, "attendance-graph-gap");

  await captureQueryStates(page, "attendance", /\/attendance$/, () => openTab(page, "Attendance"));
});

test("attendance with one month at 0%", async ({ openApp }) => {
  const { admin, courseClass, student, parent } = await createFamilyWithLesson({
    startOffsetMinutes: -15,
  });
  const absence = { class_id: courseClass.id, date: getAcademyDate(), status: "absent" };
  await api.saveAttendance(student.id, absence, admin.options);
  const page = await openApp(parent);
  await openTab(page, "Attendance");
  await captureScreen(page, "attendance-zero-rate");
});

test("attendance history", async ({ openApp }) => {
  const page = await openApp(getSeededSession("teacher"));
  await openHistory(page);
  await getControl(page, "Add a day").waitFor();
  await captureScreen(page, "attendance-history");

  await pressControl(page, "Add a day");
  await pressControl(page, "Save");
  await captureInvalidState(page, "attendance-form");

  await pressControl(page, "Back");
  await pressControl(page, /In class now/);
  await captureScreen(page, "attendance-form");

  await pressControl(page, "Remove record");
  await captureScreen(page, "attendance-remove-dialog");

  await captureQueryStates(page, "attendance-history", /\/history$/, () => openHistory(page));
});

test("absence report", async ({ openApp }) => {
  const { parent } = await createFamilyWithLesson();
  const page = await openApp(parent);
  await openTab(page, "Attendance");
  await captureScreen(page, "attendance-empty");

  await pressControl(page, "Report an absence");
  await pressControl(page, "Send report");
  await captureInvalidState(page, "absence-report");

  await pressControl(page, /^Today/, "checkbox");
  await enterText(page, "Reason", "Dentist appointment");
  await pressControl(page, "Send report");
  await getText(page, "Absence reported").waitFor();
  await captureScreen(page, "attendance-reported");

  await pressControl(page, "Report an absence");
  await getText(page, "Sent to the academy").waitFor();
  await captureScreen(page, "absence-report");

  await pressControl(page, /^Withdraw the report/);
  await captureScreen(page, "absence-report-withdraw-dialog");

  await captureQueryStates(page, "absence-report", /\/absence-reports$/, () =>
    openAbsenceReport(page),
  );
});

test("attendance export", async ({ openApp }) => {
  const page = await openApp(getSeededSession("admin"));
  await openTab(page, "Admin");
  await pressControl(page, /^Export attendance/);
  await captureScreen(page, "attendance-export-sheet");
});

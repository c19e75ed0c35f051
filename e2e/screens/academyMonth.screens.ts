import { getControl, getText, openTab, pressControl } from "../support/actions";
import { openAdminRows } from "../support/admin";
import { test } from "../support/fixtures";
import { createFamilyWithPastEnrollment } from "../support/history";
import { captureQueryStates, captureScreen } from "./capture";
import { getSeededSession } from "./seededSessions";

test("academy month", async ({ openApp }) => {
  const page = await openApp(getSeededSession("admin"));
  await openTab(page, "Admin");
  await getControl(page, /^Students: /).waitFor();
  await captureScreen(page, "month");
  for (const title of ["Students", "Joined", "Left", "Attendance", "Families"]) {
    await pressControl(page, new RegExp(`^${title}.*: `));
    await captureScreen(page, `month-${title.toLowerCase()}`);
    await pressControl(page, "Back");
  }
  await pressControl(page, /^Ungraded lessons: /);
  await captureScreen(page, "month-ungraded");
  await captureQueryStates(page, "month-students", /^\/admin\/month\/students$/, () =>
    openAdminRows(page, /^Students: /),
  );
});

test("empty lists of the academy month", async ({ openApp }) => {
  const { admin } = await createFamilyWithPastEnrollment();
  const page = await openApp(admin);
  await openAdminRows(page, /^Left: /);
  await getText(page, "Nobody left the academy this month").waitFor();
  await captureScreen(page, "month-left-empty");
  await pressControl(page, "Back");
  await pressControl(page, /^Ungraded lessons: /);
  await getText(page, "Every lesson is graded").waitFor();
  await captureScreen(page, "month-ungraded-empty");
});

test("learning risks", async ({ openApp }) => {
  const page = await openApp(getSeededSession("admin"));
  await openTab(page, "Students");
  await pressControl(page, /^Needs attention/, "radio");
  await getControl(page, /Same unit/).waitFor();
  await captureScreen(page, "attention-reasons");
  for (const badge of ["No feedback", "Same unit", "Low attitude"]) {
    await pressControl(page, new RegExp(badge));
    await captureScreen(page, `attention-${badge.toLowerCase().replace(" ", "-")}`);
    await pressControl(page, "Back");
  }
});

import { enterText, getText, openTab, pickDateTime, pressControl } from "../support/actions";
import { openAdminRows } from "../support/admin";
import { getAcademyDate } from "../support/clock";
import { test } from "../support/fixtures";
import { createEnrolledFamily } from "../support/students";
import { captureScreen } from "./capture";
import { getSeededSession } from "./seededSessions";

const CLASS_ROWS = [/^Classes/, /^Python Beginner A/];

test("class week and duplicate", async ({ openApp }) => {
  const page = await openApp(getSeededSession("admin"));
  await openAdminRows(page, /^Classes/);
  await enterText(page, "Search class, course or teacher", "python");
  await captureScreen(page, "classes-search");
  await enterText(page, "Search class, course or teacher", "robotics");
  await captureScreen(page, "classes-no-match");

  await pressControl(page, "Show all");
  await pressControl(page, /^Python Beginner A/);
  await pressControl(page, "Duplicate class");
  await captureScreen(page, "class-duplicate");
  await pressControl(page, "Save class");
  await getText(page, "What will change").waitFor();
  await captureScreen(page, "class-duplicate-overlap");
});

test("dated class edit", async ({ openApp }) => {
  const { admin, parent } = await createEnrolledFamily({ weekdays: [1, 3] });
  const page = await openApp(admin);
  await openAdminRows(page, ...CLASS_ROWS, /^Edit class/);
  await pressControl(page, "Wednesday", "checkbox");
  await pressControl(page, "Friday", "checkbox");
  await pickDateTime(page, "Ends", "19:00");
  await pickDateTime(page, "Days and times from", getAcademyDate(7));
  await captureScreen(page, "class-form-dated");
  await pressControl(page, "Save class");
  await getText(page, "What will change").waitFor();
  await captureScreen(page, "class-change-preview");
  await pressControl(page, "Confirm and save");
  await getText(page, "Class saved").waitFor();
  await captureScreen(page, "class-planned-change");

  const parentPage = await openApp(parent);
  await openTab(parentPage, "Notices");
  await captureScreen(parentPage, "notices-timetable-message");
});

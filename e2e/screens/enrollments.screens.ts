import { getControl, getText, pickDateTime, pressControl } from "../support/actions";
import { openAdminRows } from "../support/admin";
import { getAcademyDate } from "../support/clock";
import { chooseOption, createSelfPacedAcademy, fillEnrollmentForm } from "../support/enrollments";
import { test } from "../support/fixtures";
import { openStudent } from "../support/students";
import { captureInvalidState, captureQueryStates, captureScreen } from "./capture";
import { getSeededSession } from "./seededSessions";

const STUDENT_NAME = "Hugo Berg";

test("student timetable", async ({ openApp }) => {
  const page = await openApp(getSeededSession("admin"));
  await openStudent(page, STUDENT_NAME);
  await getControl(page, /^Earlier classes/).scrollIntoViewIfNeeded();
  await captureScreen(page, "timetable");

  await pressControl(page, /^Earlier classes/);
  await captureScreen(page, "timetable-earlier-classes");
  await pressControl(page, "Close");

  await pressControl(page, /^Progress/);
  await captureScreen(page, "timetable-course-card");
  await pressControl(page, /^Kids IT/);
  await getText(page, "3. Patterns").scrollIntoViewIfNeeded();
  await captureScreen(page, "timetable-finished-course");
  await pressControl(page, "Back");
  await getText(page, "Earlier courses").waitFor();
  await pressControl(page, "Back");

  await pressControl(page, "Change timetable");
  await captureScreen(page, "timetable-change-sheet");

  await pressControl(page, /^Change Self-paced Lab A/);
  await captureScreen(page, "timetable-change");

  await chooseOption(page, "Class", "Web Development");
  await pressControl(page, "Review change");
  await getText(page, "What will change").waitFor();
  await captureScreen(page, "timetable-change-preview");
});

test("leaving a class", async ({ openApp }) => {
  const page = await openApp(getSeededSession("admin"));
  await openStudent(page, STUDENT_NAME);
  await pressControl(page, "Change timetable");
  await pressControl(page, /^Leave Self-paced Lab A/);
  await pressControl(page, "After a last day", "radio");
  await captureScreen(page, "timetable-leave");

  await pressControl(page, "Review change");
  await getText(page, "What will change").waitFor();
  await captureScreen(page, "timetable-leave-preview");
});

test("enrolling one student", async ({ openApp }) => {
  const { admin, parent } = await createSelfPacedAcademy();
  const page = await openApp(admin);
  async function openClassSheet() {
    await openStudent(page, "Mina Park");
    await pressControl(page, "Enrol in a class");
  }
  await openClassSheet();
  await captureScreen(page, "timetable-enroll-sheet");
  await captureQueryStates(page, "timetable-enroll-sheet", /^\/classes$/, openClassSheet);
  await page.reload();
  await openClassSheet();

  await fillEnrollmentForm(page, { className: "Lab 15:00", removedDay: "Thursday" });
  await pickDateTime(page, "First day", getAcademyDate(14));
  await captureScreen(page, "timetable-enroll");

  await pressControl(page, "Monday", "checkbox");
  await pressControl(page, "Enrol student");
  await captureInvalidState(page, "timetable-enroll");

  await pressControl(page, "Monday", "checkbox");
  await pressControl(page, "Enrol student");
  await pressControl(page, "Enrol");
  await getText(page, "Mina Park enrolled").waitFor();
  const parentPage = await openApp(parent);
  await getText(parentPage, /^Enrolled from /).waitFor();
  await captureScreen(parentPage, "home-future-course");
});

test("enrolling several students", async ({ openApp }) => {
  const page = await openApp(getSeededSession("admin"));
  await openAdminRows(page, /^Classes/, /Self-paced Lab A/);
  await captureScreen(page, "class-self-paced");

  await pressControl(page, "Enrol students");
  await pressControl(page, "Choose days and course");
  await captureScreen(page, "class-enroll-own-days");
});

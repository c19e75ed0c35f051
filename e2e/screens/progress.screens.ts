import type { Page } from "@playwright/test";

import { createAdminSession } from "../support/accounts";
import { getControl, getText, openTab, pressControl } from "../support/actions";
import { createClass, createCourse, enrollStudent } from "../support/courses";
import { test } from "../support/fixtures";
import { publishGrades } from "../support/grading";
import { createConsentedParent, createEnrolledFamily, createStudent } from "../support/students";
import { captureQueryStates, captureScreen } from "./capture";
import { getSeededSession } from "./seededSessions";

async function openWeakUnit(page: Page) {
  await openTab(page, "Results");
  await pressControl(page, /^4\. Loops/);
}

async function openSolvedProblems(page: Page) {
  await openTab(page, "Results");
  await pressControl(page, /^See all/);
}

async function openPreviousMonthlyReport(page: Page) {
  await pressControl(page, /^Monthly report/);
  await pressControl(page, "Previous month");
}

const PARENT_SCREENS: [string, RegExp, (page: Page) => Promise<void>][] = [
  ["home", /\/home$/, (page) => openTab(page, "Home")],
  ["results", /\/results$/, (page) => openTab(page, "Results")],
  ["unit-detail", /\/units\//, openWeakUnit],
  ["solved-problems", /\/problems$/, openSolvedProblems],
  ["messages", /\/messages-tab$/, (page) => openTab(page, "Messages")],
  ["monthly-report", /\/monthly-report$/, openPreviousMonthlyReport],
];

for (const [name, pathPattern, openScreen] of PARENT_SCREENS) {
  test(name, async ({ openApp }) => {
    const page = await openApp(getSeededSession("parent"));
    await openScreen(page);
    await captureScreen(page, name);
    await captureQueryStates(page, name, pathPattern, () => openScreen(page));
  });
}

test("the reports of other months", async ({ openApp }) => {
  const page = await openApp(getSeededSession("parent"));
  await pressControl(page, /^Monthly report/);
  await captureScreen(page, "monthly-report-unfinished");

  await pressControl(page, "Previous month");
  await pressControl(page, "Previous month");
  await captureScreen(page, "monthly-report-earlier");

  await getControl(page, /^Attendance: /, "group").scrollIntoViewIfNeeded();
  await captureScreen(page, "monthly-report-figures");
});

test("Home scrolled down", async ({ openApp }) => {
  const page = await openApp(getSeededSession("parent"));
  await getControl(page, /^Monthly report/).scrollIntoViewIfNeeded();
  await captureScreen(page, "home-scrolled");
});

test("a child without records", async ({ openApp }) => {
  const admin = await createAdminSession();
  const student = await createStudent(admin, { name: "Maximiliana Featherstonehaugh-Montgomery" });
  const page = await openApp(await createConsentedParent(admin, student.id));
  await getText(page, "No sessions yet").waitFor();
  await captureScreen(page, "home-empty");

  await pressControl(page, /^Monthly report/);
  await captureScreen(page, "monthly-report-empty");

  await pressControl(page, "Back");
  await openTab(page, "Results");
  await captureScreen(page, "results-empty");

  await openTab(page, "Messages");
  await captureScreen(page, "messages-empty");
});

test("a child's first class", async ({ openApp }) => {
  const { admin, teacher, course, courseClass, student, parent } = await createEnrolledFamily();
  const page = await openApp(parent);
  await getText(page, "No sessions yet").waitFor();
  await captureScreen(page, "home-no-sessions");

  await pressControl(page, /^Next: /);
  await captureScreen(page, "unit-detail-empty");

  const webCourse = await createCourse(admin, { title: "Web Development" });
  const webClass = await createClass(admin, { course_id: webCourse.id, name: "Web A" });
  await enrollStudent(admin, webClass.id, student.id);
  await publishGrades(teacher, webClass.id, [
    { student_id: student.id, units: [{ unit_id: webCourse.units[0].id, score: 100 }] },
  ]);
  await publishGrades(teacher, courseClass.id, [
    {
      student_id: student.id,
      units: [
        { unit_id: course.units[0].id, score: 40 },
        { unit_id: course.units[1].id, problems: [{ title: "Maze", attempts: 6, correct: 1 }] },
      ],
      feedback: {
        comment: "Mina settled in quickly and wrote her first program today.",
        attitude: 4,
        strengths:
          "Reads each error message before she asks for help, and tries her own fix first.",
        improvements: "Typing",
      },
    },
  ]);
  await pressControl(page, "Back");
  await openTab(page, "Results");
  await getControl(page, "Web Development", "radio").waitFor();
  await captureScreen(page, "results-two-courses");

  await pressControl(page, "Web Development", "radio");
  await captureScreen(page, "results-on-track");

  await openTab(page, "Messages");
  await pressControl(page, "Say thanks");
  await getText(page, "You said thanks").waitFor();
  await captureScreen(page, "messages-thanked");
});

test("the staff page of a student's progress", async ({ openApp }) => {
  const page = await openApp(getSeededSession("teacher"));
  await openTab(page, "Students");
  await pressControl(page, /^Needs attention/, "radio");
  await getControl(page, /^Ava Chen/).waitFor({ state: "hidden" });
  await captureScreen(page, "needs-attention");

  await pressControl(page, /^Mina Park/);
  await captureScreen(page, "needs-attention-student");

  await pressControl(page, /^Progress/);
  for (const section of ["Overview", "Results", "Feedback"]) {
    await pressControl(page, section, "radio");
    await captureScreen(page, `student-progress-${section.toLowerCase()}`);
  }
  await captureQueryStates(page, "student-progress", /\/home$/, async () => {
    await openTab(page, "Students");
    await pressControl(page, /^Ava Chen/);
    await pressControl(page, /^Progress/);
  });
});

test("nobody needs attention", async ({ openApp }) => {
  const { teacher } = await createEnrolledFamily();
  const page = await openApp(teacher);
  await openTab(page, "Students");
  await pressControl(page, "Needs attention", "radio");
  await getText(page, "Nobody needs attention").waitFor();
  await captureScreen(page, "needs-attention-empty");
});

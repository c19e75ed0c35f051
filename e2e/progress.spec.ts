import { expect, type Page } from "@playwright/test";

import { enterText, getControl, getText, openTab, pressControl } from "./support/actions";
import { getAcademyDate } from "./support/clock";
import { test } from "./support/fixtures";
import { publishGrades, publishSheet } from "./support/grading";
import {
  createConsentedParent,
  createEnrolledFamily,
  createStudent,
  openStudent,
} from "./support/students";

function buildCompletedUnits(units: { id: string }[], unitCount: number) {
  return units.slice(0, unitCount).map((unit) => ({ unit_id: unit.id, status: "completed" }));
}

function getCourseProgress(page: Page) {
  return getControl(page, "Course progress", "progressbar");
}

async function publishScore(teacherPage: Page, score: string) {
  await pressControl(teacherPage, /^Mina Park/);
  await enterText(teacherPage, "Score", score);
  await pressControl(teacherPage, "Done");
  await publishSheet(teacherPage);
}

test("acceptance 2: completing unit 4 shows 40% and unit 5 next within 5 seconds", async ({
  openApp,
}) => {
  const { teacher, course, courseClass, student, parent } = await createEnrolledFamily();
  await publishGrades(
    teacher,
    courseClass.id,
    [{ student_id: student.id, units: buildCompletedUnits(course.units, 3) }],
    getAcademyDate(-1),
  );
  const parentPage = await openApp(parent);
  await expect(getCourseProgress(parentPage)).toHaveText("30%");
  const teacherPage = await openApp(teacher);

  await openTab(teacherPage, "Grading");
  await pressControl(teacherPage, "Finish unit: Mina Park", "checkbox");
  await publishSheet(teacherPage);

  await expect(getCourseProgress(parentPage)).toHaveText("40%", { timeout: 5000 });
  await expect(getControl(parentPage, "Next: 5. Unit 5")).toBeVisible();
});

test("acceptance 7: a score of 55 is a weak unit until a score of 70", async ({ openApp }) => {
  const { teacher, parent } = await createEnrolledFamily();
  const parentPage = await openApp(parent);
  await openTab(parentPage, "Results");
  const teacherPage = await openApp(teacher);
  await openTab(teacherPage, "Grading");

  await publishScore(teacherPage, "55");

  await expect(getText(parentPage, "Weak Units")).toBeVisible();
  await expect(getText(parentPage, "Score 55")).toBeVisible();
  await expect(getControl(parentPage, "Open practice material")).toBeVisible();

  await publishScore(teacherPage, "70");

  await expect(getControl(parentPage, /^1\. Unit 1: score 70/)).toBeVisible();
  await expect(getText(parentPage, "Weak Units")).toBeHidden();
});

test("Home shows the second child when the first child's response arrives last", async ({
  openApp,
}) => {
  const { admin, teacher, course, courseClass, student } = await createEnrolledFamily();
  const sibling = await createStudent(admin, { name: "Jun Park", class_id: courseClass.id });
  const parent = await createConsentedParent(admin, student.id, sibling.id);
  await publishGrades(teacher, courseClass.id, [
    { student_id: student.id, units: buildCompletedUnits(course.units, 4) },
    { student_id: sibling.id, units: buildCompletedUnits(course.units, 1) },
  ]);
  const page = await openApp(parent);
  await expect(getCourseProgress(page)).toHaveText("40%");
  const firstChildUrl = `**/students/${student.id}/home`;
  let releaseResponses;
  const releasePromise = new Promise((resolve) => (releaseResponses = resolve));
  await page.route(firstChildUrl, (route) => releasePromise.then(() => route.continue()));
  await page.reload();

  await pressControl(page, "Mina Park. Switch child");
  await pressControl(page, /^Jun Park/, "radio");
  await getText(page, "10%").waitFor();
  const lateResponse = page.waitForResponse(firstChildUrl);
  releaseResponses();
  await lateResponse;

  await expect(getControl(page, "Jun Park. Switch child")).toBeVisible();
  await expect(getCourseProgress(page)).toHaveText("10%");
});

test("new feedback has an unread badge until Messages is opened", async ({ openApp }) => {
  const { teacher, courseClass, student, parent } = await createEnrolledFamily();
  const page = await openApp(parent);
  await getText(page, "No feedback yet").waitFor();

  await publishGrades(teacher, courseClass.id, [
    { student_id: student.id, feedback: { comment: "A great first class." } },
  ]);
  await openTab(page, "Messages, 1 unread");

  await expect(getText(page, "A great first class.")).toBeVisible();
  await expect(getControl(page, "Messages", "tab")).toBeVisible();
});

test("the teacher sees a parent's thanks live", async ({ openApp }) => {
  const { teacher, courseClass, student, parent } = await createEnrolledFamily();
  await publishGrades(teacher, courseClass.id, [
    { student_id: student.id, feedback: { comment: "A great first class." } },
  ]);
  const teacherPage = await openApp(teacher);
  await openStudent(teacherPage, "Mina Park");
  await pressControl(teacherPage, /^Progress/);
  await pressControl(teacherPage, "Feedback", "radio");
  await getText(teacherPage, "Not read yet").waitFor();
  const parentPage = await openApp(parent);

  await openTab(parentPage, "Messages");
  await pressControl(parentPage, "Say thanks");

  await expect(getText(teacherPage, "Read and thanked")).toBeVisible();
});

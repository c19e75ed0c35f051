import { openAdminRows } from "../support/admin";
import { createAdminSession } from "../support/accounts";
import { enterText, getControl, getText, openTab, pressControl } from "../support/actions";
import { test } from "../support/fixtures";
import {
  createGradableClass,
  createSelfPacedClass,
  publishGrades,
  publishSheet,
} from "../support/grading";
import { captureDialog, captureInvalidState, captureQueryStates, captureScreen } from "./capture";
import { getSeededSession } from "./seededSessions";

test("grading draft", async ({ openApp }) => {
  const page = await openApp(getSeededSession("teacher"));
  await openTab(page, "Grading");
  await pressControl(page, /^For everyone/);
  await pressControl(page, "In progress", "radio");
  await enterText(page, "Comment", "We finished our guessing games and tested each other’s.");
  await pressControl(page, "Attitude: 4 of 5", "radio");
  await captureScreen(page, "grading-for-everyone");

  await pressControl(page, "Add a problem");
  await enterText(page, "Problem 1", "Guess the number");
  await getControl(page, "Add a problem").scrollIntoViewIfNeeded();
  await captureScreen(page, "grading-for-everyone-problems");

  await pressControl(page, /^Unit:/);
  await captureScreen(page, "grading-unit-sheet");

  await pressControl(page, "Close");
  await pressControl(page, "Done");
  await pressControl(page, "Enter scores");
  const scoreInputs = page.getByRole("textbox", { name: /^Score of/ });
  await scoreInputs.nth(0).fill("92");
  await scoreInputs.nth(1).fill("780");
  await captureInvalidState(page, "grading-scores");

  await scoreInputs.nth(1).fill("78");
  await pressControl(page, "Done");
  await captureScreen(page, "grading");

  await pressControl(page, /^Ava Chen/);
  await enterText(page, "Attempts", "5");
  await enterText(page, "Correct", "6");
  await captureInvalidState(page, "grading-student");

  await getControl(page, "Leave out of this day").scrollIntoViewIfNeeded();
  await captureScreen(page, "grading-student-feedback");

  await pressControl(page, "Leave out of this day");
  await captureScreen(page, "grading-leave-out-dialog");

  await pressControl(page, "Leave out");
  await getControl(page, "Discard draft").scrollIntoViewIfNeeded();
  await captureScreen(page, "grading-not-included");

  await pressControl(page, "Discard draft");
  await captureScreen(page, "grading-discard-dialog");
});

test("grading self-paced", async ({ openApp }) => {
  const { teacher } = await createSelfPacedClass([
    "Mina Park",
    "Leo Kim",
    "Ava Chen",
    "Sofia Jang",
  ]);
  const page = await openApp(teacher);
  await openTab(page, "Grading");
  await pressControl(page, /^For everyone/);
  await enterText(page, "Comment", "Worked with focus today.");
  await pressControl(page, "Attitude: 4 of 5", "radio");
  await pressControl(page, "Done");
  await enterText(page, "Comment for Ava Chen", "Stored the walls in a list.");
  await pressControl(page, "Finish unit: Ava Chen", "checkbox");
  await captureScreen(page, "grading-self-paced");

  await pressControl(page, /^Attitude of Ava Chen/);
  await captureScreen(page, "grading-row-attitude");

  await publishSheet(page);
  await pressControl(page, /^Ava Chen/);
  await captureDialog(page, "grading-remove-unit", "Remove 3. Unit 3");

  await pressControl(page, /^Unit:/);
  await captureScreen(page, "grading-student-units");

  await pressControl(page, /^4\. Unit 4/, "radio");
  await captureScreen(page, "grading-move-results-dialog");
});

test("grading an ungraded lesson", async ({ openApp }) => {
  const page = await openApp(getSeededSession("admin"));
  await openAdminRows(page, /^Ungraded lessons: /);
  await page
    .getByRole("button", { name: /to grade$/ })
    .first()
    .click();
  await captureScreen(page, "grading-lesson");
});

test("grading another class", async ({ openApp }) => {
  const page = await openApp(getSeededSession("teacher"));
  await openTab(page, "Grading");
  await page
    .getByRole("checkbox", { name: /^Finish unit/ })
    .first()
    .click();
  await pressControl(page, "Change class or date");
  await pressControl(page, /^Olympiad Prep/, "radio");
  await captureScreen(page, "grading-selection");

  await pressControl(page, "Open");
  await getText(page, /^Unpublished draft/).waitFor();
  await captureScreen(page, "grading-other-draft");
});

test("the classes of grading", async ({ openApp }) => {
  const page = await openApp(getSeededSession("teacher"));

  await captureQueryStates(page, "grading-selection", /^\/grading\?part=classes$/, async () => {
    await openTab(page, "Grading");
    await getText(page, "For everyone").waitFor();
    await pressControl(page, "Change class or date");
  });
});

test("grading without consent", async ({ openApp }) => {
  const page = await openApp(getSeededSession("teacher"));
  await openTab(page, "Grading");
  await pressControl(page, "Add Noah Lee");
  await pressControl(page, /^Noah Lee/);
  await captureScreen(page, "grading-student-no-consent");

  await captureQueryStates(page, "grading", /^\/grading$/, () => openTab(page, "Grading"));
});

test("grading history", async ({ openApp }) => {
  const page = await openApp(getSeededSession("teacher"));
  await openTab(page, "Grading");
  await pressControl(page, "History");
  await captureScreen(page, "grading-history");

  await page
    .getByRole("button", { name: /^Delete / })
    .first()
    .click();
  await captureScreen(page, "grading-delete-dialog");

  await pressControl(page, "Cancel");
  await page
    .getByRole("button", { name: /^Edit / })
    .first()
    .click();
  await captureScreen(page, "grading-entry");

  await captureQueryStates(page, "grading-history", /^\/grade-entries$/, async () => {
    await openTab(page, "Grading");
    await pressControl(page, "History");
  });
});

test("grading conflict", async ({ openApp }) => {
  const { admin, teacher, course, courseClass, students } = await createGradableClass([
    "Maximiliana Wolfeschlegel-Featherstonham",
    "홍길동",
  ]);
  const page = await openApp(teacher);
  await openTab(page, "Grading");
  await enterText(page, `Comment for ${students[0].name}`, "A good first lesson.");
  await publishGrades(admin, courseClass.id, [
    {
      student_id: students[0].id,
      minutes: 45,
      units: [{ unit_id: course.units[0].id, status: "completed", score: 88 }],
      feedback: { comment: "Took the test early at the front desk.", attitude: 5 },
    },
  ]);
  await pressControl(page, /^Publish for/);
  await getText(page, "Choose what to keep").waitFor();
  await captureScreen(page, "grading-conflict");

  await pressControl(page, /^Keep theirs/, "radio");
  await pressControl(page, "Publish");
  await getControl(page, "All published").waitFor();
  await captureScreen(page, "grading-published");
});

test("grading without a class", async ({ openApp }) => {
  const page = await openApp(await createAdminSession());
  await openTab(page, "Grading");
  await getText(page, "No classes yet").waitFor();
  await captureScreen(page, "grading-no-classes");
});

test("grading without a student", async ({ openApp }) => {
  const page = await openApp((await createGradableClass([])).admin);
  await openTab(page, "Grading");
  await getText(page, "No students in this class").waitFor();
  await captureScreen(page, "grading-no-students");

  await pressControl(page, "History");
  await captureScreen(page, "grading-history-empty");
});

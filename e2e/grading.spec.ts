import { expect, type Page } from "@playwright/test";

import {
  confirmDialog,
  enterText,
  getControl,
  getText,
  openTab,
  pickDateTime,
  pressControl,
} from "./support/actions";
import { getAcademyDate } from "./support/clock";
import { test } from "./support/fixtures";
import {
  completeUnitForEveryone,
  createGradableClass,
  createSelfPacedClass,
  fetchPublishedEntries,
  publishGrades,
  publishSheet,
} from "./support/grading";
import { createEnrolledFamily } from "./support/students";
import { createTapCounter } from "./support/taps";

const feedback = { comment: "We built our first lists.", attitude: 4 };

/** Takes 5 taps. */
async function enterSharedFeedback(page: Page) {
  await openTab(page, "Grading");
  await pressControl(page, /^For everyone/);
  await pressControl(page, "Comment", "textbox");
  await page.keyboard.insertText(feedback.comment);
  await pressControl(page, "Attitude: 4 of 5", "radio");
  await pressControl(page, "Done");
}

test("acceptance 11: correct above attempts blocks saving with an inline error", async ({
  openApp,
}) => {
  const { teacher, courseClass } = await createEnrolledFamily();
  const page = await openApp(teacher);
  await openTab(page, "Grading");
  await pressControl(page, /^Mina Park/);
  await pressControl(page, "Add a problem");
  await enterText(page, "Problem 1", "Guess the number");
  await enterText(page, "Attempts", "5");
  await enterText(page, "Correct", "6");
  await expect(getText(page, "Correct cannot exceed attempts.")).toBeVisible();

  await pressControl(page, "Done");
  await pressControl(page, "Publish for 1 student");

  await expect(getControl(page, "Correct", "textbox")).toBeFocused();
  await expect(getText(page, "Correct cannot exceed attempts.")).toBeVisible();
  expect(await fetchPublishedEntries(teacher, courseClass.id)).toEqual({});
});

test.describe("self-paced: seven children on seven units of two courses", () => {
  const names = ["Ava", "Ben", "Cleo", "Dan", "Eve", "Finn", "Gia"];
  const finishingNames = ["Ben", "Gia"];

  for (const { title, hasOwnComments, expectedTapCount } of [
    { title: "a shared comment takes 8 taps", hasOwnComments: false, expectedTapCount: 8 },
    { title: "seven own comments take 15 taps", hasOwnComments: true, expectedTapCount: 15 },
  ]) {
    test(title, async ({ openApp }) => {
      const { teacher, courseClass, unitIds } = await createSelfPacedClass(names);
      const page = await openApp(teacher);
      const getTapCount = await createTapCounter(page);

      await enterSharedFeedback(page);
      for (const name of names) {
        await getControl(page, `Comment for ${name}`, "textbox").scrollIntoViewIfNeeded();
        if (finishingNames.includes(name)) {
          await pressControl(page, `Finish unit: ${name}`, "checkbox");
        }
        if (hasOwnComments) {
          await pressControl(page, `Comment for ${name}`, "textbox");
          await page.keyboard.type(`Well done, ${name}.`);
        }
      }
      await publishSheet(page);

      expect(await getTapCount()).toBe(expectedTapCount);
      const entries = await fetchPublishedEntries(teacher, courseClass.id);
      for (const [index, name] of names.entries()) {
        expect(entries[name]).toMatchObject({
          unit_id: unitIds[index],
          units: finishingNames.includes(name)
            ? [{ unit_id: unitIds[index], status: "completed" }]
            : [],
          feedback: {
            comment: hasOwnComments ? `Well done, ${name}.` : feedback.comment,
            attitude: 4,
          },
        });
      }
    });
  }
});

test("a class that moves together is graded in 6 taps", async ({ openApp }) => {
  const { teacher, courseClass } = await createGradableClass(["Ava", "Ben"]);
  const page = await openApp(teacher);
  const getTapCount = await createTapCounter(page);

  await enterSharedFeedback(page);
  await publishSheet(page);

  expect(await getTapCount()).toBe(6);
  expect(await fetchPublishedEntries(teacher, courseClass.id)).toMatchObject({
    Ava: { feedback },
    Ben: { feedback },
  });
});

test.describe("homework", () => {
  test("shared homework appears on the parent's open Home", async ({ openApp }) => {
    const { teacher, parent } = await createEnrolledFamily();
    const parentPage = await openApp(parent);
    const page = await openApp(teacher);
    await openTab(page, "Grading");

    await pressControl(page, /^For everyone/);
    await enterText(page, "Homework", "Add a second level to the maze.");
    await pressControl(page, "Done");
    await publishSheet(page);

    await expect(getText(parentPage, "Add a second level to the maze.")).toBeVisible();
  });

  test("the next sheet marks it as done, which ends it on Home", async ({ openApp }) => {
    const { teacher, parent, courseClass, student } = await createEnrolledFamily();
    const entry = { student_id: student.id, homework: "Finish the maze." };
    await publishGrades(teacher, courseClass.id, [entry], getAcademyDate(-1));
    const parentPage = await openApp(parent);
    await expect(getText(parentPage, "Before today’s class")).toBeVisible();
    const page = await openApp(teacher);
    await openTab(page, "Grading");
    await expect(getText(page, "Homework due: Finish the maze.")).toBeVisible();

    await pressControl(page, "Done: homework of Mina Park", "checkbox");
    await publishSheet(page);

    await expect(getControl(page, "Done: homework of Mina Park", "checkbox")).toBeChecked();
    await expect(getText(parentPage, "Finish the maze.")).toBeHidden();
  });
});

test("eight students get own scores and shared feedback in 7 taps", async ({ openApp }) => {
  const scores = { Ava: 92, Ben: 55, Cleo: 100, Dan: 0, Eve: 78, Finn: 64, Gia: 88, Hugo: 71 };
  const { teacher, courseClass } = await createGradableClass(Object.keys(scores));
  const page = await openApp(teacher);
  const getTapCount = await createTapCounter(page);

  await enterSharedFeedback(page);
  await pressControl(page, "Enter scores");
  await expect(getControl(page, "Score of Ava", "textbox")).toBeFocused();
  for (const score of Object.values(scores)) {
    await page.keyboard.type(`${score}\n`);
  }
  await publishSheet(page);

  expect(await getTapCount()).toBe(7);
  const entries = await fetchPublishedEntries(teacher, courseClass.id);
  for (const [name, score] of Object.entries(scores)) {
    expect(entries[name]).toMatchObject({ units: [{ score }], feedback });
  }
});

test("a student's page overrides the shared values", async ({ openApp }) => {
  const { teacher, courseClass } = await createGradableClass(["Ava", "Ben"]);
  const page = await openApp(teacher);
  await openTab(page, "Grading");
  await pressControl(page, /^For everyone/);
  await pressControl(page, "In progress", "radio");
  await pressControl(page, "Add a problem");
  await enterText(page, "Problem 1", "Countdown");
  await pressControl(page, "Done");

  await pressControl(page, /^Ben/);
  await pressControl(page, "Completed", "radio");
  await enterText(page, "Attempts", "3");
  await enterText(page, "Correct", "2");
  await enterText(page, "Minutes", "90");
  await pressControl(page, "Done");
  await publishSheet(page);

  expect(await fetchPublishedEntries(teacher, courseClass.id)).toMatchObject({
    Ava: { minutes: 120, xp: 120, units: [{ status: "in_progress", problems: [] }] },
    Ben: {
      minutes: 90,
      xp: 150,
      units: [{ status: "completed", problems: [{ title: "Countdown", attempts: 3, correct: 2 }] }],
    },
  });
});

test("grading a second unit on one day keeps the first", async ({ openApp }) => {
  const { teacher, parent } = await createEnrolledFamily();
  const page = await openApp(teacher);
  await openTab(page, "Grading");
  await completeUnitForEveryone(page, "1. Unit 1");
  await publishSheet(page);

  await completeUnitForEveryone(page, "2. Unit 2", "Keep both units");
  await publishSheet(page);

  await expect(getText(await openApp(parent), "20%")).toBeVisible();
});

test("home study is published for a day without a lesson", async ({ openApp }) => {
  const { teacher, courseClass } = await createGradableClass(["Ava", "Ben"]);
  const page = await openApp(teacher);
  await openTab(page, "Grading");
  await getText(page, "For everyone").waitFor();
  await pressControl(page, "Change class or date");
  await pickDateTime(page, "Date", getAcademyDate(-1));
  await pressControl(page, "Open");

  await pressControl(page, "2 students on other days");
  await pressControl(page, "Add Ben");
  await pressControl(page, /^Ben/);
  await enterText(page, "Minutes", "30");
  await pressControl(page, "Done");
  await publishSheet(page);

  expect(await fetchPublishedEntries(teacher, courseClass.id)).toEqual({
    Ben: expect.objectContaining({ date: getAcademyDate(-1), minutes: 30 }),
  });
});

test("a draft rejected over a colleague's edit is published after Keep mine", async ({
  openApp,
}) => {
  const { admin, teacher, courseClass, students } = await createGradableClass(["Ava"]);
  const page = await openApp(teacher);
  await openTab(page, "Grading");
  await pressControl(page, /^Ava/);
  await enterText(page, "Minutes", "90");
  await pressControl(page, "Done");
  await publishGrades(admin, courseClass.id, [{ student_id: students[0].id, minutes: 45 }]);

  await pressControl(page, "Publish for 1 student");
  await pressControl(page, "Keep mine 90", "radio");
  await pressControl(page, "Publish");
  await getControl(page, "All published").waitFor();

  expect(await fetchPublishedEntries(teacher, courseClass.id)).toMatchObject({
    Ava: { minutes: 90 },
  });
});

test.describe("History, with the parent's Home open", () => {
  async function openHistoryAndHome(openApp) {
    const { teacher, parent, courseClass, student } = await createEnrolledFamily();
    await publishGrades(teacher, courseClass.id, [
      { student_id: student.id, feedback: { comment: "Good start." } },
    ]);
    const parentPage = await openApp(parent);
    await getText(parentPage, "Good start.").waitFor();
    const teacherPage = await openApp(teacher);
    await openTab(teacherPage, "Grading");
    await pressControl(teacherPage, "History");
    return { parentPage, teacherPage };
  }

  test("an edited comment replaces the old one", async ({ openApp }) => {
    const { parentPage, teacherPage } = await openHistoryAndHome(openApp);

    await pressControl(teacherPage, /^Edit Mina Park/);
    await enterText(teacherPage, "Comment", "A very good start.");
    await pressControl(teacherPage, "Publish");

    await expect(getText(parentPage, "A very good start.")).toBeVisible();
  });

  test("a deleted entry disappears", async ({ openApp }) => {
    const { parentPage, teacherPage } = await openHistoryAndHome(openApp);

    await pressControl(teacherPage, /^Delete Mina Park/);
    await confirmDialog(teacherPage, "Delete");

    await expect(getText(teacherPage, "Nothing published yet")).toBeVisible();
    await expect(getText(parentPage, "Good start.")).toBeHidden();
  });
});

import { expect } from "@playwright/test";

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
  fetchPublishedEntries,
  publishGrades,
  publishSheet,
} from "./support/grading";
import { createEnrolledFamily } from "./support/students";
import { createTapCounter } from "./support/taps";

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

test("eight students get own scores and shared feedback in 7 taps", async ({ openApp }) => {
  const scores = { Ava: 92, Ben: 55, Cleo: 100, Dan: 0, Eve: 78, Finn: 64, Gia: 88, Hugo: 71 };
  const feedback = { comment: "We built our first lists.", attitude: 4 };
  const { teacher, courseClass } = await createGradableClass(Object.keys(scores));
  const page = await openApp(teacher);
  const getTapCount = await createTapCounter(page);

  await openTab(page, "Grading");
  await pressControl(page, /^For everyone/);
  await pressControl(page, "Comment", "textbox");
  await page.keyboard.insertText(feedback.comment);
  await pressControl(page, "Attitude: 4 of 5", "radio");
  await pressControl(page, "Done");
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

  await completeUnitForEveryone(page, "2. Unit 2");
  await publishSheet(page);

  await expect(getText(await openApp(parent), "20%")).toBeVisible();
});

test("home study is published for a day without a lesson", async ({ openApp }) => {
  const { teacher, courseClass } = await createGradableClass(["Ava", "Ben"]);
  const page = await openApp(teacher);
  await openTab(page, "Grading");
  await pressControl(page, "Change class or date");
  await pickDateTime(page, "Date", getAcademyDate(-1));
  await pressControl(page, "Open");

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
  await expect(getText(page, /^Helen Cho published the version below/)).toBeVisible();
  await pressControl(page, "Keep mine");
  await publishSheet(page);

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

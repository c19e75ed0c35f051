import { expect } from "@playwright/test";

import { getControl, getText, openTab, pressControl } from "./support/actions";
import { getAcademyDate } from "./support/clock";
import { test } from "./support/fixtures";
import { publishGrades } from "./support/grading";
import { createFamilyWithPastEnrollment } from "./support/history";
import { createNotice, createNumberedNotices, scrollToNotice } from "./support/notices";
import { createEnrolledFamily } from "./support/students";

test.describe("when a notice is posted", () => {
  let admin;
  let page;

  test.beforeEach(async ({ openApp }) => {
    const family = await createEnrolledFamily();
    admin = family.admin;
    await createNumberedNotices(admin, 12);
    page = await openApp(family.parent);
    await openTab(page, "Notices");
    await getText(page, "Notice 12").waitFor();
  });

  test("a list at its top shows it", async () => {
    await createNotice(admin, { title: "Open day" });

    await expect(getText(page, "Open day")).toBeInViewport({ ratio: 1 });
  });

  test("a scrolled list has a button that leads to it", async () => {
    await scrollToNotice(page, "Notice 1");
    await createNotice(admin, { title: "Open day" });

    await pressControl(page, "New notice");

    await expect(getText(page, "Open day")).toBeInViewport({ ratio: 1 });
  });

  test("a scrolled list keeps its position", async () => {
    await scrollToNotice(page, "Notice 1");

    await createNotice(admin, { title: "Open day" });

    await getControl(page, "New notice").waitFor();
    await expect(getText(page, "Notice 1")).toBeInViewport();
  });
});

test("new feedback appears in the visible part of Messages", async ({ openApp }) => {
  const { admin, courseClass, student, parent } = await createFamilyWithPastEnrollment();
  function publishComment(comment: string, offsetDays: number) {
    const entry = { student_id: student.id, feedback: { comment, attitude: 4 } };
    return publishGrades(admin, courseClass.id, [entry], getAcademyDate(offsetDays));
  }
  for (const offsetDays of [-5, -4, -3, -2, -1]) {
    await publishComment(`Comment of day ${offsetDays}`, offsetDays);
  }
  const page = await openApp(parent);
  await openTab(page, "Messages");
  await getText(page, "Comment of day -2").waitFor();

  await publishComment("Mina finished her maze.", 0);

  await expect(getText(page, "Mina finished her maze.")).toBeInViewport({ ratio: 1 });
});

import { expect, type Page } from "@playwright/test";
import { readFileSync } from "node:fs";

import * as api from "@/services/generated/api";

import {
  enterText,
  getControl,
  getText,
  openTab,
  pickDateTime,
  pressControl,
} from "./support/actions";
import { getAcademyDate, getAcademyTime } from "./support/clock";
import { buildWeeklySchedule } from "./support/courses";
import { ROOT_DIRECTORY } from "./support/environment";
import { test } from "./support/fixtures";
import { attachFile, createNotice } from "./support/notices";
import { fetchPushTitles, registerPushDevice } from "./support/pushes";
import { createEnrolledFamily } from "./support/students";

test("a parent opens the photo that a teacher attaches to a notice", async ({ openApp }) => {
  const { teacher, parent } = await createEnrolledFamily();
  const photo = readFileSync(`${ROOT_DIRECTORY}/assets/branding/logo.png`);
  const teacherPage = await openApp(teacher);
  await openTab(teacherPage, "Notices");
  await pressControl(teacherPage, "Post a notice");
  await getControl(teacherPage, "Send to: Python Beginner A").waitFor();
  await enterText(teacherPage, "Title", "Our first game");
  await attachFile(teacherPage, "게임.png", photo);
  await getText(teacherPage, /^\d+\sKB$/).waitFor();
  await pressControl(teacherPage, "Preview");
  await pressControl(teacherPage, "Post notice");
  await getText(teacherPage, "Read by 0 of 1").waitFor();

  const parentPage = await openApp(parent);
  await openTab(parentPage, "Notices");
  await pressControl(parentPage, /Our first game/);
  const [viewerPage] = await Promise.all([
    parentPage.context().waitForEvent("page"),
    pressControl(parentPage, /^게임\.png/),
  ]);
  await viewerPage.waitForURL(/\/files\//);

  const response = await viewerPage.request.get(viewerPage.url());
  expect(await response.body()).toEqual(photo);
});

test("a new notice is pushed to the parent", async () => {
  const { admin, parent } = await createEnrolledFamily();
  await registerPushDevice(parent);

  await createNotice(admin);

  await expect.poll(() => fetchPushTitles(parent)).toEqual(["Pick-up moves · Mina Park’s academy"]);
});

test.describe("with the parent's Notices open", () => {
  test("a new notice appears", async ({ openApp }) => {
    const { admin, parent } = await createEnrolledFamily();
    const page = await openApp(parent);
    await openTab(page, "Notices");
    await getText(page, "No notices yet").waitFor();

    await createNotice(admin);

    await expect(getText(page, "Pick-up moves")).toBeVisible();
  });

  async function openNoticeAndInbox(openApp) {
    const { admin, parent } = await createEnrolledFamily();
    await createNotice(admin);
    const parentPage = await openApp(parent);
    await openTab(parentPage, "Notices");
    await getText(parentPage, "Pick-up moves").waitFor();
    const adminPage = await openApp(admin);
    await openTab(adminPage, "Notices");
    await pressControl(adminPage, /Pick-up moves/);
    return { parentPage, adminPage };
  }

  test("an edited title replaces the old one", async ({ openApp }) => {
    const { parentPage, adminPage } = await openNoticeAndInbox(openApp);

    await pressControl(adminPage, "Edit");
    await enterText(adminPage, "Title", "Pick-up is unchanged");
    await pressControl(adminPage, "Preview");
    await pressControl(adminPage, "Save changes");

    await expect(getText(parentPage, "Pick-up is unchanged")).toBeVisible();
  });

  test("a deleted notice disappears", async ({ openApp }) => {
    const { parentPage, adminPage } = await openNoticeAndInbox(openApp);

    await pressControl(adminPage, "Delete");
    await pressControl(adminPage, "Delete notice");

    await expect(getText(parentPage, "No notices yet")).toBeVisible();
  });
});

test("opening a notice clears the unread badge", async ({ openApp }) => {
  const { admin, parent } = await createEnrolledFamily();
  await createNotice(admin);
  const page = await openApp(parent);

  await pressControl(page, "Notices, 1 unread", "tab");
  await pressControl(page, /Pick-up moves/);
  await pressControl(page, "Back");

  await expect(getControl(page, "Notices", "tab")).toBeVisible();
});

test("staff see how many parents have read a notice", async ({ openApp }) => {
  const { admin, parent } = await createEnrolledFamily();
  const notice = await createNotice(admin);
  await api.markNoticeRead(notice.id, parent.options);
  const page = await openApp(admin);

  await openTab(page, "Notices");

  await expect(getText(page, "Read by 1 of 1")).toBeVisible();
});

async function previewTwoDayClosure(page: Page) {
  await openTab(page, "Notices");
  await pressControl(page, "Post a notice");
  await pressControl(page, "Closure", "radio");
  await pickDateTime(page, "First day", getAcademyDate(2));
  await pickDateTime(page, "Last day", getAcademyDate(3));
  await enterText(page, "Title", "Closed for repairs");
  await pressControl(page, "Preview");
}

test("a closure's preview lists the lessons that it cancels", async ({ openApp }) => {
  const { admin } = await createEnrolledFamily();
  const page = await openApp(admin);

  await previewTwoDayClosure(page);

  await expect(getText(page, "Cancelled: Python Beginner A")).toBeVisible();
});

test("a posted closure closes its days", async ({ openApp }) => {
  const { admin, parent } = await createEnrolledFamily();
  const page = await openApp(admin);
  await previewTwoDayClosure(page);

  await pressControl(page, "Post notice");
  await getText(page, "Read by 0 of 1").waitFor();

  const days = await api.listAgendaDays(parent.options);
  const closedDays = days.filter((day) => day.lessons[0].status === "closed");
  expect(closedDays.map((day) => day.date)).toEqual([getAcademyDate(2), getAcademyDate(3)]);
});

test("a make-up notice adds its lesson", async ({ openApp }) => {
  const { teacher, parent } = await createEnrolledFamily(buildWeeklySchedule());
  const page = await openApp(teacher);
  await openTab(page, "Notices");
  await pressControl(page, "Post a notice");
  await pressControl(page, "Make-up", "radio");
  await pickDateTime(page, "Date", getAcademyDate(2));
  await pickDateTime(page, "Starts", "10:00");
  await pickDateTime(page, "Ends", "12:00");
  await enterText(page, "Title", "Python make-up class");

  await pressControl(page, "Preview");
  await getText(page, "Added: Python Beginner A").waitFor();
  await pressControl(page, "Post notice");
  await getText(page, "Read by 0 of 1").waitFor();

  const days = await api.listAgendaDays(parent.options);
  expect(days[1]).toMatchObject({ date: getAcademyDate(2), lessons: [{ kind: "makeup" }] });
});

test("a late alert is listed under Alerts and opens Attendance", async ({ openApp }) => {
  const { admin, parent, student } = await createEnrolledFamily({
    start_time: getAcademyTime(-15),
  });
  await api.recordArrival({ student_id: student.id }, admin.options);
  const page = await openApp(parent);

  await openTab(page, "Notices");
  await pressControl(page, "Alerts", "radio");
  await pressControl(page, /Mina Park arrived late/);

  await expect(getText(page, /^Late \d\d:\d\d$/)).toBeVisible();
});

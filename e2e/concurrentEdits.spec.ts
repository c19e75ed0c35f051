import { expect, type Page } from "@playwright/test";

import * as api from "@/services/generated/api";

import { enterText, getText, pressControl } from "./support/actions";
import { createFamilyWithLesson } from "./support/attendance";
import { test } from "./support/fixtures";
import { attachFile, createNotice, openNoticeEditor } from "./support/notices";
import { createEnrolledFamily } from "./support/students";

async function saveNotice(page: Page) {
  await pressControl(page, "Preview");
  await pressControl(page, "Save changes");
  await getText(page, "Notice saved").waitFor();
}

test("a note from an older form keeps a colleague's departure", async ({ openApp }) => {
  const { admin, teacher, student } = await createFamilyWithLesson();
  await api.recordArrival({ student_id: student.id }, teacher.options);
  const page = await openApp(teacher);
  await pressControl(page, /^Mina Park/);
  await pressControl(page, /^Attendance history/);
  await pressControl(page, /Arrived \d\d:\d\d/);
  await enterText(page, "Note", "Forgot her laptop");
  const departure = await api.recordDeparture({ student_id: student.id }, admin.options);

  await pressControl(page, "Save");

  await getText(page, "Attendance saved").waitFor();
  const { entries } = await api.getAttendanceHistory(student.id, {}, admin.options);
  expect(entries[0].day).toMatchObject({ left_at: departure.left_at, note: "Forgot her laptop" });
});

test.describe("when two people edit one notice", () => {
  let fetchNotice;
  let page;
  let colleaguePage;

  test.beforeEach(async ({ openApp }) => {
    const { admin } = await createEnrolledFamily();
    const notice = await createNotice(admin);
    fetchNotice = () => api.getNotice(notice.id, admin.options);
    page = await openApp(admin);
    colleaguePage = await openApp(admin);
    await openNoticeEditor(page, notice.title);
    await openNoticeEditor(colleaguePage, notice.title);
  });

  test("a new title keeps the colleague's text and file", async () => {
    await enterText(colleaguePage, "Message", "See the map.");
    await attachFile(colleaguePage, "map.pdf", Buffer.from("%PDF-1.4"));
    await getText(colleaguePage, "1 KB").waitFor();
    await saveNotice(colleaguePage);

    await enterText(page, "Title", "New pick-up point");
    await saveNotice(page);

    expect(await fetchNotice()).toMatchObject({
      title: "New pick-up point",
      body: "See the map.",
      attachments: [{ name: "map.pdf" }],
    });
  });

  test("the colleague's title is shown and can be kept", async () => {
    await enterText(colleaguePage, "Title", "Use the side door");
    await saveNotice(colleaguePage);
    await enterText(page, "Title", "New pick-up point");
    await pressControl(page, "Preview");

    await pressControl(page, "Keep theirs Use the side door", "radio");
    await saveNotice(page);

    expect(await fetchNotice()).toMatchObject({ title: "Use the side door" });
  });
});

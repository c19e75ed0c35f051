import * as api from "@/services/generated/api";

import { enterText, getControl, getText, openTab, pressControl } from "../support/actions";
import { getAcademyDate } from "../support/clock";
import { test } from "../support/fixtures";
import {
  createNotice,
  createNumberedNotices,
  openNoticeEditor,
  scrollToNotice,
} from "../support/notices";
import { createEnrolledFamily } from "../support/students";
import { captureScreen } from "./capture";

test("edit conflict", async ({ openApp }) => {
  const { admin } = await createEnrolledFamily();
  const notice = await createNotice(admin);
  const page = await openApp(admin);
  await openNoticeEditor(page, notice.title);
  await enterText(page, "Title", "New pick-up point");
  await enterText(page, "Message", "Please wait at the side door, next to the car park.");
  const colleagueValues = { title: "Pick-up moves on Monday", body: "The front door is closed." };
  await api.updateNotice(
    notice.id,
    { ...notice, ...colleagueValues, base_version: notice.version },
    {},
    admin.options,
  );
  await pressControl(page, "Preview");
  await pressControl(page, /^Keep theirs Pick-up/, "radio");
  await captureScreen(page, "edit-conflict");

  await pressControl(page, /^Keep mine Please/, "radio");
  await pressControl(page, "Preview");
  await getControl(page, "Save changes").waitFor();
  await captureScreen(page, "edit-conflict-preview");
});

test("new item above a scrolled list", async ({ openApp }) => {
  const { admin, parent } = await createEnrolledFamily();
  await createNumberedNotices(admin, 12);
  const page = await openApp(parent);
  await openTab(page, "Notices");
  await getText(page, "Notice 12").waitFor();
  await scrollToNotice(page, "Notice 1");
  await createNotice(admin, {
    body: "The map is at https://example.com/pick-up.",
    event_date: getAcademyDate(366),
  });
  await getControl(page, "New notice").waitFor();
  await captureScreen(page, "notices-new-item");

  await pressControl(page, "New notice");
  await pressControl(page, /Pick-up moves/);
  await captureScreen(page, "notice-with-link");
});

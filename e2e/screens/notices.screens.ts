import * as api from "@/services/generated/api";

import {
  enterText,
  getControl,
  getText,
  openTab,
  pickDateTime,
  pressControl,
} from "../support/actions";
import { getAcademyDate } from "../support/clock";
import { API_URL } from "../support/environment";
import { test } from "../support/fixtures";
import { attachFile, createNotice } from "../support/notices";
import { createEnrolledFamily } from "../support/students";
import {
  captureInvalidState,
  captureOfflineState,
  captureQueryStates,
  captureScreen,
  SERVER_ERROR_RESPONSE,
} from "./capture";
import { getSeededSession } from "./seededSessions";

test("parent notices", async ({ openApp }) => {
  const page = await openApp(getSeededSession("parent"));
  await openTab(page, "Notices");
  await captureScreen(page, "notices");

  await pressControl(page, "Alerts", "radio");
  await captureScreen(page, "notices-alerts");

  await captureQueryStates(page, "notices", /^\/inbox$/, () => openTab(page, "Notices"));
});

test("parent notice", async ({ openApp }) => {
  const page = await openApp(getSeededSession("parent"));
  await openTab(page, "Notices");
  await pressControl(page, "Material", "radio");
  await pressControl(page, /Loops practice pack/);
  await captureScreen(page, "notice");
  await captureOfflineState(page, "notice");
});

test("parent notices without content", async ({ openApp }) => {
  const { admin, parent, student } = await createEnrolledFamily();
  const notice = await createNotice(admin);
  const page = await openApp(parent);
  await openTab(page, "Notices");
  await pressControl(page, /Pick-up moves/);
  await api.deleteNotice(notice.id, {}, admin.options);
  await getText(page, "This notice was removed").waitFor();
  await captureScreen(page, "notice-removed");

  await pressControl(page, "See all notices");
  await getText(page, "No notices yet").waitFor();
  await captureScreen(page, "notices-empty");

  await pressControl(page, "Alerts", "radio");
  await captureScreen(page, "notices-alerts-empty");

  await api.withdrawConsent(student.id, parent.options);
  await getControl(page, "Review consent").waitFor();
  await captureScreen(page, "notices-no-consent");
});

test("staff notices", async ({ openApp }) => {
  const page = await openApp(getSeededSession("admin"));
  await openTab(page, "Notices");
  await captureScreen(page, "staff-notices");

  await captureQueryStates(page, "staff-notices", /^\/notices$/, () => openTab(page, "Notices"));
});

test("staff notice", async ({ openApp }) => {
  const page = await openApp(getSeededSession("teacher"));
  async function openNotice() {
    await openTab(page, "Notices");
    await pressControl(page, /Python make-up class/);
  }

  await openNotice();
  await captureScreen(page, "staff-notice");

  await pressControl(page, "Delete");
  await captureScreen(page, "staff-notice-delete-dialog");

  await pressControl(page, "Close");
  await pressControl(page, "Edit");
  await getControl(page, "Send to: Python Beginner A").waitFor();
  await captureScreen(page, "notice-form-edit");

  await captureQueryStates(page, "staff-notice", /\/readership$/, openNotice);
});

test("notice form", async ({ openApp }) => {
  const { admin } = await createEnrolledFamily();
  const page = await openApp(admin);
  await openTab(page, "Notices");
  await captureScreen(page, "staff-notices-empty");

  await pressControl(page, "Post a notice");
  await captureScreen(page, "notice-form");

  await pressControl(page, /^Send to/);
  await captureScreen(page, "notice-form-recipients");

  await pressControl(page, "Close");
  await pressControl(page, "Closure", "radio");
  await pressControl(page, "Preview");
  await captureInvalidState(page, "notice-form");

  await pickDateTime(page, "First day", getAcademyDate(2));
  await pickDateTime(page, "Last day", getAcademyDate(4));
  await enterText(page, "Title", "Closed for repairs");
  await enterText(page, "Message", "The heating is being replaced. See you next week!");
  await pressControl(page, "Preview");
  await getControl(page, "Post notice").waitFor();
  await captureScreen(page, "notice-form-preview");
});

test("notice attachments", async ({ openApp }) => {
  const { teacher } = await createEnrolledFamily();
  const page = await openApp(teacher);
  await openTab(page, "Notices");
  await pressControl(page, "Post a notice");
  await attachFile(page, "guess_the_number.py", Buffer.alloc(2_048));
  await getText(page, "2 KB").waitFor();

  await page.route(`${API_URL}/attachments`, (route) => route.fulfill(SERVER_ERROR_RESPONSE));
  await attachFile(page, "loops-practice.pdf", Buffer.alloc(430_000));
  await getControl(page, "Try again").waitFor();
  // A handler that never responds keeps the upload running.
  await page.route(`${API_URL}/attachments`, () => undefined);
  await attachFile(page, "whiteboard.jpg", Buffer.alloc(2_500_000));
  await getText(page, /^Up to 10 files/).scrollIntoViewIfNeeded();
  await captureScreen(page, "notice-form-uploads");
});

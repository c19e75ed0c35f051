import type { Page } from "@playwright/test";

import * as api from "@/services/generated/api";

import { createAdminSession } from "../support/accounts";
import { enterText, getText, openTab, pressControl } from "../support/actions";
import { API_URL } from "../support/environment";
import { test } from "../support/fixtures";
import { createEnrolledFamily } from "../support/students";
import { captureInvalidState, captureQueryStates, captureScreen } from "./capture";
import { getSeededSession } from "./seededSessions";

async function openDataDeletion(page: Page) {
  await pressControl(page, "Settings");
  await pressControl(page, /^Request data deletion/);
}

async function openDeletionRequests(page: Page) {
  await openTab(page, "Admin");
  await pressControl(page, /^Deletion requests/);
}

test("a parent's deletion requests", async ({ openApp }) => {
  const { admin, parent } = await createEnrolledFamily();
  const { id } = await api.createDeletionRequest(
    { student_id: null, confirmation: "DELETE" },
    parent.options,
  );
  await api.rejectDeletionRequest(
    id,
    { reason: "You told us on the phone that this was a mistake." },
    admin.options,
  );
  const page = await openApp(parent);
  await openDataDeletion(page);
  await pressControl(page, /^Your account/);
  await captureScreen(page, "deletion-request-account");
  await pressControl(page, "Back");
  await pressControl(page, /^Mina Park Every record/);
  await pressControl(page, "Request deletion");
  await captureInvalidState(page, "deletion-request");

  await enterText(page, "Type “DELETE” to confirm", "DELETE");
  await pressControl(page, "Request deletion");
  await getText(page, "Pending").waitFor();
  await captureScreen(page, "deletion-own");
  await captureQueryStates(page, "deletion-own", /^\/me\/deletion-requests$/, () =>
    openDataDeletion(page),
  );
});

test("the admin's deletion queue", async ({ openApp }) => {
  const page = await openApp(getSeededSession("admin"));
  await openDeletionRequests(page);
  await captureScreen(page, "deletion-queue");
  await pressControl(page, /^Victor Pak/);
  await captureScreen(page, "deletion-review");
  await pressControl(page, "Reject request");
  await captureScreen(page, "deletion-rejection");
  await pressControl(page, "Reject and tell the parent");
  await captureInvalidState(page, "deletion-rejection");
  await captureQueryStates(page, "deletion-queue", /^\/deletion-requests$/, () =>
    openDeletionRequests(page),
  );
});

test("empty deletion queue", async ({ openApp }) => {
  const page = await openApp(await createAdminSession());
  await openDeletionRequests(page);
  await captureScreen(page, "deletion-queue-empty");
});

test("account and academy deletion", async ({ openApp }) => {
  const teacherPage = await openApp(getSeededSession("teacher"));
  await pressControl(teacherPage, "Settings");
  await captureScreen(teacherPage, "deletion-settings");
  await pressControl(teacherPage, "Delete account");
  await captureScreen(teacherPage, "deletion-account");

  const adminPage = await openApp(getSeededSession("admin"));
  await pressControl(adminPage, "Settings");
  await pressControl(adminPage, "Delete account");
  await captureScreen(adminPage, "deletion-last-admin");
  await pressControl(adminPage, "Delete the academy");
  await captureScreen(adminPage, "deletion-academy");
});

test("public pages", async ({ page }) => {
  for (const pageName of ["privacy", "account-deletion"]) {
    await page.goto(`${API_URL}/${pageName}`);
    await captureScreen(page, `page-${pageName}`);
  }
});

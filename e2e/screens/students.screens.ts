import * as api from "@/services/generated/api";

import { createAdminSession, createSession } from "../support/accounts";
import { enterText, getText, openTab, pressControl } from "../support/actions";
import { test } from "../support/fixtures";
import { createEnrolledFamily, linkParent, openStudent } from "../support/students";
import { captureDialog, captureInvalidState, captureQueryStates, captureScreen } from "./capture";
import { getSeededSession } from "./seededSessions";

test("student list", async ({ openApp }) => {
  const page = await openApp(getSeededSession("admin"));
  await openTab(page, "Students");
  await captureScreen(page, "students");

  await pressControl(page, /^No guardian/, "radio");
  await getText(page, "Noah Lee").waitFor();
  await captureScreen(page, "students-filtered");

  await enterText(page, "Search by name", "xyz");
  await getText(page, "No student found").waitFor();
  await captureScreen(page, "students-no-match");

  await captureQueryStates(page, "students", /^\/students$/, () => openTab(page, "Students"));
});

test("new student", async ({ openApp }) => {
  const page = await openApp(await createAdminSession());
  await openTab(page, "Students");
  await captureScreen(page, "students-empty");

  await pressControl(page, "Add a student");
  await captureScreen(page, "student-new");

  await pressControl(page, /paper consent/, "checkbox");
  await pressControl(page, "Add student");
  await captureInvalidState(page, "student-new");
});

test("student page", async ({ openApp }) => {
  const page = await openApp(getSeededSession("admin"));
  await openStudent(page, "Ava Chen");
  await captureScreen(page, "student");

  await pressControl(page, "Edit student");
  await captureScreen(page, "student-edit");

  await captureQueryStates(page, "student", /^\/students\/[^/]+$/, () =>
    openStudent(page, "Ava Chen"),
  );
});

test("student management", async ({ openApp }) => {
  const { admin, student, parent } = await createEnrolledFamily();
  await linkParent(admin, student.id, await createSession());
  await api.withdrawConsent(student.id, parent.options);
  const page = await openApp(admin);
  await openStudent(page, "Mina Park");
  await captureScreen(page, "student-consent-missing");

  await pressControl(page, "Invite with a code");
  await getText(page, "Share code").waitFor();
  await captureScreen(page, "student-invite-code-sheet");
  await captureDialog(page, "student-revoke", "Revoke code");
  await pressControl(page, "Close");

  await pressControl(page, "Record paper consent");
  await pressControl(page, "Record consent");
  await captureInvalidState(page, "student-paper-consent");
  await enterText(page, "Guardian’s full name", "Joon Park");
  await captureScreen(page, "student-paper-consent");
  await pressControl(page, "Record consent");
  await captureDialog(page, "student-unlink", "Remove Grace Park");

  await getText(page, "Archive student").scrollIntoViewIfNeeded();
  await captureScreen(page, "student-guardians");
  await captureDialog(page, "student-end-consent", "End paper consent");
  await pressControl(page, "Archive student");
  await captureScreen(page, "student-archive-dialog");
  await pressControl(page, "Archive");
  await getText(page, "Archived").scrollIntoViewIfNeeded();
  await captureScreen(page, "student-archived");
});

import { expect, type Page } from "@playwright/test";

import * as api from "@/services/generated/api";

import { EMAIL_POLL_OPTIONS, fetchEmails, type Session } from "./support/accounts";
import { enterText, getControl, getText, openTab, pressControl } from "./support/actions";
import { openAdminRows } from "./support/admin";
import { test } from "./support/fixtures";
import { readStoredCache, waitForStoredQuery } from "./support/storage";
import { createEnrolledFamily, createStudent, linkParent } from "./support/students";

function createDeletionRequest(parent: Session, studentId: string) {
  return api.createDeletionRequest(
    { student_id: studentId, confirmation: "DELETE" },
    parent.options,
  );
}

async function requestChildDeletion(page: Page) {
  await pressControl(page, "Settings");
  await pressControl(page, /^Request data deletion/);
  await pressControl(page, /^Mina Park Every record/);
  await enterText(page, "Type “DELETE” to confirm", "DELETE");
  await pressControl(page, "Request deletion");
  await getText(page, "Pending").waitFor();
}

async function openPendingRequest(page: Page) {
  await openAdminRows(page, /^Deletion requests/);
  await pressControl(page, /^Mina Park/);
}

test("acceptance 12: a completed deletion removes the child from the open app and its cache", async ({
  openApp,
}) => {
  const { admin, parent, student } = await createEnrolledFamily();
  for (const name of ["Jun Park", "Hana Park"]) {
    await linkParent(admin, (await createStudent(admin, { name })).id, parent);
  }
  const parentPage = await openApp(parent);
  await requestChildDeletion(parentPage);
  await expect.poll(() => readStoredCache(parentPage)).toContain("Python Beginner");
  const adminPage = await openApp(admin);
  await openPendingRequest(adminPage);

  await enterText(adminPage, "Type “Mina Park” to confirm", "Mina Park");
  await pressControl(adminPage, "Delete and mark done");

  await expect(getText(adminPage, "Done")).toBeVisible();
  await expect(api.getStudentProfile(student.id, admin.options)).rejects.toMatchObject({
    status: 404,
  });
  await expect.poll(() => readStoredCache(parentPage)).not.toMatch(/Mina|Python Beginner/);
  await pressControl(parentPage, "Back");
  await getControl(parentPage, "Sign out").waitFor();
  await pressControl(parentPage, "Back");
  await pressControl(parentPage, /Switch child$/);
  await expect(parentPage.getByRole("dialog").getByRole("radio")).toHaveText([
    /Jun Park/,
    /Hana Park/,
  ]);
});

test("a completed deletion removes the student from a teacher's cache", async ({ openApp }) => {
  const { admin, teacher, parent, student } = await createEnrolledFamily();
  const request = await createDeletionRequest(parent, student.id);
  const page = await openApp(teacher);
  await openTab(page, "Students");
  await waitForStoredQuery(page, "students");
  await pressControl(page, /^Mina Park Age/);
  await waitForStoredQuery(page, "student-profile");

  await api.completeDeletionRequest(request.id, { confirmation: "Mina Park" }, admin.options);

  await expect.poll(() => readStoredCache(page)).not.toContain("Mina");
});

test("a rejection's reason reaches the parent's open app", async ({ openApp }) => {
  const { admin, parent } = await createEnrolledFamily();
  const parentPage = await openApp(parent);
  await requestChildDeletion(parentPage);
  const adminPage = await openApp(admin);
  await openPendingRequest(adminPage);

  await pressControl(adminPage, "Reject request");
  await enterText(adminPage, "Reason", "Please call us first.");
  await pressControl(adminPage, "Reject and tell the parent");

  await expect(getText(parentPage, "Reason: Please call us first.")).toBeVisible();
});

test("a rejection's reason is e-mailed to the parent", async () => {
  const { admin, parent, student } = await createEnrolledFamily();
  const request = await createDeletionRequest(parent, student.id);

  await api.rejectDeletionRequest(request.id, { reason: "Please call us first." }, admin.options);

  await expect
    .poll(async () => JSON.stringify(await fetchEmails(parent.email)), EMAIL_POLL_OPTIONS)
    .toContain("Please call us first.");
});

test("a parent cancels a pending deletion request", async ({ openApp }) => {
  const { admin, parent } = await createEnrolledFamily();
  const page = await openApp(parent);
  await requestChildDeletion(page);

  await pressControl(page, "Cancel request");

  await expect.poll(() => api.listDeletionRequests(admin.options)).toEqual([]);
});

test("the last admin deletes the academy with every account", async ({ openApp }) => {
  const { admin, parent } = await createEnrolledFamily();
  const page = await openApp(admin);
  await pressControl(page, "Settings");
  await pressControl(page, "Delete account");

  await pressControl(page, "Delete the academy");
  await enterText(page, "Type “Oak Coding Academy” to confirm", "Oak Coding Academy");
  await pressControl(page, "Delete everything");

  await expect(getControl(page, "E-mail me a code")).toBeVisible();
  await expect(api.getAccount(parent.options)).rejects.toMatchObject({ status: 401 });
});

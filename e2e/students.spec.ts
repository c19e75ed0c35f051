import { expect } from "@playwright/test";

import * as api from "@/services/generated/api";

import { createAdminSession, createSession } from "./support/accounts";
import { confirmDialog, enterText, getControl, getText, pressControl } from "./support/actions";
import { test } from "./support/fixtures";
import {
  createEnrolledFamily,
  createInviteCode,
  createStudent,
  openStudent,
} from "./support/students";

test("an edited name reaches the parent's open app", async ({ openApp }) => {
  const { admin, parent } = await createEnrolledFamily();
  const parentPage = await openApp(parent);
  await getText(parentPage, "Mina Park").waitFor();
  const page = await openApp(admin);
  await openStudent(page, "Mina Park");

  await pressControl(page, "Edit student");
  await enterText(page, "Full name", "Mina Kim");
  await pressControl(page, "Save");

  await expect(getText(parentPage, "Mina Kim")).toBeVisible();
});

test("an unlinked guardian's open app drops the child", async ({ openApp }) => {
  const { admin, parent } = await createEnrolledFamily();
  const parentPage = await openApp(parent);
  await getText(parentPage, "Mina Park").waitFor();
  const page = await openApp(admin);
  await openStudent(page, "Mina Park");

  await pressControl(page, "Remove Grace Park");
  await confirmDialog(page, "Remove guardian");

  await expect(getText(parentPage, "No child linked")).toBeVisible();
});

test("an archived student can be found and restored", async ({ openApp }) => {
  const { admin } = await createEnrolledFamily();
  const page = await openApp(admin);
  await openStudent(page, "Mina Park");
  await pressControl(page, "Archive student");
  await pressControl(page, "Archive");
  await pressControl(page, "Back");

  await pressControl(page, "Archived · 1", "radio");
  await openStudent(page, "Mina Park");
  await pressControl(page, "Restore");
  await pressControl(page, "Restore student");

  await expect(getControl(page, "Change timetable")).toBeVisible();
});

test("a paper consent clears the badge", async ({ openApp }) => {
  const admin = await createAdminSession();
  await createStudent(admin);
  const page = await openApp(admin);
  await openStudent(page, "Mina Park");

  await pressControl(page, "Record paper consent");
  await enterText(page, "Guardian’s full name", "Grace Park");
  await pressControl(page, "Record consent");

  await getText(page, "Signed paper consent").waitFor();
  await expect(getText(page, "Consent missing")).toBeHidden();
});

test("a revoked invite code is rejected", async ({ openApp }) => {
  const admin = await createAdminSession();
  const student = await createStudent(admin);
  const code = await createInviteCode(admin, student.id);
  const page = await openApp(admin);
  await openStudent(page, "Mina Park");

  await pressControl(page, /^Invite code/);
  await pressControl(page, "Revoke code");
  await confirmDialog(page, "Revoke");
  await getText(page, "Code revoked").waitFor();

  const parent = await createSession();
  const redemption = api.redeemInviteCode({ code, relation: "Mother" }, parent.options);
  await expect(redemption).rejects.toThrow("Code invalid or expired");
});

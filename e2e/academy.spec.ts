import { expect } from "@playwright/test";

import { createAdminSession } from "./support/accounts";
import { confirmDialog, enterText, getControl, getText, pressControl } from "./support/actions";
import { openAdminRows } from "./support/admin";
import { createClass, createCourse, createTeacherSession } from "./support/courses";
import { test } from "./support/fixtures";
import { createEnrolledFamily, createStudent } from "./support/students";

test("reordering units changes Next on the parent's open Home", async ({ openApp }) => {
  const { admin, parent } = await createEnrolledFamily();
  const parentPage = await openApp(parent);
  await getText(parentPage, "1. Unit 1").waitFor();
  const page = await openApp(admin);
  await openAdminRows(page, /^Courses/, /^Python Beginner/);

  await pressControl(page, "Reorder");
  await pressControl(page, "Move Unit 2 up");
  await pressControl(page, "Save order");

  await expect(getText(parentPage, "1. Unit 2")).toBeVisible();
});

test("an admin enrolls several students from the class page", async ({ openApp }) => {
  const admin = await createAdminSession();
  await createClass(admin, { course_id: (await createCourse(admin)).id });
  await createStudent(admin, { name: "Ava Chen" });
  await createStudent(admin, { name: "Leo Kim" });
  const page = await openApp(admin);
  await openAdminRows(page, /^Classes/, /^Python Beginner A/);

  await pressControl(page, "Enrol students");
  await pressControl(page, /^Ava Chen/, "checkbox");
  await pressControl(page, /^Leo Kim/, "checkbox");
  await pressControl(page, "Enrol 2 students");

  await expect(getControl(page, "2 students", "heading")).toBeVisible();
});

test("a deactivated teacher's stored session opens Sign in", async ({ openApp }) => {
  const admin = await createAdminSession();
  const teacher = await createTeacherSession(admin);
  const adminPage = await openApp(admin);
  await openAdminRows(adminPage, /^Teachers/, /^Daniel Oh/);
  await pressControl(adminPage, "Deactivate account");
  await confirmDialog(adminPage, "Deactivate");
  await getText(adminPage, "Deactivated").waitFor();

  const page = await openApp(teacher);

  await expect(getControl(page, "E-mail me a code")).toBeVisible();
});

test("Admin shows a changed grace period", async ({ openApp }) => {
  const page = await openApp(await createAdminSession());
  await openAdminRows(page, /^Academy settings/);

  await enterText(page, "Grace period in minutes", "5");
  await pressControl(page, "Save settings");

  await expect(getText(page, / 5\smin grace$/)).toBeVisible();
});

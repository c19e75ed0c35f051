import { expect } from "@playwright/test";

import { createAdminSession, generateEmail } from "./support/accounts";
import {
  confirmDialog,
  enterText,
  getControl,
  getText,
  pickDateTime,
  pressControl,
  signInWithEmailCode,
} from "./support/actions";
import { openAdminRows } from "./support/admin";
import { createClass, createCourse, createTeacherSession } from "./support/courses";
import { test } from "./support/fixtures";
import { createEnrolledFamily, createStudent } from "./support/students";

test("the checklist leads a new admin through a course and a class", async ({ openApp }) => {
  const page = await openApp(await createAdminSession());

  await pressControl(page, "Next: add a course");
  await enterText(page, "Course title", "Web Basics");
  await pressControl(page, "Web development", "radio");
  await pressControl(page, "Save course");
  await pressControl(page, "Paste a list");
  await enterText(page, "Unit titles", "1. HTML\n2. CSS");
  await pressControl(page, "Add 2 units");
  await getText(page, "2 units").waitFor();
  await pressControl(page, "Back");

  await pressControl(page, "Next: add a class");
  await enterText(page, "Class name", "Web A");
  await pressControl(page, "Monday", "checkbox");
  await pickDateTime(page, "Starts", "16:00");
  await pickDateTime(page, "Ends", "18:00");
  await pressControl(page, "Save class");

  await expect(getText(page, "2 of 4 steps done")).toBeVisible();
});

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

test("an invited teacher signs in and joins the academy", async ({ openApp }) => {
  const email = generateEmail();
  const adminPage = await openApp(await createAdminSession());
  await openAdminRows(adminPage, /^Teachers/);
  await pressControl(adminPage, "Invite by e-mail");
  await enterText(adminPage, "Name", "Priya Nair");
  await enterText(adminPage, "E-mail address", email);
  await pressControl(adminPage, "Send invitation");
  await getText(adminPage, "Invited").waitFor();

  const page = await openApp();
  await signInWithEmailCode(page, email);
  await pressControl(page, "Accept");

  await expect(getControl(page, "Grading", "tab")).toBeVisible();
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

  await expect(getText(page, / 5 min grace$/)).toBeVisible();
});

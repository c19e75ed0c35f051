import { expect, type Page } from "@playwright/test";
import dayjs from "dayjs";

import { generateEmail } from "./support/accounts";
import {
  enterText,
  getControl,
  getText,
  openTab,
  pickDateTime,
  pressControl,
  signInWithEmailCode,
} from "./support/actions";
import { getAcademyDate } from "./support/clock";
import { submitConsent, submitInviteCode } from "./support/family";
import { test } from "./support/fixtures";
import { completeUnitForEveryone, publishSheet } from "./support/grading";
import { TEN_YEAR_OLD_BIRTH_DATE } from "./support/students";

async function createAcademy(page: Page) {
  await pressControl(page, "Create academy");
  await enterText(page, "Academy name", "Oak Coding Academy");
  await enterText(page, "Your name", "Helen Cho");
  await pressControl(page, "Create academy");
}

async function inviteTeacher(page: Page, email: string) {
  await pressControl(page, /^Teachers and admins/);
  await pressControl(page, "Invite by e-mail");
  await enterText(page, "Name", "Daniel Oh");
  await enterText(page, "E-mail address", email);
  await pressControl(page, "Send invitation");
  await getControl(page, /^Daniel Oh/).waitFor();
  await pressControl(page, "Back");
}

async function addCourse(page: Page) {
  await pressControl(page, "Next: add a course");
  await enterText(page, "Course title", "Python Beginner");
  await pressControl(page, "Python beginner", "radio");
  await pressControl(page, "Save course");
  await pressControl(page, "Paste a list");
  await enterText(page, "Unit titles", "Printing\nVariables\nConditions\nLoops");
  await pressControl(page, "Add 4 units");
  await getControl(page, "Reorder").waitFor();
  await pressControl(page, "Back");
}

async function addClass(page: Page) {
  await pressControl(page, "Next: add a class");
  await enterText(page, "Class name", "Python Beginner A");
  await pressControl(page, /^Teacher:/);
  await pressControl(page, /^Daniel Oh/, "radio");
  await pressControl(page, dayjs(getAcademyDate()).format("dddd"), "checkbox");
  await pickDateTime(page, "Starts", "20:00");
  await pickDateTime(page, "Ends", "22:00");
  await pressControl(page, "Save class");
}

async function addStudent(page: Page) {
  await pressControl(page, "Next: add students");
  await pressControl(page, "Add a student");
  await enterText(page, "Full name", "Mina Park");
  await pickDateTime(page, "Date of birth", TEN_YEAR_OLD_BIRTH_DATE);
  await pressControl(page, /^Class:/);
  await pressControl(page, /^Python Beginner A/, "radio");
  await pressControl(page, "Add student");
}

async function createInviteCode(page: Page) {
  await pressControl(page, "Invite with a code");
  return getText(page, /^[A-Z2-9]{4}-[A-Z2-9]{4}$/).innerText();
}

test("an empty academy reaches a parent's live Home through the screens", async ({ openApp }) => {
  test.slow();
  const teacherEmail = generateEmail();
  const adminPage = await openApp();
  await signInWithEmailCode(adminPage, generateEmail());
  await createAcademy(adminPage);
  await inviteTeacher(adminPage, teacherEmail);

  const teacherPage = await openApp();
  await signInWithEmailCode(teacherPage, teacherEmail);
  await pressControl(teacherPage, "Accept");
  await getControl(teacherPage, "Grading", "tab").waitFor();

  await addCourse(adminPage);
  await addClass(adminPage);
  await getText(adminPage, "2 of 4 steps done").waitFor();
  await addStudent(adminPage);
  const inviteCode = await createInviteCode(adminPage);

  const parentPage = await openApp();
  await signInWithEmailCode(parentPage, generateEmail());
  await pressControl(parentPage, "Enter invite code");
  await submitInviteCode(parentPage, inviteCode);
  await submitConsent(parentPage);
  await getText(parentPage, "0%").waitFor();

  await openTab(teacherPage, "Grading");
  await completeUnitForEveryone(teacherPage, "1. Printing");
  await publishSheet(teacherPage);

  await expect(getText(parentPage, "25%")).toBeVisible();
});

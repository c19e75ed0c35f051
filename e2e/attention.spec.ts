import { expect, type Page } from "@playwright/test";

import * as api from "@/services/generated/api";

import { enterText, getControl, getText, openTab, pressControl } from "./support/actions";
import { getAcademyDate } from "./support/clock";
import { test } from "./support/fixtures";
import { publishGrades } from "./support/grading";
import { createFamilyWithPastEnrollment } from "./support/history";
import { createConsentedParent, createStudent } from "./support/students";

/** Adds Ava Chen, who needs no attention. */
async function createFamilyWithClassmate() {
  const family = await createFamilyWithPastEnrollment();
  const classmate = await createStudent(family.admin, {
    name: "Ava Chen",
    class_id: family.courseClass.id,
  });
  await createConsentedParent(family.admin, classmate.id);
  return family;
}

async function openAttentionList(page: Page) {
  await openTab(page, "Students");
  await pressControl(page, "Needs attention · 1", "radio");
}

async function openListedStudent(page: Page, rowName: RegExp) {
  await openAttentionList(page);
  await pressControl(page, rowName);
}

test("needs attention: a student without a risk flag is not listed", async ({ openApp }) => {
  const { admin } = await createFamilyWithClassmate();
  await createStudent(admin, { name: "Noah Lee" });
  const page = await openApp(admin);

  await openAttentionList(page);

  await expect(getControl(page, /^Noah Lee/)).toBeVisible();
  await expect(getControl(page, /^Ava Chen/)).toBeHidden();
});

test("needs attention: a low score leads to a retest that clears it", async ({ openApp }) => {
  const { admin, course, courseClass, student } = await createFamilyWithClassmate();
  const entry = { student_id: student.id, units: [{ unit_id: course.units[3].id, score: 55 }] };
  await publishGrades(admin, courseClass.id, [entry], getAcademyDate(-1));
  const page = await openApp(admin);
  await openListedStudent(page, /^Mina Park.*Low score/);

  await pressControl(page, /^Scored 55 in Unit 4/);
  await enterText(page, "Score", "70");
  await pressControl(page, "Publish");
  await getControl(page, "Edit student").waitFor();
  await pressControl(page, "Back");

  await expect(getText(page, "Nobody needs attention")).toBeVisible();
});

test("needs attention: two absences in a row lead to excusing one", async ({ openApp }) => {
  const { admin, courseClass, student } = await createFamilyWithClassmate();
  for (const date of [getAcademyDate(-1), getAcademyDate()]) {
    await api.saveAttendance(
      student.id,
      { class_id: courseClass.id, date, status: "absent" },
      admin.options,
    );
  }
  const page = await openApp(admin);
  await openListedStudent(page, /^Mina Park.*2 absences/);

  await pressControl(page, /^2 absences in a row/);
  await pressControl(page, /Absent/);
  await pressControl(page, "Excused", "radio");
  await pressControl(page, "Save");
  await getControl(page, "Previous month").waitFor();
  await pressControl(page, "Back");
  await getControl(page, "Edit student").waitFor();
  await pressControl(page, "Back");

  await expect(getText(page, "Nobody needs attention")).toBeVisible();
});

test("needs attention: missing consent leads to recording a paper consent", async ({ openApp }) => {
  const { admin } = await createFamilyWithClassmate();
  await createStudent(admin, { name: "Noah Lee" });
  const page = await openApp(admin);

  await openListedStudent(page, /^Noah Lee.*Consent missing/);

  await expect(getControl(page, "Record paper consent")).toBeVisible();
});

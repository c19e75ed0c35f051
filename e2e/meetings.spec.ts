import { expect, type Page } from "@playwright/test";

import * as api from "@/services/generated/api";

import {
  confirmDialog,
  enterText,
  getControl,
  getText,
  openTab,
  pickDateTime,
  pressControl,
} from "./support/actions";
import { openAdminRows } from "./support/admin";
import { getAcademyDate } from "./support/clock";
import { buildWeeklySchedule } from "./support/courses";
import { test } from "./support/fixtures";
import { createClassmateFamily, createFamilyWithSlots, requestFirstSlot } from "./support/meetings";
import { fetchPushTitles, registerPushDevice } from "./support/pushes";
import { createEnrolledFamily } from "./support/students";

async function selectFirstSlot(page: Page) {
  await openTab(page, "Messages");
  await pressControl(page, "Book Meeting");
  await pressControl(page, "18:00", "radio");
}

test("acceptance 8: of two parents who request one slot, the second sees Slot just taken", async ({
  openApp,
}) => {
  const family = await createFamilyWithSlots();
  const classmateFamily = await createClassmateFamily(family);
  const firstPage = await openApp(family.parent);
  const secondPage = await openApp(classmateFamily.parent);
  await selectFirstSlot(firstPage);
  await selectFirstSlot(secondPage);

  await pressControl(firstPage, /^Request /);
  await expect(getText(firstPage, "Requested")).toBeVisible();
  await pressControl(secondPage, /^Request /);

  await expect(getText(secondPage, "Slot just taken")).toBeVisible();
  const { results } = await api.listMeetingSlots({ filter: "requested" }, family.teacher.options);
  expect(results.map((meeting) => meeting.student_name)).toEqual(["Mina Park"]);
});

test("a request appears on the teacher's Today with its note", async ({ openApp }) => {
  const { parent, teacher } = await createFamilyWithSlots();
  const teacherPage = await openApp(teacher);
  const parentPage = await openApp(parent);

  await selectFirstSlot(parentPage);
  await enterText(parentPage, "Note for the teacher", "About loops");
  await pressControl(parentPage, /^Request /);

  await pressControl(teacherPage, "From parents, 1 waiting");
  await expect(getText(teacherPage, "“About loops”")).toBeVisible();
});

test("a confirmation reaches the parent live", async ({ openApp }) => {
  const family = await createFamilyWithSlots();
  await requestFirstSlot(family);
  const parentPage = await openApp(family.parent);
  await openTab(parentPage, "Messages");
  const teacherPage = await openApp(family.teacher);

  await pressControl(teacherPage, "From parents, 1 waiting");
  await pressControl(teacherPage, "Confirm");

  await expect(getText(parentPage, "Confirmed")).toBeVisible();
});

test("a confirmation is pushed to the parent", async () => {
  const family = await createFamilyWithSlots();
  await registerPushDevice(family.parent);
  const meeting = await requestFirstSlot(family);

  await api.confirmMeeting(meeting.id, { student_id: family.student.id }, family.teacher.options);

  await expect
    .poll(() => fetchPushTitles(family.parent))
    .toContain("Meeting about Mina Park confirmed");
});

test("a parent's early cancellation reopens the slot", async ({ openApp }) => {
  const family = await createFamilyWithSlots();
  await requestFirstSlot(family);
  const page = await openApp(family.parent);
  await openTab(page, "Messages");

  await pressControl(page, "Cancel");
  await confirmDialog(page, "Cancel meeting");
  await getText(page, "Meeting cancelled").waitFor();

  await pressControl(page, "Book Meeting");
  await expect(getControl(page, "18:00", "radio")).toBeVisible();
});

test("a teacher offers slots from a time range", async ({ openApp }) => {
  const page = await openApp((await createEnrolledFamily(buildWeeklySchedule())).teacher);
  await openAdminRows(page, /^Meetings/);

  await pressControl(page, "Offer times");
  await pickDateTime(page, "Date", getAcademyDate(3));
  await pickDateTime(page, "From", "18:00");
  await pickDateTime(page, "Until", "19:00");
  await pressControl(page, "Offer slots");

  await expect(page.getByRole("button", { name: /^Remove / })).toHaveCount(3);
});

test("an admin removes a teacher's open slot", async ({ openApp }) => {
  const page = await openApp((await createFamilyWithSlots()).admin);
  await openAdminRows(page, /^Meetings/);
  await pressControl(page, "Open", "radio");

  await pressControl(page, /^Remove .*18:00$/);
  await confirmDialog(page, "Remove slot");

  await getText(page, "Slot removed").waitFor();
  await expect(getText(page, /day 18:\d0$/)).toHaveText([/18:20$/]);
});

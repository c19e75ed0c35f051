import * as api from "@/services/generated/api";

import { enterText, getText, openTab, pressControl } from "../support/actions";
import { createClassmate, createFamilyWithLesson, getTodayRow } from "../support/attendance";
import { createContactAndCareNote } from "../support/contacts";
import { test } from "../support/fixtures";
import { openStudent } from "../support/students";
import { captureDialog, captureInvalidState, captureScreen } from "./capture";
import { getSeededSession } from "./seededSessions";

test("contacts and care note", async ({ openApp }) => {
  const page = await openApp(getSeededSession("admin"));
  await openTab(page, "Students");
  await enterText(page, "Search by name", "Mina");
  await openStudent(page, "Mina Park");
  await captureScreen(page, "student-care-note");

  await pressControl(page, "Edit");
  await captureScreen(page, "care-note-edit");
  await captureDialog(page, "care-note-remove", "Remove note");
  await pressControl(page, "Back");

  await getText(page, "Records").scrollIntoViewIfNeeded();
  await captureScreen(page, "student-contacts");

  await pressControl(page, /^Sunja Lee/);
  await captureScreen(page, "contact-edit");
  await captureDialog(page, "contact-remove", "Remove contact");
  await pressControl(page, "Back");

  await pressControl(page, "Add a contact");
  await pressControl(page, "Save contact");
  await captureInvalidState(page, "contact-new");
});

test("calling from today", async ({ openApp }) => {
  const family = await createFamilyWithLesson({ startOffsetMinutes: -15 });
  await createClassmate(family.admin, family.courseClass.id, "Leo Kim");
  await createContactAndCareNote(family.teacher, family.student.id);
  await api.saveGuardianPhone({ phone_number: "+12025550100" }, family.parent.options);
  const page = await openApp(family.teacher);
  await getText(page, "Leo Kim").waitFor();
  await captureScreen(page, "today-care-note");

  await getTodayRow(page, "Mina Park", "Not here yet").click();
  await captureScreen(page, "today-call-sheet");

  await pressControl(page, "Close");
  await getTodayRow(page, "Leo Kim", "Not here yet").click();
  await captureScreen(page, "today-call-sheet-empty");
});

test("guardian's phone number", async ({ openApp }) => {
  const page = await openApp(getSeededSession("parent"));
  await pressControl(page, "Settings");
  await pressControl(page, /^Phone number/);
  await captureScreen(page, "phone-number");
  await captureDialog(page, "phone-number-remove", "Remove number");
});

import { enterText, getControl, getText, pressControl } from "../../support/actions";
import { createClassmate, createFamilyWithLesson, getTodayRow } from "../../support/attendance";
import { createContactAndCareNote } from "../../support/contacts";
import { test } from "../../support/fixtures";
import { captureScreen } from "../capture";
import { getSeededSession } from "../seededSessions";

test("today", async ({ openApp }) => {
  const page = await openApp(getSeededSession("teacher"));
  await getText(page, "Ava Chen").waitFor();
  await captureScreen(page, "today");

  await enterText(page, "학생 검색", "z");
  await getControl(page, "Omar Aziz 등원").waitFor();
  await captureScreen(page, "today-search");
  await pressControl(page, "Omar Aziz 등원");
  await captureScreen(page, "today-makeup-sheet");
});

test("today after the grace period", async ({ openApp }) => {
  const { admin, teacher, courseClass, student } = await createFamilyWithLesson({
    startOffsetMinutes: -15,
  });
  await createClassmate(admin, courseClass.id, "김서준");
  await createContactAndCareNote(teacher, student.id);
  const page = await openApp(teacher);
  await pressControl(page, /전체 처리$/);
  await captureScreen(page, "today-everyone-sheet");
  await pressControl(page, "닫기");

  await getTodayRow(page, "Mina Park", "미등원").click();
  await captureScreen(page, "today-call-sheet");
  await pressControl(page, "닫기");

  await pressControl(page, "김서준 등원");
  await getControl(page, "지각: 1", "group").waitFor();
  await captureScreen(page, "today-late");
});

import { createAdminSession } from "../support/accounts";
import { enterText, getControl, getText, openTab, pressControl } from "../support/actions";
import { createClassmate, createFamilyWithLesson, getTodayRow } from "../support/attendance";
import { test } from "../support/fixtures";
import { captureQueryStates, captureScreen } from "./capture";
import { getSeededSession } from "./seededSessions";

test("today", async ({ openApp }) => {
  const page = await openApp(getSeededSession("teacher"));
  await getText(page, "Ava Chen").waitFor();
  await captureScreen(page, "today");

  await enterText(page, "Search a student", "zo");
  await getTodayRow(page, "Zoë Müller", "Absence reported").click();
  await captureScreen(page, "today-student-sheet");

  await pressControl(page, "Close");
  await enterText(page, "Search a student", "z");
  await getControl(page, "Arrive, Omar Aziz").waitFor();
  await captureScreen(page, "today-search");

  await pressControl(page, "Arrive, Omar Aziz");
  await captureScreen(page, "today-makeup-sheet");

  await pressControl(page, "Close");
  await enterText(page, "Search a student", "Quentin");
  await getText(page, "No student found").waitFor();
  await captureScreen(page, "today-search-empty");

  await captureQueryStates(page, "today", /^\/today$/, () => openTab(page, "Today"));
});

test("today after the grace period", async ({ openApp }) => {
  const { admin, teacher, courseClass } = await createFamilyWithLesson({ startOffsetMinutes: -15 });
  await createClassmate(admin, courseClass.id, "Leo Kim");
  await createClassmate(admin, courseClass.id, "Wilhelmina Featherstonehaugh-Cholmondely");
  const page = await openApp(teacher);
  await pressControl(page, /^Everyone/);
  await captureScreen(page, "today-everyone-sheet");

  await pressControl(page, "Close");
  await pressControl(page, "Tell Mina Park’s guardians");
  await getText(page, "Mina Park’s guardians were told").waitFor();
  await pressControl(page, "Arrive, Leo Kim");
  await getControl(page, "Late: 1", "group").waitFor();
  await captureScreen(page, "today-late");

  await pressControl(page, /^Wilhelmina/);
  await getText(page, /Please phone the family/).waitFor();
  await captureScreen(page, "today-no-guardian-sheet");
});

test("today without lessons", async ({ openApp }) => {
  const page = await openApp(await createAdminSession());
  await openTab(page, "Today");
  await getText(page, "No classes today").waitFor();
  await captureScreen(page, "today-empty");
});

import * as api from "@/services/generated/api";

import { createSession } from "../support/accounts";
import { getText, pressControl } from "../support/actions";
import { openAdminRows } from "../support/admin";
import { createClassmate, createFamilyWithLesson } from "../support/attendance";
import { getAcademyDate, getAcademyTime } from "../support/clock";
import { API_URL } from "../support/environment";
import { test } from "../support/fixtures";
import { fetchStudentNumber, pauseKiosk, startKiosk, typeNumber } from "../support/kiosk";
import { openStudent } from "../support/students";
import { captureDialog, captureInvalidState, captureScreen } from "./capture";

const LONG_NAME = "Alexandria Montgomery-Featherstonehaugh";
const TABLET_SIZES = {
  "tablet-portrait": { width: 820, height: 1180 },
  "tablet-landscape": { width: 1180, height: 820 },
};

test("kiosk keypad", async ({ openApp }) => {
  const { admin, student, courseClass } = await createFamilyWithLesson();
  const number = await fetchStudentNumber(admin, student.id);
  const classmate = await createClassmate(admin, courseClass.id, LONG_NAME);
  const arrival = { date: getAcademyDate(), status: null, arrival_time: getAcademyTime(-10) };
  await api.saveAttendance(classmate.id, { class_id: courseClass.id, ...arrival }, admin.options);

  const page = await openApp(await createSession(admin.email));
  await openAdminRows(page, /^Kiosks/);
  await captureScreen(page, "kiosks-empty");
  await pressControl(page, "Use this device as a kiosk");
  await pressControl(page, "Start kiosk");
  await captureInvalidState(page, "kiosk-setup");
  await startKiosk(page);

  const phoneSize = page.viewportSize();
  for (const [name, size] of Object.entries({ ...TABLET_SIZES, phone: phoneSize })) {
    await page.setViewportSize(size);
    await typeNumber(page, number.slice(0, -1));
    await captureScreen(page, `kiosk-keypad-${name}`);
    await page.reload();
    await typeNumber(page, number);
    await getText(page, "Hi, Mina Park!").waitFor();
    await captureScreen(page, `kiosk-name-${name}`);
    await page.reload();
  }

  await typeNumber(page, number);
  await pressControl(page, "I’m here");
  await getText(page, "Welcome, Mina Park!").waitFor();
  await captureScreen(page, "kiosk-arrived");
  await page.reload();
  await typeNumber(page, await fetchStudentNumber(admin, classmate.id));
  await getText(page, "I’m leaving").waitFor();
  await captureScreen(page, "kiosk-leaving");
  await page.reload();
  await typeNumber(page, "0001");
  await getText(page, "Need a hand?").waitFor();
  await captureScreen(page, "kiosk-refused");

  await pauseKiosk(await page.evaluate(() => localStorage.getItem("kiosk-token")));
  await page.reload();
  await getText(page, /^Paused until/).waitFor();
  await captureScreen(page, "kiosk-paused");
  await pressControl(page, "About this kiosk");
  await captureScreen(page, "kiosk-about");

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();
  await getText(page, "The keypad is offline").waitFor();
  await captureScreen(page, "kiosk-offline");

  const [kiosk] = await api.listKiosks(admin.options);
  await api.revokeKiosk(kiosk.id, admin.options);
  await page.unrouteAll();
  await getText(page, "This kiosk has been turned off").waitFor();
  await captureScreen(page, "kiosk-revoked");
});

test("kiosk list and student number", async ({ openApp }) => {
  const { admin } = await createFamilyWithLesson();
  const device = await createSession(admin.email);
  const { token } = await api.createKiosk({ name: "Front door" }, device.options);
  await pauseKiosk(token);

  const page = await openApp(admin);
  await openAdminRows(page, /^Kiosks/);
  await captureScreen(page, "kiosks");
  await pressControl(page, /^Front door/);
  await captureScreen(page, "kiosk-sheet");
  await captureDialog(page, "kiosk-revoke", "Revoke kiosk");
  await pressControl(page, "Rename");
  await captureScreen(page, "kiosk-rename");

  await page.reload();
  await openStudent(page, "Mina Park");
  await pressControl(page, /^Student number/);
  await captureScreen(page, "student-number");
  await captureDialog(page, "student-number-replace", "Replace number");
});

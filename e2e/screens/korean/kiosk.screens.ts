import * as api from "@/services/generated/api";

import { createSession, type Session } from "../../support/accounts";
import { confirmDialog, enterText, getText, openTab, pressControl } from "../../support/actions";
import { createClassmate, createFamilyWithLesson } from "../../support/attendance";
import { getAcademyDate, getAcademyTime } from "../../support/clock";
import { API_URL } from "../../support/environment";
import { test } from "../../support/fixtures";
import { fetchStudentNumber, pauseKiosk, typeNumber } from "../../support/kiosk";
import { captureDialog, captureScreen } from "../capture";

async function setAcademyLanguageToKorean(admin: Session) {
  const { academy } = await api.getAccount(admin.options);
  await api.updateAcademy(
    { ...academy, language: "ko", base_version: academy.version },
    {},
    admin.options,
  );
}

test("kiosk keypad", async ({ openApp }) => {
  const { admin, courseClass } = await createFamilyWithLesson();
  await setAcademyLanguageToKorean(admin);
  const arrivingStudent = await createClassmate(admin, courseClass.id, "김서준");
  const leavingStudent = await createClassmate(admin, courseClass.id, "남궁하늘");
  const arrival = { date: getAcademyDate(), status: null, arrival_time: getAcademyTime(-10) };
  await api.saveAttendance(
    leavingStudent.id,
    { class_id: courseClass.id, ...arrival },
    admin.options,
  );

  const page = await openApp(await createSession(admin.email));
  await openTab(page, "관리");
  await pressControl(page, /^키오스크/);
  await captureScreen(page, "kiosks-empty");
  await pressControl(page, "이 기기를 키오스크로 사용");
  await enterText(page, "이름", "정문");
  await captureScreen(page, "kiosk-setup");
  await captureDialog(page, "kiosk-setup", "키오스크 시작");
  await pressControl(page, "키오스크 시작");
  await confirmDialog(page, "키오스크 시작");
  await getText(page, "번호를 눌러 주세요").waitFor();
  await captureScreen(page, "kiosk-keypad");

  await typeNumber(page, await fetchStudentNumber(admin, arrivingStudent.id));
  await getText(page, "등원할게요").waitFor();
  await captureScreen(page, "kiosk-name");
  await page.reload();
  await typeNumber(page, await fetchStudentNumber(admin, leavingStudent.id));
  await pressControl(page, "하원할게요");
  await getText(page, "남궁하늘 학생, 잘 가요!").waitFor();
  await captureScreen(page, "kiosk-left");
  await page.reload();
  await typeNumber(page, "0001");
  await getText(page, "도움이 필요한가요?").waitFor();
  await captureScreen(page, "kiosk-refused");

  await pauseKiosk(await page.evaluate(() => localStorage.getItem("kiosk-token")));
  await page.reload();
  await getText(page, /까지 못 써요$/).waitFor();
  await captureScreen(page, "kiosk-paused");
  await pressControl(page, "키오스크 정보");
  await captureScreen(page, "kiosk-about");

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();
  await getText(page, "인터넷이 끊겼어요").waitFor();
  await captureScreen(page, "kiosk-offline");

  const [kiosk] = await api.listKiosks(admin.options);
  await api.revokeKiosk(kiosk.id, admin.options);
  await page.unrouteAll();
  await getText(page, "이 키오스크는 해제되었어요").waitFor();
  await captureScreen(page, "kiosk-revoked");
});

test("kiosk list", async ({ openApp }) => {
  const { admin } = await createFamilyWithLesson();
  const device = await createSession(admin.email);
  const { token } = await api.createKiosk({ name: "정문" }, device.options);
  await pauseKiosk(token);

  const page = await openApp(admin);
  await openTab(page, "관리");
  await pressControl(page, /^키오스크/);
  await captureScreen(page, "kiosks");
  await pressControl(page, /^정문/);
  await captureScreen(page, "kiosk-sheet");
  await captureDialog(page, "kiosk-revoke", "키오스크 해제");
  await pressControl(page, "이름 변경");
  await captureScreen(page, "kiosk-rename");
});

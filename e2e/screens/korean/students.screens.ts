import type { Page } from "@playwright/test";

import * as api from "@/services/generated/api";

import { enterText, getControl, getText, openTab, pressControl } from "../../support/actions";
import { test } from "../../support/fixtures";
import { createEnrolledFamily } from "../../support/students";
import { captureDialog, captureInvalidState, captureScreen } from "../capture";
import { getSeededSession } from "../seededSessions";

async function openStudent(page: Page, name: string) {
  await openTab(page, "학생");
  await enterText(page, "이름으로 검색", name);
  await pressControl(page, new RegExp(`^${name}`));
}

test("student list and new student", async ({ openApp }) => {
  const page = await openApp(getSeededSession("admin"));
  await openTab(page, "학생");
  await pressControl(page, /^관심 필요/, "radio");
  await captureScreen(page, "students");
  await pressControl(page, "서면 동의");
  await pressControl(page, /^Noah Lee/, "checkbox");
  await captureScreen(page, "paper-consents-selection");
  await pressControl(page, "다음: 학생 1명");
  await captureScreen(page, "paper-consents");

  await pressControl(page, "뒤로");
  await pressControl(page, "뒤로");
  await pressControl(page, "학생 추가");
  await pressControl(page, /서면 동의/, "checkbox");
  await captureScreen(page, "student-new");
  await pressControl(page, "학생 추가");
  await captureInvalidState(page, "student-new");
});

test("student page and timetable", async ({ openApp }) => {
  const page = await openApp(getSeededSession("admin"));
  await openStudent(page, "Hugo Berg");
  await captureScreen(page, "student");
  await getControl(page, /^평가 기록/).scrollIntoViewIfNeeded();
  await captureScreen(page, "student-records");
  await pressControl(page, /^출결 번호/);
  await captureDialog(page, "student-number", "번호 재발급");
  await pressControl(page, "닫기");
  await pressControl(page, "연락처 추가");
  await captureScreen(page, "contact-form");

  await pressControl(page, "뒤로");
  await pressControl(page, "시간표 변경");
  await captureScreen(page, "timetable-change-sheet");
  await pressControl(page, /^Self-paced Lab A 수강 변경/);
  await captureScreen(page, "timetable-change");

  await pressControl(page, "뒤로");
  await pressControl(page, "시간표 변경");
  await pressControl(page, /^Self-paced Lab A 수강 종료/);
  await pressControl(page, "종료일 지정", "radio");
  await captureScreen(page, "timetable-leave");
  await pressControl(page, "변경 내용 확인");
  await getText(page, "달라지는 내용").waitFor();
  await captureScreen(page, "timetable-leave-preview");
});

test("student's details and progress", async ({ openApp }) => {
  const page = await openApp(getSeededSession("admin"));
  await openStudent(page, "Hugo Berg");
  await pressControl(page, "학생 정보 수정");
  await captureScreen(page, "student-edit");
  await pressControl(page, "뒤로");
  await pressControl(page, /^유의 사항 추가/);
  await captureScreen(page, "care-note-form");
  await pressControl(page, "뒤로");
  await pressControl(page, /학부모에게 보이는 화면/);
  await captureScreen(page, "student-progress");
  await pressControl(page, "피드백", "radio");
  await captureScreen(page, "student-progress-feedback");
});

test("student's guardians", async ({ openApp }) => {
  const { admin, student, parent } = await createEnrolledFamily();
  await api.withdrawConsent(student.id, parent.options);
  const page = await openApp(admin);
  await openStudent(page, "Mina Park");
  await captureScreen(page, "student-consent-missing");
  await pressControl(page, "코드로 초대");
  await getText(page, "코드 공유").waitFor();
  await captureScreen(page, "student-invite-code-sheet");

  await pressControl(page, "닫기");
  await captureScreen(page, "student-guardians");
  await captureDialog(page, "student-unlink", "Grace Park 님 연결 해제");
  await pressControl(page, "서면 동의 등록");
  await captureScreen(page, "student-paper-consent");
});

test("student's attendance and lessons", async ({ openApp }) => {
  const page = await openApp(getSeededSession("admin"));
  await openStudent(page, "Mina Park");
  await pressControl(page, /^출결 기록/);
  await getControl(page, "출결 추가").waitFor();
  await captureScreen(page, "attendance-history");
  await pressControl(page, /지금 수업 중/);
  await captureScreen(page, "attendance-form");
  await captureDialog(page, "attendance-remove", "기록 삭제");

  await pressControl(page, "뒤로");
  await pressControl(page, "뒤로");
  await pressControl(page, /^예정된 수업/);
  await captureScreen(page, "upcoming-lessons");
});

test("lessons to make up", async ({ openApp }) => {
  const page = await openApp(getSeededSession("teacher"));
  await openTab(page, "관리");
  await pressControl(page, /^보강할 수업/);
  await captureScreen(page, "makeups");
  await page
    .getByRole("button", { name: /^예약, / })
    .first()
    .click();
  await page
    .getByRole("radio", { name: /명 예정/ })
    .nth(1)
    .click();
  await captureScreen(page, "makeup-booking-sheet");
});

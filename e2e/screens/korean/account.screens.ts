import type { Page } from "@playwright/test";

import * as api from "@/services/generated/api";

import {
  createAdminSession,
  createSession,
  fetchEmails,
  generateEmail,
} from "../../support/accounts";
import { enterText, getControl, getText, openTab, pressControl } from "../../support/actions";
import { getAcademyDate } from "../../support/clock";
import { API_URL } from "../../support/environment";
import { test } from "../../support/fixtures";
import { addVirtualAuthenticator } from "../../support/passkeys";
import { createConsentedParent, createInviteCode, createStudent } from "../../support/students";
import { captureDialog, captureInvalidState, captureScreen } from "../capture";

async function createFamily() {
  const admin = await createAdminSession();
  const student = await createStudent(admin, { name: "박민아" });
  return { admin, parent: await createConsentedParent(admin, student.id) };
}

/** Captures the screen that the button `buttonName` opens, and goes back. */
async function captureLinkedScreen(page: Page, name: string, buttonName: RegExp) {
  await pressControl(page, buttonName);
  await captureScreen(page, name);
  await pressControl(page, "뒤로");
}

test("sign-in and academy creation", async ({ openApp }) => {
  const email = generateEmail();
  const page = await openApp();
  await addVirtualAuthenticator(page);
  await getControl(page, "언어: 한국어").waitFor();
  await captureScreen(page, "sign-in");
  await pressControl(page, "언어: 한국어");
  await captureScreen(page, "sign-in-language");
  await pressControl(page, "닫기");

  await enterText(page, "이메일 주소", email);
  await pressControl(page, "이메일로 인증 코드 받기");
  await getText(page, "이메일 확인").waitFor();
  await captureScreen(page, "sign-in-code");
  const [message] = await fetchEmails(email);
  await enterText(page, "인증 코드", message.body.match(/\d{6}/)[0]);
  await getText(page, "간편 로그인").waitFor();
  await captureScreen(page, "passkey-offer");

  await pressControl(page, "패스키 추가");
  await getText(page, "환영해요").waitFor();
  await captureScreen(page, "welcome");
  await pressControl(page, "설정");
  await captureLinkedScreen(page, "passkeys", /^패스키/);
  await pressControl(page, "뒤로");

  await pressControl(page, "학원 만들기");
  await pressControl(page, /^시간대/);
  await enterText(page, "도시 또는 국가 검색", "서울");
  await getControl(page, /^서울/, "radio").scrollIntoViewIfNeeded();
  await captureScreen(page, "create-academy");
});

test("linking a child", async ({ openApp }) => {
  const admin = await createAdminSession();
  const student = await createStudent(admin, { name: "박민아" });
  const paperConsent = { guardian_name: "박성호", signed_on: getAcademyDate(-1) };
  await api.addPaperConsent(student.id, paperConsent, admin.options);
  const page = await openApp(await createSession());
  await pressControl(page, "초대 코드 입력");
  await enterText(page, "초대 코드", await createInviteCode(admin, student.id));
  await pressControl(page, "어머니", "radio");
  await captureScreen(page, "invite-code");

  await pressControl(page, "계속");
  await getText(page, "보호자 동의").waitFor();
  await captureScreen(page, "consent");
  await getText(page, "보유 기간").scrollIntoViewIfNeeded();
  await captureScreen(page, "consent-terms");
  await pressControl(page, "동의");
  await captureInvalidState(page, "consent");
  await captureDialog(page, "consent-decline-paper", "동의 안 함");
});

test("settings", async ({ openApp }) => {
  const { parent } = await createFamily();
  const page = await openApp(parent);
  await pressControl(page, "설정");
  await captureScreen(page, "settings");
  await captureLinkedScreen(page, "settings-name", /^Grace Park/);
  await captureLinkedScreen(page, "settings-phone", /^전화번호 등록/);
  await pressControl(page, /^작품 사진/);
  await captureScreen(page, "photo-consent-sheet");
  await pressControl(page, "닫기");
  await captureDialog(page, "consent-withdrawal", /동의 철회$/);
  await getControl(page, /^이메일 주소/).scrollIntoViewIfNeeded();
  await captureScreen(page, "settings-account");
  await captureDialog(page, "settings-other-phones", /^다른 휴대폰 로그아웃/);
});

test("address change", async ({ openApp }) => {
  const page = await openApp(await createSession());
  await pressControl(page, "설정");
  await pressControl(page, /^이메일 주소/);
  await captureScreen(page, "settings-email");
  await enterText(page, "새 이메일 주소", generateEmail());
  await pressControl(page, "이메일로 인증 코드 받기");
  await getText(page, "주소 변경 코드").waitFor();
  await captureScreen(page, "settings-email-code");
});

test("deletion", async ({ openApp }) => {
  const { admin, parent } = await createFamily();
  const page = await openApp(parent);
  await pressControl(page, "설정");
  await pressControl(page, /^데이터 삭제 요청/);
  await pressControl(page, /^박민아/);
  await enterText(page, "확인을 위해 “삭제” 입력", "삭제");
  await captureScreen(page, "deletion-request");
  await pressControl(page, "삭제 요청");
  await getText(page, "요청 내역").waitFor();
  await captureScreen(page, "deletion-own");

  const adminPage = await openApp(admin);
  await openTab(adminPage, "관리");
  await pressControl(adminPage, /^삭제 요청/);
  await captureScreen(adminPage, "deletion-queue");
  await pressControl(adminPage, /^박민아/);
  await captureScreen(adminPage, "deletion-review");
  await captureLinkedScreen(adminPage, "deletion-rejection", /^요청 반려/);
  await pressControl(adminPage, "뒤로");
  await pressControl(adminPage, "뒤로");
  await pressControl(adminPage, "설정");
  await pressControl(adminPage, "계정 삭제");
  await captureScreen(adminPage, "deletion-last-admin");
  await captureLinkedScreen(adminPage, "deletion-academy", /^학원 삭제/);
});

test("update required", async ({ openApp }) => {
  const page = await openApp(await createSession());
  await page.route(`${API_URL}/**`, (route) =>
    route.continue({ headers: { ...route.request().headers(), "app-version": "1.0.0" } }),
  );
  await page.reload();
  await getText(page, "업데이트가 필요해요").waitFor();
  await captureScreen(page, "update-required");
});

import { expect } from "@playwright/test";

import * as api from "@/services/generated/api";

import {
  EMAIL_POLL_OPTIONS,
  fetchEmailCode,
  fetchEmails,
  generateEmail,
  type Session,
} from "./support/accounts";
import { enterText, getText, openTab, pressControl } from "./support/actions";
import { createFamilyWithLesson } from "./support/attendance";
import { test } from "./support/fixtures";
import { fetchPushTitles } from "./support/pushes";

test.use({ locale: "ko-KR" });

async function switchAcademyToKorean(admin: Session) {
  const { academy } = await api.getAccount(admin.options);
  const settings = { ...academy, base_version: academy.version, language: "ko" as const };
  await api.updateAcademy(settings, {}, admin.options);
}

async function fetchInvitation(email: string) {
  await expect.poll(() => fetchEmails(email), EMAIL_POLL_OPTIONS).toHaveLength(1);
  const [invitation] = await fetchEmails(email);
  return invitation;
}

test("korean locale: from the invitation to a late push, while the other guardian gets English", async ({
  openApp,
}) => {
  const family = await createFamilyWithLesson({ startOffsetMinutes: -30 });
  const { admin, student, parent: englishParent } = family;
  const email = generateEmail();
  await switchAcademyToKorean(admin);
  await api.inviteGuardian(student.id, { email }, admin.options);
  const invitation = await fetchInvitation(email);
  expect(invitation.subject).toBe("Codetrail 초대 코드 안내");
  const [inviteCode] = invitation.body.match(/(?<=Mina Park: )\w{8}/);
  const [quotedButtonName] = invitation.body.match(/(?<=‘).+(?=’을 누르고)/);

  const page = await openApp();
  const deviceRegistration = page.waitForResponse(/\/me\/push-device$/, { timeout: 0 });
  await enterText(page, "이메일 주소", email);
  await pressControl(page, "이메일로 인증 코드 받기");
  await getText(page, "이메일 확인").waitFor();
  await enterText(page, "인증 코드", await fetchEmailCode(email));
  await pressControl(page, quotedButtonName);
  await enterText(page, "초대 코드", inviteCode);
  await pressControl(page, "아버지", "radio");
  await pressControl(page, "계속");
  await enterText(page, "보호자 성명", "박지훈");
  await pressControl(page, /법정대리인/, "checkbox");
  await pressControl(page, "동의");
  await openTab(page, "공지");
  await deviceRegistration;
  await api.recordArrival({ student_id: student.id }, admin.options);

  await expect.poll(() => fetchPushTitles({ email })).toEqual(["Mina Park 학생이 지각했어요"]);
  await expect.poll(() => fetchPushTitles(englishParent)).toEqual(["Mina Park arrived late"]);
  await expect(getText(page, "Mina Park 학생이 지각했어요")).toBeVisible();
});

import * as api from "@/services/generated/api";

import { enterText, getControl, getText, openTab, pressControl } from "../../support/actions";
import { postParentMessage } from "../../support/conversations";
import { test } from "../../support/fixtures";
import { createEnrolledFamily } from "../../support/students";
import {
  captureDialog,
  captureInvalidState,
  captureScreen,
  SERVER_ERROR_RESPONSE,
} from "../capture";
import { getSeededSession } from "../seededSessions";

test("messages and meetings of a parent", async ({ openApp }) => {
  const page = await openApp(getSeededSession("parent"));
  await openTab(page, "메시지");
  await getControl(page, "캘린더에 추가").waitFor();
  await captureScreen(page, "messages");
  await captureDialog(page, "meeting-cancel", "취소");

  await pressControl(page, "상담 예약");
  await pressControl(page, "오후 6:50", "radio");
  await getText(page, /24시간/).scrollIntoViewIfNeeded();
  await captureScreen(page, "book-meeting");
  await pressControl(page, "닫기");

  await pressControl(page, /^상담 소식/);
  await captureScreen(page, "meeting-updates");
  await pressControl(page, "뒤로");

  await pressControl(page, /^학원에 문의/);
  await captureScreen(page, "conversation");

  await page.route(/\/conversations\/.*\/messages$/, (route) =>
    route.fulfill(SERVER_ERROR_RESPONSE),
  );
  await enterText(page, "메시지", "집에서 더 연습할 만한 문제가 있을까요?");
  await pressControl(page, "보내기");
  await getText(page, "전송 실패").waitFor();
  await captureScreen(page, "conversation-not-sent");
  await captureDialog(page, "conversation-discard", "삭제");
});

test("requests and meetings of staff", async ({ openApp }) => {
  const page = await openApp(getSeededSession("admin"));
  await pressControl(page, /^학부모 요청/);
  await captureScreen(page, "parent-requests");
  await pressControl(page, "메시지", "radio");
  await captureScreen(page, "parent-requests-messages");
  await pressControl(page, "상담", "radio");
  await captureScreen(page, "parent-requests-meetings");
  await captureDialog(page, "meetings-decline", "거절");
  await pressControl(page, "뒤로");

  await openTab(page, "관리");
  await pressControl(page, /^상담/);
  await captureScreen(page, "meetings-upcoming");
  await pressControl(page, "예약 가능", "radio");
  await captureScreen(page, "meetings-open");

  await pressControl(page, "상담 시간 등록");
  await pressControl(page, "시간 등록");
  await captureInvalidState(page, "offer-slots");
});

test("staff conversation", async ({ openApp }) => {
  const { teacher, parent, student } = await createEnrolledFamily();
  await postParentMessage(parent, student.id, "집에서 더 연습할 만한 문제가 있을까요?");
  const page = await openApp(teacher);
  await pressControl(page, /^학부모 요청/);
  await pressControl(page, /님에게 답변$/);
  await captureScreen(page, "conversation-staff");

  await api.withdrawConsent(student.id, parent.options);
  await getText(page, /^동의가 종료되어/).waitFor();
  await captureScreen(page, "conversation-staff-withdrawn");
});

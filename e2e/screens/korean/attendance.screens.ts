import { enterText, getControl, getText, openTab, pressControl } from "../../support/actions";
import { createFamilyWithLesson } from "../../support/attendance";
import { test } from "../../support/fixtures";
import { captureDialog, captureInvalidState, captureScreen } from "../capture";
import { getSeededSession } from "../seededSessions";

test("attendance and Coming up", async ({ openApp }) => {
  const page = await openApp(getSeededSession("parent"));
  await pressControl(page, /^다가오는 일정/);
  await captureScreen(page, "coming-up");

  await pressControl(page, "뒤로");
  await openTab(page, "출결");
  await pressControl(page, "이전 달");
  await captureScreen(page, "attendance");
  await getText(page, /^출결 번호/).scrollIntoViewIfNeeded();
  await captureScreen(page, "attendance-days");
  await pressControl(page, /, 달력$/);
  await captureScreen(page, "attendance-calendar");
});

test("absence report", async ({ openApp }) => {
  const { parent } = await createFamilyWithLesson();
  const page = await openApp(parent);
  await openTab(page, "출결");
  await pressControl(page, "결석 신고");
  await pressControl(page, "결석 신고 보내기");
  await captureInvalidState(page, "absence-report");

  await pressControl(page, /^오늘/, "checkbox");
  await enterText(page, "사유", "치과 진료");
  await pressControl(page, "결석 신고 보내기");
  await pressControl(page, "결석 신고");
  await getControl(page, /결석 신고 철회$/).waitFor();
  await captureScreen(page, "absence-report");
  await captureDialog(page, "absence-report-withdraw", /결석 신고 철회$/);
});

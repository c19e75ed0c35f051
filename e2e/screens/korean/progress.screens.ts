import { getControl, getText, openTab, pressControl } from "../../support/actions";
import { test } from "../../support/fixtures";
import { createEnrolledFamily } from "../../support/students";
import { captureScreen } from "../capture";
import { getSeededSession } from "../seededSessions";

test("Home, the course progress and the monthly report", async ({ openApp }) => {
  const page = await openApp(getSeededSession("parent"));
  await getText(page, "수강 중인 과정").waitFor();
  await captureScreen(page, "home");

  await getControl(page, /^작품 \d+개 모두 보기/).scrollIntoViewIfNeeded();
  await captureScreen(page, "home-project");

  await getControl(page, /^월간 리포트/).scrollIntoViewIfNeeded();
  await captureScreen(page, "home-feedback");

  await pressControl(page, /^월간 리포트/);
  await pressControl(page, "이전 달");
  await getText(page, "숫자로 보는 한 달").waitFor();
  await captureScreen(page, "monthly-report");

  await getControl(page, /^정답률: /, "group").scrollIntoViewIfNeeded();
  await captureScreen(page, "monthly-report-figures");

  await pressControl(page, "뒤로");
  await pressControl(page, "Mina Park 학생의 학습 여정");
  await getControl(page, /현재 단원/).waitFor();
  await captureScreen(page, "course-progress");
});

test("results", async ({ openApp }) => {
  const page = await openApp(getSeededSession("parent"));
  await openTab(page, "성적");
  await getText(page, "단원별 점수").waitFor();
  await captureScreen(page, "results");

  await pressControl(page, /^4\. Loops: /);
  await getText(page, "시도 횟수").waitFor();
  await captureScreen(page, "unit-detail");
  await pressControl(page, "뒤로");
  await pressControl(page, /^문제 \d+개 모두 보기/);
  await captureScreen(page, "solved-problems");
});

test("a certificate", async ({ openApp }) => {
  const page = await openApp(getSeededSession("parent"));
  await pressControl(page, /^Mina Park\. /);
  await pressControl(page, /^Jun Park/, "radio");
  await pressControl(page, "수료증 보기");
  await getControl(page, "공유").waitFor();
  await captureScreen(page, "certificate");
});

test("a new student", async ({ openApp }) => {
  const { parent } = await createEnrolledFamily();
  const page = await openApp(parent);
  await getControl(page, "사진 동의 확인").waitFor();
  await captureScreen(page, "home-empty");

  await pressControl(page, "Mina Park 학생의 학습 여정");
  await pressControl(page, /^수료증: /);
  await captureScreen(page, "certificate-not-earned");
});

import { enterText, getControl, getText, openTab, pressControl } from "../../support/actions";
import { pickFile } from "../../support/files";
import { test } from "../../support/fixtures";
import { resetPushPermission } from "../../support/pushes";
import { createEnrolledFamily } from "../../support/students";
import { captureInvalidState, captureScreen } from "../capture";
import { getSeededSession } from "../seededSessions";

test("notices and notifications of a parent", async ({ openApp }) => {
  const page = await openApp(getSeededSession("parent"));
  await openTab(page, "공지");
  await captureScreen(page, "notices");

  await pressControl(page, "보강", "radio");
  await pressControl(page, /Python make-up class/);
  await captureScreen(page, "notice");
  await pressControl(page, "뒤로");

  await pressControl(page, "설정");
  await pressControl(page, /^알림/);
  await captureScreen(page, "notification-settings");

  await resetPushPermission(page);
  await getControl(page, "알림 켜기").waitFor();
  await captureScreen(page, "push-prompt");
});

test("posting a notice", async ({ openApp }) => {
  const { admin } = await createEnrolledFamily();
  const page = await openApp(admin);
  await openTab(page, "공지");
  await captureScreen(page, "staff-notices-empty");

  await pressControl(page, /^공지 /);
  await pressControl(page, "휴원·휴강", "radio");
  await captureScreen(page, "notice-form");
  await pressControl(page, "미리 보기");
  await captureInvalidState(page, "notice-form");

  await pressControl(page, "학습 자료", "radio");
  await enterText(page, "제목", "반복문 연습 문제");
  await enterText(page, "내용", "다음 수업 전까지 풀어 보세요.");
  await pickFile(page, "파일 추가", "반복문.pdf", Buffer.alloc(2_048));
  await getText(page, "2 KB").waitFor();
  await captureScreen(page, "notice-form-uploads");

  await pressControl(page, "미리 보기");
  await getControl(page, "공지 게시").waitFor();
  await captureScreen(page, "notice-form-preview");

  await pressControl(page, "공지 게시");
  await pressControl(page, /반복문 연습 문제/);
  await captureScreen(page, "staff-notice");

  await pressControl(page, "삭제");
  await getControl(page, "공지 삭제").waitFor();
  await captureScreen(page, "staff-notice-delete-dialog");
});

import { enterText, getControl, getText, openTab, pressControl } from "../../support/actions";
import { test } from "../../support/fixtures";
import { createGradableClass, createSelfPacedClass, publishGrades } from "../../support/grading";
import { captureDialog, captureInvalidState, captureScreen } from "../capture";
import { getSeededSession } from "../seededSessions";

test("grading draft", async ({ openApp }) => {
  const page = await openApp(getSeededSession("teacher"));
  await openTab(page, "평가");
  await pressControl(page, /^공통 입력/);
  await pressControl(page, "학습 중", "radio");
  await captureScreen(page, "grading-for-everyone");
  await enterText(page, "코멘트", "숫자 맞히기 게임을 완성했어요.");
  await pressControl(page, "수업 태도: 5점 중 4점", "radio");
  await pressControl(page, "문제 추가");
  await enterText(page, "문제 1", "숫자 맞히기");
  await captureScreen(page, "grading-for-everyone-problems");
  await pressControl(page, /^단원:/);
  await captureScreen(page, "grading-unit-sheet");

  await pressControl(page, "닫기");
  await pressControl(page, "완료");
  await pressControl(page, "점수 입력");
  await enterText(page, "Ava Chen 학생 점수", "780");
  await captureInvalidState(page, "grading-scores");
  await enterText(page, "Ava Chen 학생 점수", "78");
  await pressControl(page, "완료");
  await captureScreen(page, "grading");

  await pressControl(page, /^Ava Chen:/);
  await enterText(page, "시도 횟수", "5");
  await enterText(page, "정답 횟수", "6");
  await captureInvalidState(page, "grading-student");
  await getControl(page, "이날 평가에서 제외").scrollIntoViewIfNeeded();
  await captureScreen(page, "grading-student-feedback");
  await pressControl(page, "이날 평가에서 제외");
  await captureScreen(page, "grading-leave-out-dialog");

  await pressControl(page, "제외");
  await getControl(page, "임시 저장 삭제").scrollIntoViewIfNeeded();
  await captureScreen(page, "grading-not-included");
  await captureDialog(page, "grading-discard", "임시 저장 삭제");
});

test("grading history and selection", async ({ openApp }) => {
  const page = await openApp(getSeededSession("teacher"));
  await openTab(page, "평가");
  await getText(page, "공통 입력").waitFor();
  await pressControl(page, "반 또는 날짜 변경");
  await captureScreen(page, "grading-selection");

  await pressControl(page, "뒤로");
  await pressControl(page, "평가 기록");
  await captureScreen(page, "grading-history");
  await page
    .getByRole("button", { name: /평가 수정$/ })
    .first()
    .click();
  await captureScreen(page, "grading-entry");
  await pressControl(page, "뒤로");
  await page
    .getByRole("button", { name: /평가 삭제$/ })
    .first()
    .click();
  await captureScreen(page, "grading-delete-dialog");
});

test("grading self-paced", async ({ openApp }) => {
  const { teacher } = await createSelfPacedClass(["박민아", "김도윤", "이서연"]);
  const page = await openApp(teacher);
  await openTab(page, "평가");
  await pressControl(page, "단원 완료: 김도윤", "checkbox");
  await captureScreen(page, "grading-self-paced");

  await pressControl(page, "3명 평가 게시");
  await getControl(page, "모두 게시됨").waitFor();
  await pressControl(page, /^김도윤:/);
  await captureDialog(page, "grading-remove-unit", /단원 삭제$/);
  await pressControl(page, /^단원:/);
  await pressControl(page, /^3\. Unit 3/, "radio");
  await captureScreen(page, "grading-move-results-dialog");
});

test("grading conflict", async ({ openApp }) => {
  const { admin, teacher, courseClass, students } = await createGradableClass(["박민아"]);
  const page = await openApp(teacher);
  await openTab(page, "평가");
  await enterText(page, "박민아 학생 코멘트", "첫 수업을 잘 따라왔어요.");
  await publishGrades(admin, courseClass.id, [
    { student_id: students[0].id, feedback: { comment: "레벨 테스트를 봤어요.", attitude: 5 } },
  ]);
  await pressControl(page, "1명 평가 게시");
  await getText(page, "유지할 내용 선택").waitFor();
  await captureScreen(page, "grading-conflict");
});

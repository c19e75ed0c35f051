import { enterText, openTab, pressControl } from "../../support/actions";
import { test } from "../../support/fixtures";
import { captureDialog, captureInvalidState, captureScreen } from "../capture";
import { getSeededSession } from "../seededSessions";

test("courses and units", async ({ openApp }) => {
  const page = await openApp(getSeededSession("admin"));
  await openTab(page, "관리");
  await pressControl(page, /^과정/);
  await captureScreen(page, "courses");
  await pressControl(page, /^Python Beginner/);
  await captureScreen(page, "course");
  await captureDialog(page, "course-archive", "과정 보관");
  await pressControl(page, "과정 수정");
  await captureScreen(page, "course-form");

  await pressControl(page, "뒤로");
  await pressControl(page, /Loops/);
  await captureScreen(page, "unit-form");

  await pressControl(page, "뒤로");
  await pressControl(page, "순서 변경");
  await captureScreen(page, "unit-order");
  await pressControl(page, /^Loops, /);
  await captureScreen(page, "unit-order-sheet");

  await pressControl(page, "닫기");
  await pressControl(page, "뒤로");
  await pressControl(page, "목록 붙여넣기");
  await captureScreen(page, "unit-paste");
});

test("classes", async ({ openApp }) => {
  const page = await openApp(getSeededSession("admin"));
  await openTab(page, "관리");
  await pressControl(page, /^반/);
  await captureScreen(page, "classes");
  await pressControl(page, /^Python Beginner A/);
  await captureScreen(page, "class");
  await pressControl(page, "학생 수강 등록");
  await captureScreen(page, "class-enroll");

  await pressControl(page, "뒤로");
  await pressControl(page, "반 복제");
  await captureScreen(page, "class-duplicate");
  await page.getByRole("button", { name: /^종료일:/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, "class-form-schedule");
  await enterText(page, "반 이름", "");
  await pressControl(page, "반 저장");
  await captureInvalidState(page, "class-form");
});

import { createAdminSession } from "../../support/accounts";
import { getControl, getText, openTab, pressControl } from "../../support/actions";
import { test } from "../../support/fixtures";
import { captureScreen } from "../capture";
import { getSeededSession } from "../seededSessions";

const MONTH_TILES = {
  students: /^학생: /,
  joined: /^신규: /,
  left: /^퇴원: /,
  attendance: /^출석률: /,
  families: /^가정 연결률: /,
  ungraded: /^미평가 수업: /,
};

test("admin", async ({ openApp }) => {
  const page = await openApp(getSeededSession("admin"));
  await openTab(page, "관리");
  await getControl(page, MONTH_TILES.students).waitFor();
  await captureScreen(page, "month");
  for (const [name, tileName] of Object.entries(MONTH_TILES)) {
    await pressControl(page, tileName);
    await captureScreen(page, `month-${name}`);
    await pressControl(page, "뒤로");
  }

  await getControl(page, /^학원 설정/).scrollIntoViewIfNeeded();
  await captureScreen(page, "admin-rows");
  await pressControl(page, /^출결 내보내기/);
  await captureScreen(page, "attendance-export");
  await pressControl(page, "닫기");
  await pressControl(page, /^학원 설정/);
  await captureScreen(page, "academy-settings");
  await getText(page, /^학부모는 언제든/).scrollIntoViewIfNeeded();
  await captureScreen(page, "academy-settings-hours");
});

test("an ungraded lesson", async ({ openApp }) => {
  const page = await openApp(getSeededSession("admin"));
  await openTab(page, "관리");
  await pressControl(page, MONTH_TILES.ungraded);
  await page
    .getByRole("button", { name: /명 미평가$/ })
    .first()
    .click();
  await captureScreen(page, "grading-lesson");
});

test("setup checklist", async ({ openApp }) => {
  const page = await openApp(await createAdminSession());
  await openTab(page, "관리");
  await getText(page, "4단계 중 0단계 완료").waitFor();
  await captureScreen(page, "admin-setup");
});

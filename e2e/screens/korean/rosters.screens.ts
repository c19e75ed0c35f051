import { createAdminSession } from "../../support/accounts";
import { enterText, getText, openTab, pressControl } from "../../support/actions";
import { test } from "../../support/fixtures";
import { createStudent } from "../../support/students";
import { captureDialog, captureScreen } from "../capture";

const ROSTER_LINES = [
  "이름\t생년월일\t보호자 이메일\t사물함",
  "김도윤\t2016-03-14\tdoyun.mom@example.com\t12",
  "이서연\t2015-11-02\tseoyeon.dad@example.com\t7",
  "최하준\t2016-02-31\t\t9",
];

test("roster import and invitations", async ({ openApp }) => {
  const admin = await createAdminSession();
  await createStudent(admin, { name: "박민아" });
  const page = await openApp(admin);
  await openTab(page, "학생");
  await pressControl(page, "초대 현황");
  await captureScreen(page, "invitations-empty");
  await pressControl(page, "명단 가져오기");
  await captureScreen(page, "roster-import");

  await enterText(page, "또는 셀 붙여넣기", ROSTER_LINES.join("\n"));
  await pressControl(page, "붙여넣은 내용 미리 보기");
  await getText(page, "명단 확인").waitFor();
  await captureScreen(page, "roster-preview");
  await pressControl(page, /^사물함/);
  await captureScreen(page, "roster-column-sheet");
  await pressControl(page, "닫기");
  await pressControl(page, /^열 4개 중/);
  await getText(page, "이서연").scrollIntoViewIfNeeded();
  await captureScreen(page, "roster-preview-rows");

  await pressControl(page, "2명 가져오기");
  await getText(page, /^학생\s2명을 가져왔어요/).waitFor();
  await captureScreen(page, "roster-imported");
  await pressControl(page, "보호자 2명 초대");
  await captureDialog(page, "invitations-resend", "보호자 2명에게 재발송");
  await captureScreen(page, "invitations");
  await captureDialog(page, "invitations-remove", "doyun.mom@example.com 초대 삭제");

  await pressControl(page, "뒤로");
  await pressControl(page, /^김도윤/);
  await pressControl(page, "이메일로 초대");
  await captureScreen(page, "invitations-by-email");
});

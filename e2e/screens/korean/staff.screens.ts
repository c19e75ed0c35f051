import * as api from "@/services/generated/api";

import { createAdminSession, generateEmail } from "../../support/accounts";
import { openTab, pressControl } from "../../support/actions";
import { createTeacherSession } from "../../support/courses";
import { test } from "../../support/fixtures";
import { captureDialog, captureScreen } from "../capture";

test("staff", async ({ openApp }) => {
  const admin = await createAdminSession();
  await createTeacherSession(admin, "오지훈");
  await api.inviteStaffMember(
    { email: generateEmail(), display_name: "한수진", role: "teacher" },
    admin.options,
  );

  const page = await openApp(admin);
  await openTab(page, "관리");
  await pressControl(page, /^선생님과 관리자/);
  await captureScreen(page, "staff");
  await pressControl(page, /^오지훈/);
  await captureScreen(page, "staff-member-sheet");
  await captureDialog(page, "staff-role", "관리자로 변경");
  await captureDialog(page, "staff-deactivate", "계정 비활성화");

  await pressControl(page, "닫기");
  await pressControl(page, /^한수진/);
  await captureScreen(page, "staff-invitation-sheet");
  await captureDialog(page, "staff-revoke", "초대 철회");

  await pressControl(page, "닫기");
  await pressControl(page, "이메일로 초대");
  await captureScreen(page, "staff-invite");
});

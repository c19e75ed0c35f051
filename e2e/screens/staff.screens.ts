import * as api from "@/services/generated/api";

import { createAdminSession, createSession } from "../support/accounts";
import { getText, pressControl } from "../support/actions";
import { openAdminRows } from "../support/admin";
import { createTeacherSession } from "../support/courses";
import { test } from "../support/fixtures";
import { captureDialog, captureInvalidState, captureQueryStates, captureScreen } from "./capture";

test("staff", async ({ openApp }) => {
  const admin = await createAdminSession();
  await createTeacherSession(admin);
  const formerTeacher = await createTeacherSession(
    admin,
    "Alexandria Montgomery-Featherstonehaugh",
  );
  await api.updateStaffMember(formerTeacher.id, { is_active: false }, admin.options);
  const invitee = await createSession();
  await api.inviteStaffMember(
    { email: invitee.email, display_name: "Priya Nair", role: "teacher" },
    admin.options,
  );

  const page = await openApp(admin);
  await openAdminRows(page, /^Teachers/);
  await captureScreen(page, "staff");
  await pressControl(page, /^Daniel Oh/);
  await captureScreen(page, "staff-member-sheet");
  await captureDialog(page, "staff-role", "Make admin");
  await captureDialog(page, "staff-deactivate", "Deactivate account");
  await pressControl(page, "Close");
  await pressControl(page, /^Priya Nair/);
  await captureScreen(page, "staff-invitation-sheet");
  await captureDialog(page, "staff-revoke", "Revoke invitation");
  await pressControl(page, "Close");
  await pressControl(page, "Invite by e-mail");
  await captureScreen(page, "staff-invite");
  await pressControl(page, "Send invitation");
  await captureInvalidState(page, "staff-invite");
  await captureQueryStates(page, "staff", /^\/staff$/, () => openAdminRows(page, /^Teachers/));

  const inviteePage = await openApp(invitee);
  await getText(inviteePage, "Join Oak Coding Academy").waitFor();
  await captureScreen(inviteePage, "welcome-invitation");
  await captureDialog(inviteePage, "welcome-decline", "Decline");
});

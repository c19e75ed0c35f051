import * as api from "@/services/generated/api";

import { createAdminSession, createSession } from "../support/accounts";
import { enterText, getText, pressControl } from "../support/actions";
import { openAdminRows } from "../support/admin";
import { createTeacherSession } from "../support/courses";
import { test } from "../support/fixtures";
import { captureQueryStates, captureScreen } from "./capture";
import { getSeededSession } from "./seededSessions";

const COURSE_ROWS = [/^Courses/, /^Python Beginner/];
const CLASS_ROWS = [/^Classes/, /^Python Beginner A/];

const SEEDED_SCREENS = {
  admin: [],
  "academy-settings": [/^Academy settings/],
  courses: [/^Courses/],
  course: COURSE_ROWS,
  "course-archive-dialog": [...COURSE_ROWS, /^Archive course/],
  "unit-form": [...COURSE_ROWS, /Loops/],
  "unit-order": [...COURSE_ROWS, /^Reorder/],
  "unit-order-sheet": [...COURSE_ROWS, /^Reorder/, /^Loops, position/],
  classes: [/^Classes/],
  class: CLASS_ROWS,
  "class-form": [...CLASS_ROWS, /^Edit class/],
  "class-enroll": [...CLASS_ROWS, /^Enrol students/],
};

for (const [name, rowNames] of Object.entries(SEEDED_SCREENS)) {
  test(name, async ({ openApp }) => {
    const page = await openApp(getSeededSession("admin"));
    await openAdminRows(page, ...rowNames);
    await captureScreen(page, name);
  });
}

const QUERY_PATHS = {
  admin: /^\/admin\/overview$/,
  courses: /^\/courses$/,
  course: /^\/courses\/.+/,
  classes: /^\/classes$/,
  class: /^\/classes\/.+/,
};

for (const [name, pathPattern] of Object.entries(QUERY_PATHS)) {
  test(`${name} states`, async ({ openApp }) => {
    const page = await openApp(getSeededSession("admin"));
    await captureQueryStates(page, name, pathPattern, () =>
      openAdminRows(page, ...SEEDED_SCREENS[name]),
    );
  });
}

test("teacher's admin tab", async ({ openApp }) => {
  const page = await openApp(getSeededSession("teacher"));
  await openAdminRows(page);
  await captureScreen(page, "admin-teacher");
  await openAdminRows(page, ...COURSE_ROWS);
  await captureScreen(page, "course-teacher");
});

test("new academy", async ({ openApp }) => {
  const page = await openApp(await createAdminSession());
  await getText(page, "0 of 4 steps done").waitFor();
  await captureScreen(page, "admin-setup");

  await pressControl(page, /^Courses/);
  await captureScreen(page, "courses-empty");
  await pressControl(page, "Back");
  await pressControl(page, /^Classes/);
  await captureScreen(page, "classes-empty");
  await pressControl(page, "Add a class");
  await captureScreen(page, "class-form-no-course");

  await pressControl(page, "Add a course");
  await pressControl(page, "Save course");
  await captureScreen(page, "course-form-invalid");
  await enterText(page, "Course title", "Informatics Olympiad Preparation 정보올림피아드");
  await pressControl(page, "Informatics olympiad", "radio");
  await pressControl(page, "Save course");
  await getText(page, "No units yet").waitFor();
  await captureScreen(page, "course-empty");

  await pressControl(page, "Paste a list");
  await enterText(page, "Unit titles", "1. Sorting\n2. Graphs https://example.com/graphs");
  await captureScreen(page, "unit-paste");
});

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
  await pressControl(page, "Close");
  await pressControl(page, /^Priya Nair/);
  await captureScreen(page, "staff-invitation-sheet");
  await pressControl(page, "Close");
  await pressControl(page, "Invite by e-mail");
  await captureScreen(page, "staff-invite");
  await captureQueryStates(page, "staff", /^\/staff$/, () => openAdminRows(page, /^Teachers/));

  const inviteePage = await openApp(invitee);
  await getText(inviteePage, "Join Oak Coding Academy").waitFor();
  await captureScreen(inviteePage, "welcome-invitation");
});

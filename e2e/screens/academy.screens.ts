import { createAdminSession } from "../support/accounts";
import { confirmDialog, enterText, getText, pressControl } from "../support/actions";
import { openAdminRows } from "../support/admin";
import { createClass, createCourse } from "../support/courses";
import { test } from "../support/fixtures";
import {
  captureDialog,
  captureInvalidState,
  captureOfflineState,
  captureQueryStates,
  captureScreen,
} from "./capture";
import { getSeededSession } from "./seededSessions";

const COURSE_ROWS = [/^Courses/, /^Python Beginner/];
const CLASS_ROWS = [/^Classes/, /^Python Beginner A/];

test("academy settings", async ({ openApp }) => {
  const page = await openApp(getSeededSession("admin"));
  await openAdminRows(page);
  await captureScreen(page, "admin");

  await pressControl(page, /^Academy settings/);
  await captureScreen(page, "academy-settings");

  await enterText(page, "Grace period in minutes", "999");
  await pressControl(page, "Save settings");
  await captureInvalidState(page, "academy-settings");

  await captureQueryStates(page, "admin", /^\/admin\/overview$/, () => openAdminRows(page));
});

test("courses", async ({ openApp }) => {
  const page = await openApp(getSeededSession("admin"));
  await openAdminRows(page, /^Courses/);
  await captureScreen(page, "courses");

  await pressControl(page, /^Python Beginner/);
  await captureScreen(page, "course");
  await captureDialog(page, "course-archive", /^Archive course/);

  await pressControl(page, /^Edit course/);
  await captureScreen(page, "course-form");

  await captureQueryStates(page, "courses", /^\/courses$/, () => openAdminRows(page, /^Courses/));
  await captureQueryStates(page, "course", /^\/courses\/.+/, () =>
    openAdminRows(page, ...COURSE_ROWS),
  );
});

test("units", async ({ openApp }) => {
  const page = await openApp(getSeededSession("admin"));
  await openAdminRows(page, ...COURSE_ROWS, /Loops/);
  await captureScreen(page, "unit-form");
  await captureDialog(page, "unit-archive", /^Archive unit/);

  await enterText(page, "Material link", "not a link");
  await pressControl(page, "Save unit");
  await captureInvalidState(page, "unit-form");

  await pressControl(page, "Back");
  await confirmDialog(page, "Discard");
  await pressControl(page, /^Reorder/);
  await captureScreen(page, "unit-order");

  await pressControl(page, /^Loops, position/);
  await captureScreen(page, "unit-order-sheet");

  await pressControl(page, "Close");
  await captureOfflineState(page, "unit-order");
});

test("classes", async ({ openApp }) => {
  const page = await openApp(getSeededSession("admin"));
  await openAdminRows(page, /^Classes/);
  await captureScreen(page, "classes");

  await pressControl(page, /^Python Beginner A/);
  await captureScreen(page, "class");

  await captureQueryStates(page, "classes", /^\/classes$/, () => openAdminRows(page, /^Classes/));
  await captureQueryStates(page, "class", /^\/classes\/.+/, () =>
    openAdminRows(page, ...CLASS_ROWS),
  );
});

test("class form", async ({ openApp }) => {
  const page = await openApp(getSeededSession("admin"));
  const openClassForm = () => openAdminRows(page, ...CLASS_ROWS, /^Edit class/);
  await openClassForm();
  await captureScreen(page, "class-form");

  await enterText(page, "Class name", "");
  await pressControl(page, "Save class");
  await captureInvalidState(page, "class-form");

  await captureQueryStates(page, "class-form", /^\/(courses|staff)$/, openClassForm);
});

test("class enrollment", async ({ openApp }) => {
  const page = await openApp(getSeededSession("admin"));
  const openEnrollment = () => openAdminRows(page, ...CLASS_ROWS, /^Enrol students/);
  await openEnrollment();
  await captureScreen(page, "class-enroll");

  await pressControl(page, "Enrol");
  await captureInvalidState(page, "class-enroll");

  await captureQueryStates(page, "class-enroll", /\/enrollable-students$/, openEnrollment);
});

test("class without students", async ({ openApp }) => {
  const admin = await createAdminSession();
  const course = await createCourse(admin);
  await createClass(admin, { course_id: course.id });
  const page = await openApp(admin);
  await openAdminRows(page, ...CLASS_ROWS);
  await captureScreen(page, "class-empty");
  await pressControl(page, "Archive class");
  await captureScreen(page, "class-archive");
  await pressControl(page, "Close");

  await pressControl(page, /^Enrol students/);
  await captureScreen(page, "class-enroll-empty");
});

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
  await captureInvalidState(page, "course-form");
  await enterText(page, "Course title", "Informatics Olympiad Preparation 정보올림피아드");
  await pressControl(page, "Informatics olympiad", "radio");
  await pressControl(page, "Save course");
  await getText(page, "No units yet").waitFor();
  await captureScreen(page, "course-empty");

  await pressControl(page, "Paste a list");
  await pressControl(page, "Add units");
  await captureInvalidState(page, "unit-paste");
  await enterText(page, "Unit titles", "1. Sorting\n2. Graphs https://example.com/graphs");
  await captureScreen(page, "unit-paste");
});

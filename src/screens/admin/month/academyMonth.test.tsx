import { screen, waitFor } from "@testing-library/react-native";

import { buildErrorResponse, disconnectApiServer, mockOperation } from "@/testing/apiServer";
import {
  buildAcademyMonth,
  buildAdminOverview,
  buildMonthStudent,
  buildUngradedLesson,
} from "@/testing/builders/academyMonth";
import { buildStaffAccount } from "@/testing/builders/accounts";
import { buildGrading } from "@/testing/builders/grading";
import { pressControl, refetchScreen, renderApp } from "@/testing/renderApp";

const { totals, backlog } = buildAcademyMonth();

function mockStudents(results = [buildMonthStudent()]) {
  return mockOperation("listMonthStudents", { results, next_cursor: null, totals });
}

function mockLessons(results = [buildUngradedLesson()]) {
  return mockOperation("listUngradedLessons", { results, next_cursor: null, backlog });
}

async function openAdmin(role = "admin") {
  await renderApp(buildStaffAccount(role));
  await pressControl(/^Admin/, "tab");
}

beforeEach(() => {
  mockOperation("getAdminOverview", buildAdminOverview());
  mockOperation("getAcademyMonth", ({ query }) => buildAcademyMonth({ month: query.month }));
});

test.each([
  ["Students: 48", "students"],
  ["Joined: 3", "joined"],
  ["Left: 1", "left"],
  ["Attendance rate: 91%", "attendance"],
  ["Families connected: 75%", "families"],
])("the tile %s opens its list for the selected month", async (tileName, group) => {
  const requests = mockStudents();
  await openAdmin();
  await pressControl("Previous month");

  await pressControl(tileName);

  await waitFor(() => expect(requests[0]?.query).toMatchObject({ month: "2026-08", group }));
});

test("the attendance export starts at the selected month", async () => {
  const requests = mockOperation("exportAttendance", new Response(new Uint8Array([80, 75])));
  await openAdmin();
  await pressControl("Previous month");

  await pressControl(/^Export attendance/);
  await pressControl("Export workbook");

  await waitFor(() => expect(requests[0]?.query).toEqual({ month: "2026-08" }));
});

test("an academy without students gets the checklist and no month", async () => {
  const setup = { ...buildAdminOverview().setup, has_students: false };
  mockOperation("getAdminOverview", buildAdminOverview({ setup }));

  await openAdmin();

  await screen.findByText("Next: add students");
  expect(screen.queryByText("September 2026")).not.toBeOnTheScreen();
});

test("a teacher's Admin requests no month", async () => {
  mockOperation("getAdminOverview", buildAdminOverview({ setup: null }));
  const requests = mockOperation("getAcademyMonth", buildAcademyMonth());

  await openAdmin("teacher");

  await screen.findByText("Courses and units");
  await refetchScreen();
  expect(requests).toEqual([]);
});

test("the cutoff job's status stays when the month fails to load", async () => {
  mockOperation("getAcademyMonth", buildErrorResponse(500));

  await openAdmin();

  await screen.findByText("We couldn’t load this month");
  expect(screen.getByText("Absence check is running")).toBeOnTheScreen();
});

test("the figures stay while offline", async () => {
  await openAdmin();
  await screen.findByText("91%");

  disconnectApiServer();
  await refetchScreen();

  await screen.findByText(/^Offline/);
  expect(screen.getByText("91%")).toBeOnTheScreen();
});

test("a row of Left gives the date", async () => {
  mockStudents([buildMonthStudent({ joined_on: "2026-09-02", left_on: "2026-09-10" })]);
  await openAdmin();

  await pressControl("Left: 1");

  expect(await screen.findByText("Left 10 Sep")).toBeOnTheScreen();
});

test("an empty list says so", async () => {
  mockStudents([]);
  await openAdmin();

  await pressControl("Left: 1");

  expect(await screen.findByText("Nobody left the academy this month")).toBeOnTheScreen();
});

test("an attendance row opens the student's days of the same month", async () => {
  mockStudents();
  const requests = mockOperation("getAttendanceHistory", buildErrorResponse(404));
  await openAdmin();
  await pressControl("Previous month");
  await pressControl("Attendance rate: 91%");

  await pressControl(/^Mina Park/);

  await waitFor(() => expect(requests[0]?.query).toEqual({ month: "2026-08" }));
});

test.each([
  [/^Priya Nair/, { teacher_id: "priya", has_no_teacher: "false" }],
  [/^No teacher/, { has_no_teacher: "true" }],
  ["Ungraded lessons: 3", { has_no_teacher: "false" }],
])("%s opens its ungraded lessons", async (controlName, expectedFilter) => {
  const requests = mockLessons();
  await openAdmin();

  await pressControl(controlName);

  await screen.findByText("Priya Nair · 2 students to grade");
  const { teacher_id, has_no_teacher } = requests[0].query;
  expect({ teacher_id, has_no_teacher }).toEqual(expectedFilter);
});

test("a lesson leaves the list after it is graded from there", async () => {
  mockLessons();
  mockOperation("getGrading", buildGrading());
  mockOperation("publishGrades", []);
  await openAdmin();
  await pressControl("Ungraded lessons: 3");
  await pressControl(/Python Beginner A/);

  mockLessons([]);
  await pressControl("Publish for 2 students");
  await screen.findByText("Published for 2 students");
  await pressControl("Back");

  expect(await screen.findByText("Every lesson is graded")).toBeOnTheScreen();
});

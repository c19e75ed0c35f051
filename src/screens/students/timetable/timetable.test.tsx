import { screen } from "@testing-library/react-native";

import { buildErrorResponse, disconnectApiServer, mockOperation } from "@/testing/apiServer";
import { buildCourseClass, buildCourseSummary } from "@/testing/builders/academy";
import { buildStaffAccount } from "@/testing/builders/accounts";
import { buildStudentEnrollment, buildWeeklySlot } from "@/testing/builders/enrollments";
import { buildStudentProfile } from "@/testing/builders/students";
import { buildTimetableWrite } from "@/testing/builders/timetable";
import { openScreen, pressControl, refetchScreen, renderApp } from "@/testing/renderApp";

async function renderTimetable(enrollments = [buildStudentEnrollment()], role = "admin") {
  mockOperation("getStudentProfile", buildStudentProfile({ enrollments }));
  mockOperation("listClasses", [
    buildCourseClass({ id: "python-a", course_id: "python", weekdays: [1, 3] }),
    buildCourseClass({ id: "lab", name: "Lab 17:00", course_id: "cpp", weekdays: [2, 4] }),
  ]);
  mockOperation("listCourses", [
    { ...buildCourseSummary(), id: "python" },
    { ...buildCourseSummary(), id: "cpp", title: "C++" },
    { ...buildCourseSummary(), id: "web", title: "Web" },
  ]);
  await renderApp(buildStaffAccount(role));
  await openScreen("Student", { studentId: "mina" });
}

async function chooseLab() {
  await pressControl(/^Mon, Wed/);
  await pressControl(/^Class:/);
  await pressControl(/^Lab 17:00/, "radio");
}

test("a time that starts later shows its first day", async () => {
  const slots = [buildWeeklySlot({ starts_on: "2026-06-08" })];

  await renderTimetable([buildStudentEnrollment({ slots })]);

  expect(await screen.findByText(/Python Beginner · from Mon 8 June/)).toBeOnTheScreen();
});

test("a course that has the class's name is not repeated", async () => {
  await renderTimetable([buildStudentEnrollment({ class_name: "Web", course_title: "Web" })]);

  expect(await screen.findByText("Web · Daniel Oh")).toBeOnTheScreen();
});

test("the saved timetable is plain text offline", async () => {
  await renderTimetable();
  await screen.findByRole("button", { name: /^Mon, Wed/ });
  disconnectApiServer();

  await refetchScreen();

  await screen.findByText(/^Offline — updated/);
  expect(screen.getByText("Mon, Wed · 16:00 – 18:00")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Mon, Wed/ })).not.toBeOnTheScreen();
});

test("a teacher cannot change the timetable", async () => {
  await renderTimetable(undefined, "teacher");

  await screen.findByText("Mon, Wed · 16:00 – 18:00");
  expect(screen.queryByRole("button", { name: /^(Change|Mon, Wed)/ })).not.toBeOnTheScreen();
});

test("one tap enrolls a new student with the class's course and days", async () => {
  const requests = mockOperation("enrollStudents", buildTimetableWrite());
  await renderTimetable([]);
  await pressControl("Enrol in a class");

  await pressControl(/^Lab 17:00/);

  await screen.findByText("Mina Park enrolled");
  expect(requests.at(-1).body).toEqual({ student_ids: ["mina"] });
});

test("another class brings its course and offers its days", async () => {
  const requests = mockOperation("changeEnrollment", buildTimetableWrite());
  await renderTimetable();
  await chooseLab();

  await pressControl("Tuesday", "checkbox");
  await pressControl("Review change");

  await screen.findByText("Timetable changed");
  expect(requests.at(-1).body).toMatchObject({ class_id: "lab", course_id: "cpp", weekdays: [4] });
});

test("a student keeps an own course in another class", async () => {
  await renderTimetable([buildStudentEnrollment({ course_id: "web", course_title: "Web" })]);

  await chooseLab();

  expect(screen.getByRole("button", { name: "Course: Web" })).toBeOnTheScreen();
});

test("a refused first day is shown under its field", async () => {
  const fields = { started_at: "Choose a later day." };
  mockOperation("changeEnrollment", buildErrorResponse(422, { fields }));
  await renderTimetable();
  await chooseLab();

  await pressControl("Review change");

  expect(await screen.findByText("Choose a later day.")).toBeOnTheScreen();
});

test("a planned last day can be removed", async () => {
  const requests = mockOperation("clearEnrollmentEnd", buildTimetableWrite());
  await renderTimetable([buildStudentEnrollment({ leaves_on: "2026-06-30" })]);
  await pressControl("Change timetable");
  await pressControl(/^Leave Python Beginner A/);

  await pressControl("Not leaving", "radio");
  await pressControl("Review change");

  await screen.findByText("Timetable changed");
  expect(requests.at(-1).pathParameters).toEqual({ enrollment_id: "enrollment-1" });
});

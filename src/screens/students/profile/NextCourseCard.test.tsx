import { screen } from "@testing-library/react-native";

import { mockOperation } from "@/testing/apiServer";
import { buildCourseClass, buildCourseSummary } from "@/testing/builders/academy";
import { buildStaffAccount } from "@/testing/builders/accounts";
import { buildStudentEnrollment } from "@/testing/builders/enrollments";
import { buildEnrolledCourse } from "@/testing/builders/progress";
import { buildStudentProfile } from "@/testing/builders/students";
import { openScreen, pressControl, renderApp } from "@/testing/renderApp";

async function renderProfile({
  role = "admin",
  percent = 100,
  enrollments = [buildStudentEnrollment()],
} = {}) {
  const { id, title, progress } = buildEnrolledCourse({ percent });
  const courses = [{ id, title, progress }];
  mockOperation("getStudentProfile", buildStudentProfile({ courses, enrollments }));
  await renderApp(buildStaffAccount(role));
  await openScreen("Student", { studentId: "mina" });
  await screen.findByText("Timetable");
}

test("a completed course leads an admin to the enrollment's form", async () => {
  mockOperation("listClasses", [buildCourseClass({ id: "python-a", course_id: "python" })]);
  mockOperation("listCourses", [{ ...buildCourseSummary(), id: "python" }]);
  await renderProfile();

  await pressControl(/^Choose the next course/);

  expect(await screen.findByRole("button", { name: /^Course:/ })).toBeOnTheScreen();
});

test("a teacher is told that an admin chooses the next course", async () => {
  await renderProfile({ role: "teacher" });

  expect(screen.getByText(/An admin can choose it\.$/)).toBeOnTheScreen();
});

const FUTURE_ENROLLMENT = buildStudentEnrollment({
  id: "next",
  course_id: "web",
  started_at: "2099-01-05",
});

test.each([
  ["the course is incomplete", { percent: 90 }],
  ["the enrollment is finished", { enrollments: [buildStudentEnrollment({ is_finished: true })] }],
  ["a last day is set", { enrollments: [buildStudentEnrollment({ leaves_on: "2099-01-04" })] }],
  ["another course starts later", { enrollments: [buildStudentEnrollment(), FUTURE_ENROLLMENT] }],
])("there is no prompt if %s", async (_description, options) => {
  await renderProfile(options);

  expect(screen.queryByText("Choose the next course")).not.toBeOnTheScreen();
});

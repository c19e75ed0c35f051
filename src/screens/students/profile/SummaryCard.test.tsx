import { screen } from "@testing-library/react-native";

import { mockOperation } from "@/testing/apiServer";
import { buildStaffAccount } from "@/testing/builders/accounts";
import { buildEnrolledCourse } from "@/testing/builders/progress";
import { buildStudentProfile } from "@/testing/builders/students";
import { openScreen, renderApp } from "@/testing/renderApp";

function buildCourse(progressFields = {}) {
  const { id, title, progress } = buildEnrolledCourse(progressFields);
  return { id, title, progress };
}

beforeEach(() => {
  jest.spyOn(Date, "now").mockReturnValue(Date.parse("2026-06-01T15:00:00+09:00"));
});

test.each([
  [/^5\. /, { courses: [buildCourse()] }],
  [/^Next: 6\. /, { courses: [buildCourse({ in_progress_units: [] })] }],
  [/No current course/, { courses: [] }],
  [/87% attendance in 30 days/, { recent_attendance_rate: 87 }],
  [/Feedback 2 days ago/, { last_feedback_date: "2026-05-30" }],
  [/Feedback yesterday/, { last_feedback_date: "2026-05-31" }],
])("the summary shows %s", async (expectedText, overrides) => {
  mockOperation("getStudentProfile", buildStudentProfile(overrides));
  await renderApp(buildStaffAccount("teacher"));

  await openScreen("Student", { studentId: "mina" });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

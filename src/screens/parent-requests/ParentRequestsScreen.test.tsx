import { screen } from "@testing-library/react-native";

import { mockOperation } from "@/testing/apiServer";
import { buildStaffAccount } from "@/testing/builders/accounts";
import { buildAttendanceDay, buildToday } from "@/testing/builders/attendance";
import { buildStaffReport } from "@/testing/builders/bookings";
import { buildMeeting } from "@/testing/builders/meetings";
import { pressControl, renderApp } from "@/testing/renderApp";

const MISSED_LESSON = {
  state: "waiting",
  day: buildAttendanceDay({ status: "absent", is_movable: false }),
};
const ANSWERED_REPORT = buildStaffReport({
  is_waiting: false,
  lessons: [buildLesson("monday", "excused")],
});

function buildLesson(lessonId, state) {
  return { state, day: buildAttendanceDay({ lesson_id: lessonId, phase: "upcoming" }) };
}

async function openRequests(report) {
  mockOperation("getToday", { ...buildToday(), absence_report_count: 1, meeting_request_count: 1 });
  mockOperation("getParentRequests", {
    waiting_count: 2,
    absence_reports: [report],
    meeting_requests: [buildMeeting({ status: "requested" })],
    results: [],
    next_cursor: null,
  });
  await renderApp(buildStaffAccount("teacher"));
  await pressControl("From parents, 2 waiting");
  await screen.findByRole("button", { name: "Confirm" });
}

test("one tap excuses every waiting lesson of a report", async () => {
  const requests = mockOperation("excuseLessons");
  const lessons = [
    buildLesson("monday", "excused"),
    buildLesson("wednesday", "waiting"),
    buildLesson("friday", "waiting"),
  ];
  await openRequests(buildStaffReport({ lessons }));

  await pressControl("Excuse all, Mina Park");

  await screen.findByText("Mina Park is excused");
  expect(requests[0].body).toEqual({ lesson_ids: ["wednesday", "friday"] });
});

test("a missed lesson cannot be moved", async () => {
  await openRequests(buildStaffReport({ lessons: [MISSED_LESSON] }));

  expect(screen.queryByText("Move to…")).not.toBeOnTheScreen();
});

test("a reason for a missed lesson is declined after a confirmation", async () => {
  const requests = mockOperation("declineAbsenceReports");
  await openRequests(buildStaffReport({ lessons: [MISSED_LESSON] }));

  await pressControl("Don’t excuse Mina Park");
  await pressControl("Don’t excuse");

  await screen.findByText("The absence stays unexcused");
  expect(requests[0].body).toEqual({ lesson_ids: ["lesson"] });
});

test("an answered report is not listed under Waiting", async () => {
  await openRequests(ANSWERED_REPORT);

  expect(screen.queryByText("“Dentist”")).not.toBeOnTheScreen();
});

test("an excuse is undone under Absences", async () => {
  const requests = mockOperation("undoExcuses");
  await openRequests(ANSWERED_REPORT);
  await pressControl("Absences", "radio");

  await pressControl("Undo excuse");
  await pressControl("Undo excuse");

  await screen.findByText("Excuse undone");
  expect(requests[0].body).toEqual({ lesson_ids: ["monday"] });
});

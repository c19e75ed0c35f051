import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import * as checkInHooks from "@/queries/checkIns";
import { buildErrorResponse, createDeferredReply, mockOperation } from "@/testing/apiServer";
import { buildStaffAccount } from "@/testing/builders/accounts";
import {
  buildAttendanceRecord,
  buildTimestamp,
  buildToday,
  buildTodayLesson,
  buildTodayStudent,
} from "@/testing/builders/attendance";
import { enterText, pressControl, renderApp } from "@/testing/renderApp";
import { emitEvent } from "@/testing/socketServer";

const ARRIVAL = { status: "present", arrived_at: buildTimestamp("15:56") };

async function renderToday(...lessons) {
  mockOperation("getToday", buildToday(...lessons));
  await renderApp(buildStaffAccount("teacher"));
  await screen.findByText("Python Beginner A");
}

test("two taps show at once while both requests are pending", async () => {
  const { getReply, resolveReply } = createDeferredReply();
  const requests = mockOperation("recordArrival", getReply);
  await renderToday(buildTodayLesson());

  await pressControl("Arrive, Mina Park");
  await pressControl("Arrive, Leo Kim");

  await waitFor(() => expect(requests).toHaveLength(2));
  await waitFor(() => expect(screen.getAllByText("Saving…").length).toBe(2));

  resolveReply(buildAttendanceRecord());
  await waitFor(() => expect(screen.queryAllByText("Saving…").length).toBe(0));
});

test("a row says that its time is from the kiosk", async () => {
  const student = buildTodayStudent({ ...ARRIVAL, is_kiosk_arrival: true });

  await renderToday(buildTodayLesson({ students: [student] }));

  expect(screen.getByText("Present 15:56 · Kiosk")).toBeOnTheScreen();
});

test("one Arrive among 300 students renders only that row again", async () => {
  const students = Array.from({ length: 300 }, (_, index) =>
    buildTodayStudent({ id: `id-${index}`, name: `Student ${index}` }),
  );
  // Each render of a row calls this hook.
  const useCheckIn = jest.spyOn(checkInHooks, "useCheckIn");
  await renderToday(buildTodayLesson({ students }));
  const updatedLesson = buildTodayLesson({
    students: students.with(3, { ...students[3], ...ARRIVAL }),
    counts: { arrived: 1, here: 1, late: 0, missing: 0 },
  });
  mockOperation("getToday", buildToday(updatedLesson));
  mockOperation("recordArrival", buildAttendanceRecord({ student_id: "id-3" }));
  useCheckIn.mockClear();

  await pressControl("Arrive, Student 3");
  await screen.findByText(/1 of 300 here/);

  const renderedIds = useCheckIn.mock.calls.map(([, student]) => student.id);
  expect(new Set(renderedIds)).toEqual(new Set(["id-3"]));
});

test("the snackbar undoes an arrival", async () => {
  mockOperation("recordArrival", buildAttendanceRecord());
  const requests = mockOperation("undoArrivals", []);
  await renderToday(buildTodayLesson());
  await pressControl("Arrive, Mina Park");
  await screen.findByText("Mina Park arrived at 15:56");

  await pressControl("Undo");

  await screen.findByText("Arrival undone");
  expect(requests[0].body).toEqual({ student_ids: ["mina"] });
});

test("opening a sheet hides the snackbar", async () => {
  mockOperation("recordArrival", buildAttendanceRecord());
  await renderToday(buildTodayLesson());
  await pressControl("Arrive, Mina Park");
  await screen.findByText("Mina Park arrived at 15:56");

  await pressControl(/^Everyone/);

  expect(screen.queryByText("Undo", { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test("a rejected Arrive shows the reason", async () => {
  mockOperation("recordArrival", buildErrorResponse(409, { message: "Consent is needed." }));
  await renderToday(buildTodayLesson());

  await pressControl("Arrive, Mina Park");

  expect(await screen.findByText("Consent is needed.")).toBeOnTheScreen();
});

test("a rejected Arrive restores the button", async () => {
  mockOperation("recordArrival", buildErrorResponse(409, { message: "Consent is needed." }));
  await renderToday(buildTodayLesson());

  await pressControl("Arrive, Mina Park");

  await screen.findByText("Consent is needed.");
  expect(await screen.findByRole("button", { name: "Arrive, Mina Park" })).toBeEnabled();
});

test.each([
  ["길동".normalize("NFD"), "Arrive, 홍길동"],
  ["zoe", "Arrive, Zoë Müller"],
])("searching %s finds one student and keeps the typed text", async (text, expectedLabel) => {
  mockOperation("searchUnscheduledStudents", []);
  const students = ["홍길동", "Zoë Müller"].map((name) => buildTodayStudent({ id: name, name }));
  await renderToday(buildTodayLesson({ students }));

  await enterText("Search a student", text);

  expect(screen.getByRole("button", { name: /^Arrive/ })).toHaveAccessibleName(expectedLabel);
  expect(screen.getByLabelText("Search a student")).toHaveDisplayValue(text);
});

test("a make-up on a day without lessons leads to a new notice", async () => {
  mockOperation("searchUnscheduledStudents", [{ id: "ava", name: "Ava Chen", age: 10 }]);
  mockOperation("listClasses", []);
  await renderToday(buildTodayLesson({ is_cancelled: true }));
  await enterText("Search a student", "ava");

  await pressControl("Arrive, Ava Chen");
  await pressControl("Post a notice");

  expect(await screen.findByRole("heading", { name: "New notice" })).toBeOnTheScreen();
});

test("lessons keep their order after a touch", async () => {
  const secondLesson = buildTodayLesson({ id: "second", class_name: "Python Advanced" });
  await renderToday(buildTodayLesson(), secondLesson);
  mockOperation("getToday", buildToday(secondLesson, buildTodayLesson({ phase: "ended" })));

  fireEvent(screen.getByText("Python Beginner A"), "touchStart");
  await emitEvent("user:daniel", "attendance.changed");
  await screen.findByText(/0 of 2 attended/);

  expect(screen.getAllByText(/^Python/)[0]).toHaveTextContent("Python Beginner A");
});

test("Everyone leaves out unchecked, excused and reported students", async () => {
  const requests = mockOperation("recordArrivals", [buildAttendanceRecord()]);
  const students = [
    buildTodayStudent(),
    buildTodayStudent({ id: "leo", name: "Leo Kim" }),
    buildTodayStudent({ id: "ava", name: "Ava Chen", status: "excused" }),
    buildTodayStudent({ id: "noah", name: "Noah Lee", reported_reason: "Fever" }),
  ];
  await renderToday(buildTodayLesson({ students }));

  await pressControl(/^Everyone/);
  await pressControl(/^Leo Kim/, "checkbox");
  await pressControl("Check in 1 student");

  await screen.findByText("1 student arrived at 15:56");
  expect(requests[0].body).toEqual({ student_ids: ["mina"], were_on_time: true });
});

test("Everyone asks after the grace period whether they were late", async () => {
  const requests = mockOperation("recordArrivals", [buildAttendanceRecord()]);
  await renderToday(buildTodayLesson({ is_past_grace: true }));

  await pressControl(/^Everyone/);
  await pressControl("2 late");

  await screen.findByText(/arrived at 15:56/);
  expect(requests[0].body).toEqual({ student_ids: ["mina", "leo"], were_on_time: false });
});

test("Everyone checks out those who are here in the second half of the lesson", async () => {
  const requests = mockOperation("recordDepartures", [
    buildAttendanceRecord({ left_at: buildTimestamp("18:02") }),
  ]);
  await renderToday(
    buildTodayLesson({
      is_past_midpoint: true,
      counts: { arrived: 1, here: 1, late: 0, missing: 1 },
      students: [buildTodayStudent(ARRIVAL), buildTodayStudent({ id: "leo", name: "Leo Kim" })],
    }),
  );

  await pressControl(/^Everyone/);
  await pressControl("Check out 1 student");

  await screen.findByText("1 student left at 18:02");
  expect(requests[0].body).toEqual({ student_ids: ["mina"] });
});

test("Everyone leaves an absent student unchecked after the lesson", async () => {
  const students = [buildTodayStudent({ status: "absent" })];
  await renderToday(buildTodayLesson({ phase: "ended", students }));

  await pressControl(/^Everyone/);

  expect(await screen.findByRole("checkbox", { name: /^Mina Park/ })).not.toBeChecked();
});

test("Everyone left leaves a student who has another class next unchecked", async () => {
  const students = [buildTodayStudent({ ...ARRIVAL, is_staying: true })];
  await renderToday(buildTodayLesson({ students }));

  await pressControl(/^Everyone/);
  await pressControl("Left", "radio");

  expect(await screen.findByRole("checkbox", { name: /^Mina Park/ })).not.toBeChecked();
});

test("a student whose earlier check-in covers the lesson is shown as here", async () => {
  const students = [buildTodayStudent({ arrived_at: buildTimestamp("14:00"), is_covered: true })];

  await renderToday(buildTodayLesson({ students }));

  expect(screen.getByText("Here since 14:00")).toBeOnTheScreen();
});

describe("a missing student", () => {
  async function openStudentSheet(fields) {
    const student = buildTodayStudent({ is_missing: true, ...fields });
    await renderToday(buildTodayLesson({ students: [student] }));
    await pressControl(/^Mina Park/);
    await screen.findByText("Attendance history");
  }

  test("with a guardian to alert has Tell in the row and in the sheet", async () => {
    await openStudentSheet({ can_send_missing_alert: true });

    expect(screen.getAllByText(/^Tell/, { includeHiddenElements: true })).toHaveLength(2);
  });

  test("without a guardian to alert has no Tell", async () => {
    await openStudentSheet({ can_send_missing_alert: false });

    expect(screen.queryByText(/^Tell/, { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  test("without a guardian to alert has a banner that asks for a call", async () => {
    await openStudentSheet({ can_send_missing_alert: false });

    expect(screen.getByText(/Please phone the family\.$/)).toBeOnTheScreen();
  });
});

test("an undelivered missing alert says that nobody was reached", async () => {
  const student = buildTodayStudent({
    is_missing: true,
    is_missing_alert_sent: true,
    is_missing_alert_undelivered: true,
  });

  await renderToday(buildTodayLesson({ students: [student] }));

  expect(screen.getByText("Nobody reached")).toBeOnTheScreen();
});

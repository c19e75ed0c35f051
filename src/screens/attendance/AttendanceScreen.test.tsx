import { screen } from "@testing-library/react-native";

import { mockOperation } from "@/testing/apiServer";
import { buildParentAccount } from "@/testing/builders/accounts";
import {
  buildAttendanceDay,
  buildAttendanceMonth,
  buildTimestamp,
} from "@/testing/builders/attendance";
import { buildBooking } from "@/testing/builders/bookings";
import { pressControl, renderApp } from "@/testing/renderApp";

const LATE_ARRIVAL = { status: "late", arrived_at: buildTimestamp("16:15") };

async function renderAttendance(...days) {
  mockOperation("getAttendanceMonth", buildAttendanceMonth({ days }));
  await renderApp(buildParentAccount());
  await pressControl("Attendance", "tab");
  await screen.findByText("87%");
}

test("a late day shows its times and status", async () => {
  await renderAttendance(buildAttendanceDay({ ...LATE_ARRIVAL, left_at: buildTimestamp("18:02") }));

  expect(screen.getByText("16:15 – 18:02")).toBeOnTheScreen();
  expect(screen.getByText("Late 16:15")).toBeOnTheScreen();
});

test.each([
  [true, false, /Checked in at the kiosk/],
  [false, true, /Checked out at the kiosk/],
  [true, true, /In and out at the kiosk/],
])("a kiosk arrival (%s) and departure (%s) read %s", async (isArrival, isDeparture, text) => {
  const sources = { is_kiosk_arrival: isArrival, is_kiosk_departure: isDeparture };

  await renderAttendance(
    buildAttendanceDay({ ...LATE_ARRIVAL, left_at: buildTimestamp("18:02"), ...sources }),
  );

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test("the child's student number is shown", async () => {
  await renderAttendance();

  expect(screen.getByText("Student number 5724")).toBeOnTheScreen();
});

test("an ended day without a departure says so", async () => {
  await renderAttendance(buildAttendanceDay(LATE_ARRIVAL));

  expect(screen.getByText(/^Departure not recorded/)).toBeOnTheScreen();
});

test("a missed cancelled day reads Closed", async () => {
  await renderAttendance(buildAttendanceDay({ status: "absent", is_cancelled: true }));

  expect(screen.getByText("Closed")).toBeOnTheScreen();
});

test("an attended cancelled day keeps its status", async () => {
  await renderAttendance(buildAttendanceDay({ ...LATE_ARRIVAL, is_cancelled: true }));

  expect(screen.getByText("Late 16:15")).toBeOnTheScreen();
});

test("a moved day names its new day", async () => {
  await renderAttendance(buildAttendanceDay({ move: buildBooking() }));

  expect(screen.getByText(/^To Thu 4 June/)).toBeOnTheScreen();
});

test("a recent absence opens the report form with its lesson checked", async () => {
  const days = [buildAttendanceDay({ status: "absent" })];
  mockOperation(
    "getAttendanceMonth",
    buildAttendanceMonth({ days, unexplained_lesson_ids: ["lesson"] }),
  );
  mockOperation("getAbsenceOverview", { reports: [], reportable_days: days });
  await renderApp(buildParentAccount());
  await pressControl("Attendance", "tab");

  await pressControl(/Tap to give a reason/);

  expect(await screen.findByRole("checkbox")).toBeChecked();
});

test("a lesson with a pending report is listed, and opens that report", async () => {
  const day = buildAttendanceDay({ status: null, phase: "upcoming" });
  const reports = [{ id: "report", reason: "Dentist", state: "waiting", day }];
  mockOperation("getAttendanceMonth", buildAttendanceMonth({ days: [], reported_days: [day] }));
  mockOperation("getAbsenceOverview", { reports, reportable_days: [] });
  await renderApp(buildParentAccount());
  await pressControl("Attendance", "tab");

  await pressControl(/Absence reported/);

  expect(await screen.findByText(/“Dentist”/)).toBeOnTheScreen();
});

test("a month without days shows the empty state", async () => {
  await renderAttendance();

  expect(screen.getByText("No attendance recorded this month.")).toBeOnTheScreen();
});

test("the graph has a spoken summary that names a gap", async () => {
  await renderAttendance();

  const expectedLabel = "Attendance rate by month: May no classes, June 87%";
  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test("the calendar names each day's status", async () => {
  await renderAttendance(buildAttendanceDay({ status: "absent" }));

  await pressControl("June 2026, calendar");

  expect(screen.getByLabelText("Mon 1 June, Absent")).toBeOnTheScreen();
});

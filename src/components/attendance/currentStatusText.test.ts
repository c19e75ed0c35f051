import { buildAttendanceDay, buildTimestamp } from "@/testing/builders/attendance";

import { describeCurrentStatus, describeLastKnownStatus } from "./currentStatusText";

const ARRIVAL = { status: "present", arrived_at: buildTimestamp("15:56") };

test.each([
  ["At the academy", { ...ARRIVAL, phase: "running" }],
  ["Left at 18:02", { ...ARRIVAL, left_at: buildTimestamp("18:02") }],
  ["Class ended at 18:00", ARRIVAL],
  ["Not checked in yet", { phase: "running" }],
  ["Absent today", { status: "absent" }],
  ["Excused today", { status: "excused" }],
  ["Closed today", { status: "absent", is_cancelled: true }],
])("today's lesson reads %s", (expectedTitle, values) => {
  const status = { today: buildAttendanceDay(values), next_lesson: null };

  expect(describeCurrentStatus(status, "2026-06-01").title).toBe(expectedTitle);
});

test.each([
  ["2026-06-01", "Next class today at 16:00"],
  ["2026-05-31", "Next class tomorrow at 16:00"],
  ["2026-05-29", "Next class Mon 1 June at 16:00"],
])("on %s the next lesson reads %s", (today, expectedTitle) => {
  const status = { today: null, next_lesson: buildAttendanceDay({ phase: "upcoming" }) };

  expect(describeCurrentStatus(status, today).title).toBe(expectedTitle);
});

test.each([
  ["Arrived at 15:56", { ...ARRIVAL, phase: "running" }],
  ["Left at 18:02", { ...ARRIVAL, left_at: buildTimestamp("18:02") }],
  ["Not checked in", { phase: "running" }],
  ["Absent", { status: "absent" }],
  ["Closed", { is_cancelled: true }],
])("the last known status reads %s", (expectedTitle, values) => {
  const status = { today: buildAttendanceDay(values), next_lesson: null };

  expect(describeLastKnownStatus(status, buildTimestamp("18:30")).title).toBe(expectedTitle);
});

test("the last known status has its date", () => {
  const status = { today: buildAttendanceDay(ARRIVAL), next_lesson: null };

  const { description } = describeLastKnownStatus(status, buildTimestamp("16:30"));

  expect(description).toMatch(/^Last known on Mon 1 June.*, 16:30$/);
});

import { screen } from "@testing-library/react-native";

import { mockOperation } from "@/testing/apiServer";
import { buildStaffAccount } from "@/testing/builders/accounts";
import {
  buildAttendanceRecord,
  buildTimestamp,
  buildToday,
  buildTodayLesson,
} from "@/testing/builders/attendance";
import { buildBookingWrite } from "@/testing/builders/bookings";
import { pressControl, renderApp } from "@/testing/renderApp";

let arrivalRequests;
let bookingRequests;

beforeEach(async () => {
  const runningLesson = buildTodayLesson({ id: "running", class_name: "Lab", students: [] });
  const ownLesson = buildTodayLesson({
    id: "own",
    starts_at: buildTimestamp("18:00"),
    ends_at: buildTimestamp("19:30"),
    phase: "upcoming",
    requires_lesson_choice: true,
  });
  mockOperation("getToday", buildToday(runningLesson, ownLesson));
  arrivalRequests = mockOperation("recordArrival", buildAttendanceRecord());
  bookingRequests = mockOperation("bookLesson", buildBookingWrite());
  await renderApp(buildStaffAccount("teacher"));
  await pressControl("Arrive, Mina Park");
});

async function chooseLesson(name) {
  await pressControl(name);
  await screen.findByText(/^Mina Park arrived at/);
}

test("an early arrival is recorded for the lesson that staff choose", async () => {
  await chooseLesson(/^Lab/);

  expect(arrivalRequests.map(({ body }) => body.lesson_id)).toEqual(["running"]);
});

test("choosing an earlier lesson moves the student's own lesson to it", async () => {
  await chooseLesson(/^Lab/);

  expect(bookingRequests[0].body).toEqual({
    kind: "moved",
    lesson_id: "running",
    original_lesson_id: "own",
  });
});

test("a student who also stays keeps their own lesson", async () => {
  await pressControl(/They also stay/, "checkbox");

  await chooseLesson(/^Lab/);

  expect(bookingRequests).toEqual([]);
});

test("staff can still choose the student's own lesson", async () => {
  await chooseLesson(/^18:00 – 19:30$/);

  expect(arrivalRequests.map(({ body }) => body.lesson_id)).toEqual(["own"]);
});

import { screen, waitFor } from "@testing-library/react-native";

import { buildErrorResponse, mockOperation } from "@/testing/apiServer";
import { buildStaffAccount } from "@/testing/builders/accounts";
import { buildAttendanceDay } from "@/testing/builders/attendance";
import {
  buildBookableLesson,
  buildBooking,
  buildBookingWrite,
  buildMakeup,
} from "@/testing/builders/bookings";
import { openScreen, pressControl, renderApp } from "@/testing/renderApp";
import { countDaysBetween } from "@/utils/dates";

const CANCELLATION = { timetable_change: { effects: [], notified_guardian_count: 0 } };

let bookingRequests;
let weekRequests;

beforeEach(async () => {
  weekRequests = mockOperation("listBookableLessons", [buildBookableLesson()]);
  bookingRequests = mockOperation("bookLesson", buildBookingWrite());
  await renderApp(buildStaffAccount("teacher"));
});

async function openUpcomingLessons(overrides = {}) {
  mockOperation("listUpcomingLessons", [buildAttendanceDay({ phase: "upcoming", ...overrides })]);
  await openScreen("StudentLessons", { studentId: "mina", studentName: "Mina Park" });
}

async function selectMoveTarget() {
  await openUpcomingLessons();
  await pressControl(/Python Beginner A/);
  await pressControl(/Lab/, "radio");
}

async function openMakeups(overrides = {}) {
  mockOperation("listMakeups", [buildMakeup(overrides)]);
  await openScreen("Makeups");
}

test("a move names the original and the chosen lesson", async () => {
  await selectMoveTarget();

  await pressControl(/^Move to Thu 4 June/);

  await screen.findByText(/^Moved to Thu 4 June/);
  expect(bookingRequests[1].body).toEqual({
    kind: "moved",
    lesson_id: "thursday",
    original_lesson_id: "lesson",
  });
});

test("the sheet shows how many guardians the server will notify", async () => {
  await selectMoveTarget();

  expect(await screen.findByText(/2 guardians will be notified/)).toBeOnTheScreen();
});

test("an overlap is shown before the move", async () => {
  const overlap = {
    kind: "overlap",
    title: "Lab overlaps Web",
    description: "Thu 4 June",
    student_count: 1,
    student_names: ["Mina Park"],
  };
  mockOperation("bookLesson", buildBookingWrite(overlap));

  await selectMoveTarget();

  expect(await screen.findByText("Lab overlaps Web")).toBeOnTheScreen();
});

test("a refused preview blocks the move", async () => {
  mockOperation("bookLesson", buildErrorResponse(409, { message: "That lesson has ended." }));

  await selectMoveTarget();

  await screen.findByText("That lesson has ended.");
  expect(screen.getByRole("button", { name: /^Move to/ })).toBeDisabled();
});

test("the snackbar undoes a move", async () => {
  const requests = mockOperation("cancelBooking", CANCELLATION);
  await selectMoveTarget();
  await pressControl(/^Move to/);

  await pressControl("Undo");

  await screen.findByText("Move undone");
  expect(requests[0].pathParameters).toEqual({ booking_id: "booking" });
});

test("a move is undone from its original lesson", async () => {
  mockOperation("cancelBooking", CANCELLATION);
  await openUpcomingLessons({ move: buildBooking(), is_movable: false });
  await pressControl(/Python Beginner A/);

  await pressControl(/Undo move/);
  await pressControl("Undo move");

  expect(await screen.findByText("Move undone")).toBeOnTheScreen();
});

test("Next week requests the following 7 days", async () => {
  await selectMoveTarget();

  await pressControl("Next week");

  await waitFor(() => expect(weekRequests).toHaveLength(2));
  const [first, second] = weekRequests.map((request) => request.query.start_date);
  expect(countDaysBetween(first, second)).toBe(7);
});

test("an extra lesson has no original", async () => {
  await openUpcomingLessons();
  await pressControl("Book an extra lesson");
  await pressControl(/Lab/, "radio");

  await pressControl(/^Book Thu 4 June/);

  await screen.findByText("Undo");
  expect(bookingRequests[1].body).toEqual({ kind: "extra", lesson_id: "thursday" });
});

test("Book makes up the listed lesson", async () => {
  await openMakeups();
  await pressControl("Book, Mina Park");
  await pressControl(/Lab/, "radio");

  await pressControl(/^Book Thu 4 June/);

  await screen.findByText("Undo");
  expect(bookingRequests[1].body).toMatchObject({ kind: "makeup", original_lesson_id: "lesson" });
});

test("the snackbar undoes a waiver", async () => {
  mockOperation("waiveMakeup");
  const requests = mockOperation("deleteMakeupWaiver");
  await openMakeups();
  await pressControl("Waive, Mina Park");

  await pressControl("Undo");

  await screen.findByText("The lesson is back on the list");
  expect(requests[0].pathParameters).toEqual({ lesson_id: "lesson", student_id: "mina" });
});

test("a waived lesson is not listed under To book", async () => {
  await openMakeups({ state: "waived" });

  expect(await screen.findByText("Nothing to make up")).toBeOnTheScreen();
});

import { screen } from "@testing-library/react-native";

import type { MeetingSlot } from "@/services/generated/api.schemas";
import { buildErrorResponse, mockOperation } from "@/testing/apiServer";
import { buildParentAccount } from "@/testing/builders/accounts";
import { buildMessagesTab } from "@/testing/builders/conversations";
import { buildMeeting, buildMeetingSlot } from "@/testing/builders/meetings";
import { enterText, openScreen, pressControl, refetchScreen, renderApp } from "@/testing/renderApp";

const NOTE_LABEL = "Note for the teacher";
const FRIDAY_SLOT = buildMeetingSlot();
const MONDAY_SLOT = buildMeetingSlot({ id: "monday", starts_at: "2026-06-08T19:00:00+09:00" });

async function openSheet(slots: MeetingSlot[]) {
  mockOperation("getMessagesTab", buildMessagesTab());
  mockOperation("listOpenSlots", slots);
  await renderApp(buildParentAccount());
  await openScreen("Tabs", { screen: "Messages" });
  await pressControl("Book Meeting");
}

async function requestTakenSlot(remainingSlots: MeetingSlot[]) {
  await pressControl("18:30", "radio");
  mockOperation("requestMeeting", buildErrorResponse(409, { message: "Slot just taken" }));
  mockOperation("listOpenSlots", remainingSlots);
  await pressControl("Request Fri 5 June, 18:30");
  await screen.findByText("Slot just taken");
}

test("the request has the selected slot and the note", async () => {
  const requests = mockOperation("requestMeeting", buildMeeting());
  await openSheet([FRIDAY_SLOT, MONDAY_SLOT]);

  await pressControl("Mon 8 June", "radio");
  await pressControl("19:00", "radio");
  await enterText(NOTE_LABEL, "Loops");
  await pressControl("Request Mon 8 June, 19:00");

  await screen.findByText(/^Request sent/);
  expect(requests).toMatchObject([
    { pathParameters: { slot_id: "monday" }, body: { student_id: "mina", note: "Loops" } },
  ]);
});

test("selecting another date clears the selected time", async () => {
  await openSheet([FRIDAY_SLOT, MONDAY_SLOT]);
  await pressControl("18:30", "radio");

  await pressControl("Mon 8 June", "radio");
  await pressControl("Request meeting");

  expect(await screen.findByText("Choose a time.")).toBeOnTheScreen();
});

test("a slot that was just taken is not requested again", async () => {
  await openSheet([FRIDAY_SLOT, MONDAY_SLOT]);
  await requestTakenSlot([MONDAY_SLOT]);
  await screen.findByRole("radio", { name: "19:00" });

  await pressControl("Request meeting");

  expect(await screen.findByText("Choose a time.")).toBeOnTheScreen();
});

test("a conflict keeps the note", async () => {
  await openSheet([FRIDAY_SLOT, MONDAY_SLOT]);
  await enterText(NOTE_LABEL, "Loops");

  await requestTakenSlot([MONDAY_SLOT]);

  await screen.findByRole("radio", { name: "19:00" });
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue("Loops");
});

test("the conflict message stays when no slot remains", async () => {
  await openSheet([FRIDAY_SLOT]);

  await requestTakenSlot([]);

  await screen.findByText("No open times right now");
  expect(screen.getByText("Slot just taken")).toBeOnTheScreen();
});

test("without open slots the parent can call the academy", async () => {
  await openSheet([]);

  expect(await screen.findByRole("button", { name: "Call the academy" })).toBeOnTheScreen();
});

test("closing the sheet keeps the note", async () => {
  await openSheet([FRIDAY_SLOT]);
  await enterText(NOTE_LABEL, "Loops");

  await pressControl("Close");
  await pressControl("Book Meeting");

  expect(await screen.findByLabelText(NOTE_LABEL)).toHaveDisplayValue("Loops");
});

test("times name the teacher if the child has several", async () => {
  await openSheet([
    FRIDAY_SLOT,
    buildMeetingSlot({ id: "other", teacher_id: "priya", teacher_name: "Priya Nair" }),
  ]);

  expect(await screen.findByRole("radio", { name: "18:30 · Priya Nair" })).toBeOnTheScreen();
});

test("the next month shows the times of its first open date", async () => {
  await openSheet([
    FRIDAY_SLOT,
    buildMeetingSlot({ id: "july", starts_at: "2026-07-03T10:00:00+09:00" }),
  ]);

  await pressControl("Next month");

  expect(await screen.findByRole("radio", { name: "10:00" })).toBeOnTheScreen();
});

test("a failed refetch of the feedback keeps the sheet and its note", async () => {
  await openSheet([FRIDAY_SLOT]);
  await enterText(NOTE_LABEL, "Loops");
  mockOperation("getMessagesTab", buildErrorResponse(500));

  await refetchScreen();

  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue("Loops");
});

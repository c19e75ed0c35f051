import { screen } from "@testing-library/react-native";

import type { Meeting } from "@/services/generated/api.schemas";
import { mockOperation } from "@/testing/apiServer";
import { buildParentAccount } from "@/testing/builders/accounts";
import { buildMessagesTab } from "@/testing/builders/conversations";
import { buildMeeting } from "@/testing/builders/meetings";
import { openScreen, pressControl, renderApp } from "@/testing/renderApp";
import { emitEvent } from "@/testing/socketServer";

function mockMeeting(overrides: Partial<Meeting>) {
  const meetings = { meetings: [buildMeeting(overrides)], latest_alert: null };
  mockOperation("getMessagesTab", buildMessagesTab({ meetings }));
}

async function renderMeeting(overrides: Partial<Meeting> = {}) {
  mockMeeting(overrides);
  const adapters = await renderApp(buildParentAccount());
  await openScreen("Tabs", { screen: "Messages" });
  await screen.findByText("Meeting with Daniel Oh");
  return adapters;
}

test("a confirmation arrives live", async () => {
  await renderMeeting();

  mockMeeting({ status: "confirmed" });
  await emitEvent("user:grace", "meeting.changed");

  expect(await screen.findByText("Confirmed")).toBeOnTheScreen();
});

test("within 24 hours the card names the academy's phone number", async () => {
  await renderMeeting({ parent_can_cancel: false });

  expect(screen.getByText(/call the academy on 02-555-0134/)).toBeOnTheScreen();
});

test("within 24 hours Call the academy replaces Cancel", async () => {
  await renderMeeting({ parent_can_cancel: false });

  expect(screen.getByRole("button", { name: "Call the academy" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Cancel" })).not.toBeOnTheScreen();
});

test("a declined request is labelled Declined", async () => {
  await renderMeeting({ status: "cancelled", is_declined: true });

  expect(screen.getByText("Declined")).toBeOnTheScreen();
});

test("a cancelled meeting has no actions", async () => {
  await renderMeeting({ status: "cancelled" });

  expect(screen.queryAllByRole("button", { name: /^(Cancel|Add to calendar)$/ })).toEqual([]);
});

test("Add to calendar creates an event at the meeting's instant", async () => {
  const { calendar } = await renderMeeting({ status: "confirmed" });

  await pressControl("Add to calendar");

  await screen.findByText("Added to your calendar");
  expect(calendar.addEvent).toHaveBeenCalledWith({
    title: "Parent–teacher meeting with Daniel Oh",
    location: "Maple Coding Academy",
    startDate: new Date("2026-06-05T09:30:00Z"),
    endDate: new Date("2026-06-05T09:50:00Z"),
  });
});

test("a denied calendar permission is explained", async () => {
  const { calendar } = await renderMeeting({ status: "confirmed" });
  jest.mocked(calendar.addEvent).mockResolvedValue("denied");

  await pressControl("Add to calendar");

  expect(await screen.findByText(/^Calendar access is off/)).toBeOnTheScreen();
});

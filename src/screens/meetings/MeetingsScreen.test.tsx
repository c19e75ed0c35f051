import { act, fireEvent, screen } from "@testing-library/react-native";

import type { Meeting } from "@/services/generated/api.schemas";
import { queryClient } from "@/services/queryClient";
import { buildErrorResponse, mockOperation } from "@/testing/apiServer";
import { buildStaffAccount } from "@/testing/builders/accounts";
import { buildMeeting } from "@/testing/builders/meetings";
import { openScreen, pressControl, renderApp } from "@/testing/renderApp";

async function renderSchedule(meetings: Meeting[]) {
  mockOperation("listMeetingSlots", { results: meetings, next_cursor: null });
  await renderApp(buildStaffAccount("teacher"));
  await openScreen("Meetings");
}

test("declining names the student whose request was shown", async () => {
  const requests = mockOperation(
    "cancelMeeting",
    buildMeeting({ status: "cancelled", is_declined: true }),
  );
  await renderSchedule([buildMeeting()]);

  await pressControl("Decline");
  await pressControl("Decline request");

  await screen.findByText("Request declined");
  expect(requests).toMatchObject([
    { pathParameters: { slot_id: "friday" }, body: { student_id: "mina" } },
  ]);
});

test("a rejected confirmation shows the reason", async () => {
  const message = "This meeting was already cancelled.";
  mockOperation("confirmMeeting", buildErrorResponse(409, { message }));
  await renderSchedule([buildMeeting()]);

  await pressControl("Confirm");

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test("a teacher without a class sees why no times can be offered", async () => {
  mockOperation("listClasses", []);
  await renderSchedule([]);

  await pressControl("Offer times");

  expect(await screen.findByText("You don’t teach a class yet")).toBeOnTheScreen();
});

describe("when the next request moves to the position of a confirmed one", () => {
  afterEach(() => jest.useRealTimers());

  test("a second tap does not confirm it", async () => {
    const nextRequest = buildMeeting({ id: "monday", student_name: "Leo Kim" });
    await renderSchedule([buildMeeting(), nextRequest]);
    await screen.findByText("Leo Kim");
    jest.useFakeTimers();
    act(() => {
      const feed = { pages: [{ results: [nextRequest], next_cursor: null }], pageParams: [""] };
      queryClient.setQueriesData({ queryKey: ["meeting-schedule"] }, feed);
      jest.advanceTimersByTime(0);
    });

    fireEvent.press(screen.getByRole("button", { name: "Confirm" }));

    expect(queryClient.isMutating()).toBe(0);
  });
});

import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

import { buildErrorResponse, mockOperation } from "@/testing/apiServer";
import { buildStaffAccount } from "@/testing/builders/accounts";
import { openScreen, renderApp } from "@/testing/renderApp";

const SWITCH_VALUE_PROP = Platform.select({ ios: "value", android: "on" });

function findMeetingsSwitch() {
  return screen.findByLabelText("Meetings");
}

beforeEach(async () => {
  mockOperation("listNotificationPreferences", [{ type: "meeting", enabled: true }]);
  await renderApp(buildStaffAccount("teacher"));
  await openScreen("NotificationSettings");
});

test("only the toggles of the user's role are shown", async () => {
  await findMeetingsSwitch();

  expect(screen.queryByLabelText("Teacher feedback")).not.toBeOnTheScreen();
});

test("a change is saved at once", async () => {
  const requests = mockOperation("setNotificationPreference", ({ body }) => body);

  await fireEventAsync(await findMeetingsSwitch(), "valueChange", false);

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(requests[0].body).toEqual({ type: "meeting", enabled: false });
});

test("a failed save restores the toggle", async () => {
  mockOperation("setNotificationPreference", buildErrorResponse(500, { message: "Not saved." }));

  await fireEventAsync(await findMeetingsSwitch(), "valueChange", false);

  await screen.findByText("Not saved.");
  await waitFor(() =>
    expect(screen.getByLabelText("Meetings")).toHaveProp(SWITCH_VALUE_PROP, true),
  );
});

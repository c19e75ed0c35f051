import { screen, waitFor } from "@testing-library/react-native";

import type { Account } from "@/services/generated/api.schemas";
import { mockOperation } from "@/testing/apiServer";
import { buildChild, buildParentAccount, buildStaffAccount } from "@/testing/builders/accounts";
import { buildHome } from "@/testing/builders/progress";
import { createFakeAdapters } from "@/testing/fakeAdapters";
import { createFakePush } from "@/testing/fakePush";
import { openScreen, pressControl, renderApp, restartApp } from "@/testing/renderApp";

const PROMPT_TITLE = "Know right away";
const BANNER_TEXT = "Notifications are off. Alerts still appear in the Notices tab.";

async function renderWithPush(account: Account, options?: Parameters<typeof createFakePush>[0]) {
  const adapters = { ...createFakeAdapters(), push: createFakePush(options) };
  mockOperation("getHome", buildHome());
  await renderApp(account, adapters);
  return adapters;
}

test.each([
  ["a consented parent", buildParentAccount()],
  ["a teacher", buildStaffAccount("teacher")],
])("%s sees the reason before the system's prompt", async (_description, account) => {
  const { push } = await renderWithPush(account, { permission: "requestable" });

  await screen.findByText(PROMPT_TITLE);
  expect(push.requestPermission).not.toHaveBeenCalled();
});

test("a parent without consent is not prompted", async () => {
  const requests = mockOperation("unregisterPushDevice");
  const account = buildParentAccount({ children: [buildChild({ consent_status: "withdrawn" })] });

  await renderWithPush(account, { permission: "requestable" });

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
});

test("granting permission registers the device", async () => {
  const requests = mockOperation("registerPushDevice");
  await renderWithPush(buildParentAccount(), { permission: "requestable" });

  await pressControl("Turn on notifications");

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(requests[0].body).toEqual({ token: "first-token", platform: "ios" });
});

test("denying permission shows the banner that opens Notices", async () => {
  await renderWithPush(buildParentAccount(), { permission: "requestable", promptResult: "denied" });

  await pressControl("Turn on notifications");
  await screen.findByText(BANNER_TEXT);
  await pressControl("Open Notices");

  expect(await screen.findByRole("tab", { name: /Notices/, selected: true })).toBeOnTheScreen();
});

test("a dismissed prompt does not return after a restart", async () => {
  const adapters = await renderWithPush(buildParentAccount(), { permission: "requestable" });
  await pressControl("Not now");
  await screen.findByText(BANNER_TEXT);

  await restartApp(adapters);

  await screen.findByText(BANNER_TEXT);
  expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
});

test("Turn on opens the system settings after a denial", async () => {
  mockOperation("listNotificationPreferences", []);
  const { push } = await renderWithPush(buildParentAccount(), { permission: "denied" });
  await openScreen("NotificationSettings");

  await pressControl("Turn on");

  await waitFor(() => expect(push.openSystemSettings).toHaveBeenCalled());
});

test("signing out invalidates the phone's token", async () => {
  mockOperation("deleteSession");
  const { push } = await renderWithPush(buildParentAccount());
  await openScreen("Settings");

  await pressControl("Sign out");
  await screen.findByText("Sign out?");
  await pressControl("Sign out");

  await waitFor(() => expect(push.unregisterDevice).toHaveBeenCalled());
});

import type { Page } from "@playwright/test";

import { getControl, pressControl } from "../support/actions";
import { test } from "../support/fixtures";
import { resetPushPermission } from "../support/pushes";
import { captureQueryStates, captureScreen } from "./capture";
import { getSeededSession } from "./seededSessions";

async function openNotificationSettings(page: Page) {
  await pressControl(page, "Settings");
  await pressControl(page, /^Notifications/);
}

test("parent push permission", async ({ openApp }) => {
  const page = await openApp(getSeededSession("parent"));
  await resetPushPermission(page);
  await getControl(page, "Turn on notifications").waitFor();
  await captureScreen(page, "push-prompt-parent");

  await pressControl(page, "Not now");
  await getControl(page, "Open Notices").waitFor();
  await captureScreen(page, "push-disabled-banner");
});

test("staff push permission", async ({ openApp }) => {
  const page = await openApp(getSeededSession("admin"));
  await resetPushPermission(page);
  await getControl(page, "Turn on notifications").waitFor();
  await captureScreen(page, "push-prompt-staff");

  await pressControl(page, "Not now");
  await openNotificationSettings(page);
  await captureScreen(page, "notification-settings-staff");
});

test("notification settings", async ({ openApp }) => {
  const page = await openApp(getSeededSession("parent"));
  await openNotificationSettings(page);
  await captureScreen(page, "notification-settings");

  await captureQueryStates(page, "notification-settings", /notification-preferences$/, () =>
    openNotificationSettings(page),
  );
});

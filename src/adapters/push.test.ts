import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { push } from "./push";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addPushTokenListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ type: "android", data: "fcm-token" })),
  getLastNotificationResponse: jest.fn(() => null),
  getNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const [foregroundHandler] = notifications.setNotificationHandler.mock.lastCall;
const TAP_RESPONSE = { notification: { request: { content: { data: { type: "late" } } } } };

beforeEach(() => jest.clearAllMocks());

test.each([
  ["granted", true, "granted"],
  ["undetermined", true, "requestable"],
  ["denied", true, "requestable"],
  ["denied", false, "denied"],
])("status %s with canAskAgain %s is %s", async (status, canAskAgain, expectedPermission) => {
  notifications.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });

  expect(await push.getPermission()).toBe(expectedPermission);
});

test.each([
  { state: "blocked", importance: 2, expectedOnAndroid: "denied" },
  { state: "silent", importance: 4, expectedOnAndroid: "granted" },
])(
  "a $state channel is $expectedOnAndroid on Android",
  async ({ importance, expectedOnAndroid }) => {
    notifications.getPermissionsAsync.mockResolvedValue({ status: "granted", canAskAgain: true });
    notifications.getNotificationChannelAsync.mockResolvedValueOnce({ id: "alerts", importance });

    expect(await push.getPermission()).toBe(
      Platform.select({ android: expectedOnAndroid, ios: "granted" }),
    );
  },
);

test("the channel is created on Android only", async () => {
  await push.requestPermission();

  const channelIds = notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.select({ android: ["alerts"], ios: [] }));
});

test("getDevice returns the native token with its platform", async () => {
  expect(await push.getDevice()).toEqual({ token: "fcm-token", platform: "android" });
});

test("a changed token reaches the listener", () => {
  const listener = jest.fn();
  push.subscribeToTokenChanges(listener);

  notifications.addPushTokenListener.mock.lastCall[0]({ type: "ios", data: "apns-token" });

  expect(listener).toHaveBeenCalledWith({ token: "apns-token", platform: "ios" });
});

test("a push is shown in the foreground", async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test("a tap passes its link data to the listener", () => {
  const listener = jest.fn();
  push.subscribeToTaps(listener);

  notifications.addNotificationResponseReceivedListener.mock.lastCall[0](TAP_RESPONSE);

  expect(listener).toHaveBeenCalledWith({ type: "late" });
});

test("the tap that launched the app reaches only the first subscription", () => {
  const listener = jest.fn();
  notifications.getLastNotificationResponse.mockReturnValue(TAP_RESPONSE);
  notifications.clearLastNotificationResponse.mockImplementation(() => {
    notifications.getLastNotificationResponse.mockReturnValue(null);
  });

  push.subscribeToTaps(listener);
  push.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[{ type: "late" }]]);
});

test("unregisterDevice removes delivered pushes even if the token cannot be deleted", async () => {
  notifications.unregisterForNotificationsAsync.mockRejectedValue(new Error("Network error."));

  await push.unregisterDevice();

  expect(notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

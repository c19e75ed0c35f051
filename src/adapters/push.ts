import { t } from "@lingui/core/macro";
import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

import type { PushDeviceInput } from "@/services/generated/api.schemas";

/** "requestable" means not granted while the system can still show its prompt. */
export type PushPermission = "granted" | "requestable" | "denied";

type Unsubscribe = () => void;

export interface Push {
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<void>;
  openSystemSettings: () => Promise<void>;
  getDevice: () => Promise<PushDeviceInput>;
  subscribeToTokenChanges: (listener: (device: PushDeviceInput) => void) => Unsubscribe;
  /** Passes the link data of each tapped push, including the one that launched the app. */
  subscribeToTaps: (listener: (link: unknown) => void) => Unsubscribe;
  /** Invalidates the token and removes the delivered pushes from the phone. */
  unregisterDevice: () => Promise<void>;
}

// The `defaultChannel` in app.config.ts.
const ANDROID_CHANNEL_ID = "alerts";

// Without a handler, a push that arrives in the foreground is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const push: Push = {
  async getPermission() {
    // Android reports "denied" even before the first prompt, so `canAskAgain` decides.
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === "granted") {
      return (await isAndroidChannelBlocked()) ? "denied" : "granted";
    }
    return canAskAgain ? "requestable" : "denied";
  },

  async requestPermission() {
    await createAndroidChannel();
    await Notifications.requestPermissionsAsync();
  },

  openSystemSettings: () => Linking.openSettings(),

  async getDevice() {
    await createAndroidChannel();
    return buildPushDevice(await Notifications.getDevicePushTokenAsync());
  },

  subscribeToTokenChanges(listener) {
    const subscription = Notifications.addPushTokenListener((token) =>
      listener(buildPushDevice(token)),
    );
    return () => subscription.remove();
  },

  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse) {
      // Clear the stored tap response, or the next subscription would handle the same tap again.
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      handleResponse(launchResponse);
    }
    return () => subscription.remove();
  },

  async unregisterDevice() {
    // A failure is tolerable: the server deletes the device together with its session.
    await Promise.allSettled([
      Notifications.dismissAllNotificationsAsync(),
      Notifications.unregisterForNotificationsAsync(),
    ]);
  },
};

/** The permission stays granted if the user turns off only the channel. */
async function isAndroidChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== "android") {
    return false;
  }
  const channel = await Notifications.getNotificationChannelAsync(ANDROID_CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: t`Alerts and notices`,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

function buildPushDevice(token: Notifications.DevicePushToken): PushDeviceInput {
  return { token: token.data, platform: token.type === "ios" ? "ios" : "android" };
}

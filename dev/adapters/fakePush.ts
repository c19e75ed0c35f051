import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import type { Push } from "@/adapters/push";

// Holds "requestable" or "denied". Without this item, permission is granted.
const PERMISSION_ITEM = "push-permission";
// Holds the link data, as JSON, of a push that launches the app.
const TAPPED_PUSH_ITEM = "tapped-push";

/** Registers a device with the server, whose fake gateway lists its pushes at `/dev/pushes`. */
export const fakePush: Push = {
  async getPermission() {
    const permission = await AsyncStorage.getItem(PERMISSION_ITEM);
    return permission === "requestable" || permission === "denied" ? permission : "granted";
  },
  requestPermission: () => AsyncStorage.removeItem(PERMISSION_ITEM),
  openSystemSettings: () => AsyncStorage.removeItem(PERMISSION_ITEM),
  getDevice: async () => ({ token: randomUUID(), platform: "ios" }),
  subscribeToTokenChanges: () => () => {},
  subscribeToTaps(listener) {
    void consumeTappedPush(listener);
    return () => {};
  },
  unregisterDevice: async () => {},
};

async function consumeTappedPush(listener: (link: unknown) => void): Promise<void> {
  const link = await AsyncStorage.getItem(TAPPED_PUSH_ITEM);
  if (link !== null) {
    await AsyncStorage.removeItem(TAPPED_PUSH_ITEM);
    listener(JSON.parse(link));
  }
}

import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

// Excludes the values from backups that are restored to another device.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
// Uninstalling clears AsyncStorage but not the iOS keychain. An item without its marker in
// AsyncStorage therefore belongs to a previous installation.
const MARKER_PREFIX = "secure-item:";

export const secureStorage: SecureStorage = {
  async getItem(key) {
    if ((await AsyncStorage.getItem(MARKER_PREFIX + key)) === null) {
      await SecureStore.deleteItemAsync(key, OPTIONS);
      return null;
    }
    return SecureStore.getItemAsync(key, OPTIONS);
  },

  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, OPTIONS);
    await AsyncStorage.setItem(MARKER_PREFIX + key, "true");
  },

  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};

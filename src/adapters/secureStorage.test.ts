import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

import { secureStorage } from "./secureStorage";

jest.mock("expo-secure-store", () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this-device-only",
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

beforeEach(() => secureStorage.setItem("session-token", "secret"));

test("a stored item can be read", async () => {
  expect(await secureStorage.getItem("session-token")).toBe("secret");
});

test("a removed item reads as null", async () => {
  await secureStorage.removeItem("session-token");

  expect(await secureStorage.getItem("session-token")).toBeNull();
});

test("an item of a previous installation reads as null", async () => {
  await AsyncStorage.clear();

  expect(await secureStorage.getItem("session-token")).toBeNull();
});

test("an item is not restored to another device", () => {
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith("session-token", "secret", {
    keychainAccessible: "this-device-only",
  });
});

import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

import { secureStorage } from "./secureStorage";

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

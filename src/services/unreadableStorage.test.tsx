import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import { cipher } from "@/adapters/cipher";
import { closeApp } from "@/testing/appState";
import { buildStaffAccount } from "@/testing/builders/accounts";
import { createFakeAdapters } from "@/testing/fakeAdapters";
import { renderApp, restartApp } from "@/testing/renderApp";

import { encryptedStorage } from "./encryptedStorage";

let adapters;

beforeEach(async () => {
  adapters = await renderApp(buildStaffAccount("teacher"), { ...createFakeAdapters(), cipher });
  await closeApp();
});

function makeKeyUnreadable() {
  const { getItem } = adapters.secureStorage;
  adapters.secureStorage.getItem = (key) =>
    key === "storage-encryption-key"
      ? Promise.reject(new Error("Could not decrypt."))
      : getItem(key);
}

test.each([
  ["undecryptable drafts", () => AsyncStorage.setItem("encrypted:grading-drafts", "AAAA")],
  ["drafts that are not JSON", () => encryptedStorage.setItem("grading-drafts", "{}\0")],
  ["an undecryptable cache", () => AsyncStorage.setItem("encrypted:queries", "AAAA")],
  ["a missing encryption key", () => adapters.secureStorage.removeItem("storage-encryption-key")],
  ["an unreadable encryption key", makeKeyUnreadable],
])("the session is restored despite %s", async (_description, corruptStorage) => {
  await corruptStorage();

  await restartApp(adapters);

  expect(await screen.findByRole("tab", { name: "Grading" })).toBeOnTheScreen();
});

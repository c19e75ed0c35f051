import { registerRootComponent } from "expo";

function mockMissingNativeModule(packageName: string): never {
  throw new Error(`Expo Go cannot load ${packageName}.`);
}

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
// Expo Go has this native module, but the Android preset has no mock for it.
jest.mock("@react-native-community/datetimepicker", () => jest.fn());
// Node has these parts of Intl.
jest.mock("@/i18n/polyfills", () => ({}));
jest.mock("expo-calendar", () => mockMissingNativeModule("expo-calendar"));
jest.mock("expo-notifications", () => mockMissingNativeModule("expo-notifications"));
jest.mock("react-native-passkeys", () => mockMissingNativeModule("react-native-passkeys"));

test("the development entry loads without the native modules that Expo Go lacks", () => {
  jest.requireActual("./index");

  expect(registerRootComponent).toHaveBeenCalledTimes(1);
});

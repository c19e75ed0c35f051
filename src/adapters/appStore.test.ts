import { Linking, Platform } from "react-native";

import { appStore } from "./appStore";

jest.mock("expo-constants", () => {
  process.env.APP_STORE_URL = "https://apps.apple.com/app/id1234567890";
  return { expoConfig: jest.requireActual("../../app.config").default };
});

test("the listing opens in the platform's store", async () => {
  const expectedUrl = Platform.select({
    ios: "https://apps.apple.com/app/id1234567890",
    android: "https://play.google.com/store/apps/details?id=app.codetrail.mobile",
  });

  await appStore.openListing();

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

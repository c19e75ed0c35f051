import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { buildParentAccount } from "@/testing/builders/accounts";
import { openScreen, pressControl, renderApp } from "@/testing/renderApp";

async function renderSettings(phoneNumber: string) {
  const { academy } = buildParentAccount();
  await renderApp(buildParentAccount({ academy: { ...academy, phone_number: phoneNumber } }));
  await openScreen("Settings");
  await screen.findByRole("heading", { name: "Children" });
}

test.each([
  ["(02) 555-0134", "tel:025550134"],
  ["+44 (0)20 7946 0134", "tel:+442079460134"],
])("%s is dialled as %s", async (phoneNumber, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await renderSettings(phoneNumber);

  await pressControl("Call the academy");

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

test("a device without a dialer shows the number", async () => {
  jest.spyOn(Linking, "openURL").mockRejectedValue(new Error("Unsupported URL"));
  await renderSettings("02-555-0134");

  await pressControl("Call the academy");

  expect(await screen.findByText(/The number is 02-555-0134/)).toBeOnTheScreen();
});

test("an academy without a phone number has no call button", async () => {
  await renderSettings("");

  expect(screen.queryByRole("button", { name: "Call the academy" })).not.toBeOnTheScreen();
});

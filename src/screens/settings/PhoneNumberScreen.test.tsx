import { screen } from "@testing-library/react-native";

import { buildErrorResponse, mockOperation } from "@/testing/apiServer";
import { buildParentAccount } from "@/testing/builders/accounts";
import { enterText, openScreen, pressControl, renderApp } from "@/testing/renderApp";

/** Later requests for the account fail, so Settings shows only what the write has cached. */
async function openPhoneNumberForm(phoneNumber: string | null) {
  await renderApp(buildParentAccount({ phone_number: phoneNumber }));
  await openScreen("Settings");
  await pressControl(/phone number/i);
  mockOperation("getAccount", buildErrorResponse(500));
}

test("a saved number is shown as the server formats it", async () => {
  mockOperation("saveGuardianPhone", { phone_number: "010-1234-5678" });
  await openPhoneNumberForm(null);

  await enterText("Your phone number", "01012345678");
  await pressControl("Save");

  expect(await screen.findByText("010-1234-5678")).toBeOnTheScreen();
});

test("a removed number leaves Settings", async () => {
  mockOperation("deleteGuardianPhone");
  await openPhoneNumberForm("010-1234-5678");

  await pressControl("Remove number");
  await pressControl("Remove");

  expect(await screen.findByText("Add your phone number")).toBeOnTheScreen();
});

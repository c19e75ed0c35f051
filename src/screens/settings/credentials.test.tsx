import { screen } from "@testing-library/react-native";

import { buildErrorResponse, mockOperation } from "@/testing/apiServer";
import { buildParentAccount } from "@/testing/builders/accounts";
import { buildPasskey } from "@/testing/builders/passkeys";
import { enterText, openScreen, pressControl, renderApp } from "@/testing/renderApp";

const NEW_EMAIL = "grace.new@example.com";
const PASSKEY = buildPasskey();

beforeEach(async () => {
  await renderApp(buildParentAccount());
  await openScreen("Settings");
});

async function submitNewEmail(email) {
  await pressControl(/^E-mail address/);
  await enterText("New e-mail address", email);
  await pressControl("E-mail me a code");
}

test("the code for a change goes to the new address", async () => {
  const requests = mockOperation("requestEmailCode");

  await submitNewEmail(NEW_EMAIL);

  await screen.findByText("Check your e-mail");
  expect(requests[0].body).toEqual({ email: NEW_EMAIL, purpose: "email_change" });
});

test("the current address is refused as the new one", async () => {
  await submitNewEmail("Grace@example.com");

  expect(await screen.findByText("This is already your address.")).toBeOnTheScreen();
});

test("a wrong code is shown at its field", async () => {
  mockOperation("requestEmailCode");
  mockOperation(
    "changeEmail",
    buildErrorResponse(422, { fields: { code: "That code is wrong." } }),
  );
  await submitNewEmail(NEW_EMAIL);

  await enterText("Address change code", "123456");

  expect(await screen.findByText("That code is wrong.")).toBeOnTheScreen();
});

test.each([
  ["Sign them out", [], "false"],
  ["Sign out, keep passkeys", [PASSKEY], "false"],
  ["Sign out, remove passkeys", [PASSKEY], "true"],
])("“%s” signs out the other devices", async (label, passkeys, expectedValue) => {
  mockOperation("listPasskeys", passkeys);
  const requests = mockOperation("deleteOtherSessions");

  await pressControl(/^Sign out other phones/);
  await pressControl(label);

  await screen.findByText(/^Your other phones are signed out/);
  expect(requests.map(({ query }) => query)).toEqual([{ deletes_passkeys: expectedValue }]);
});

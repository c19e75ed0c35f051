import { screen } from "@testing-library/react-native";

import { buildErrorResponse, disconnectApiServer, mockOperation } from "@/testing/apiServer";
import { buildNewAccount } from "@/testing/builders/accounts";
import { enterText, pressControl, renderApp } from "@/testing/renderApp";

async function submitEmail(email = "grace@example.com") {
  await renderApp(null);
  await enterText("E-mail address", email);
  await pressControl("E-mail me a code");
}

async function enterCode(code: string) {
  mockOperation("requestEmailCode");
  await submitEmail();
  await enterText("Sign-in code", code);
}

test("an invalid address shows an inline error", async () => {
  await submitEmail("grace");

  expect(await screen.findByText("Enter a valid e-mail address.")).toBeOnTheScreen();
});

test("a complete code signs in without a tap", async () => {
  mockOperation("verifyEmailCode", { token: "session-token" });
  mockOperation("getAccount", buildNewAccount());

  await enterCode("123 456");

  expect(await screen.findByRole("heading", { name: "Welcome" })).toBeOnTheScreen();
});

test("an incomplete code is not sent", async () => {
  const requests = mockOperation("verifyEmailCode", { token: "session-token" });
  await enterCode("12345");

  await pressControl("Sign in");

  await screen.findByText("Enter the 6-digit code.");
  expect(requests).toEqual([]);
});

test.each([
  [401, "That code is wrong or has expired."],
  [429, "Too many wrong tries. Please ask for a new code."],
])("status %i shows its message and keeps the code", async (status, message) => {
  mockOperation("verifyEmailCode", buildErrorResponse(status, { message }));

  await enterCode("123456");

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText("Sign-in code")).toHaveDisplayValue("123456");
});

test("the retry banner repeats a request that found the server unreachable", async () => {
  disconnectApiServer();
  await submitEmail();
  await screen.findByText(/We can’t reach Codetrail/);
  mockOperation("requestEmailCode");

  await pressControl("Try again");

  expect(await screen.findByRole("heading", { name: "Check your e-mail" })).toBeOnTheScreen();
});

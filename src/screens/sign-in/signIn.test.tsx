import { screen } from "@testing-library/react-native";

import { buildErrorResponse, disconnectApiServer, mockOperation } from "@/testing/apiServer";
import { buildNewAccount } from "@/testing/builders/accounts";
import { enterText, pressControl, renderApp } from "@/testing/renderApp";

async function submitEmail(email = "grace@example.com") {
  await renderApp(null);
  await enterText("E-mail address", email);
  await pressControl("E-mail me a code");
}

async function submitCode(code: string) {
  mockOperation("requestEmailCode");
  await submitEmail();
  await enterText("Sign-in code", code);
  await pressControl("Sign in");
}

test("an invalid address shows an inline error", async () => {
  await submitEmail("grace");

  expect(await screen.findByText("Enter a valid e-mail address.")).toBeOnTheScreen();
});

test("a valid code opens Welcome for a new account", async () => {
  mockOperation("verifyEmailCode", { token: "session-token" });
  mockOperation("getAccount", buildNewAccount());

  await submitCode("123 456");

  expect(await screen.findByRole("heading", { name: "Welcome" })).toBeOnTheScreen();
});

test.each([
  [401, "That code is wrong or has expired."],
  [429, "Too many wrong tries. Please ask for a new code."],
])("status %i shows its message and keeps the code", async (status, message) => {
  mockOperation("verifyEmailCode", buildErrorResponse(status, { message }));

  await submitCode("123456");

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

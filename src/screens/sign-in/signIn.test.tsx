import { act, screen } from "@testing-library/react-native";

import { probeServer } from "@/services/serverProbe";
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

test("a code can be entered after another request was refused", async () => {
  mockOperation("requestEmailCode", buildErrorResponse(429, { message: "Too many attempts." }));
  const requests = mockOperation("verifyEmailCode", { token: "session-token" });
  mockOperation("getAccount", buildNewAccount());
  await submitEmail();
  await screen.findByText("Too many attempts.");

  await pressControl("I have a sign-in code");
  await enterText("Sign-in code", "123456");

  await screen.findByRole("heading", { name: "Welcome" });
  expect(requests).toMatchObject([{ body: { email: "grace@example.com", code: "123456" } }]);
});

test("I have a sign-in code requests no new code", async () => {
  const requests = mockOperation("requestEmailCode");
  await renderApp(null);
  await enterText("E-mail address", "grace@example.com");

  await pressControl("I have a sign-in code");

  await screen.findByLabelText("Sign-in code");
  expect(requests).toEqual([]);
});

describe("after a new code failed at the mail server", () => {
  const message = "We couldn’t send the e-mail. Please try again.";

  beforeEach(async () => {
    await enterCode("");
    const response = buildErrorResponse(503, { code: "email_delivery_failed", message });
    mockOperation("requestEmailCode", response);
    await pressControl("Send a new code");
    await screen.findByText(message);
  });

  test("the app is not offline", () => {
    expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen();
  });

  test("signing in hides the error", async () => {
    mockOperation("verifyEmailCode", { token: "session-token" });
    mockOperation("getAccount", buildNewAccount());

    await enterText("Sign-in code", "123456");

    await screen.findByRole("heading", { name: "Welcome" });
    expect(screen.queryByText(message)).not.toBeOnTheScreen();
  });
});

test("a new code clears the error of the previous one", async () => {
  mockOperation("verifyEmailCode", buildErrorResponse(429, { message: "Too many wrong tries." }));
  await enterCode("123456");
  await screen.findByText("Too many wrong tries.");

  await pressControl("Send a new code");

  await screen.findByText("We sent you a new code.");
  expect(screen.queryByText("Too many wrong tries.")).not.toBeOnTheScreen();
});

test("a reconnection replaces the unreachable error", async () => {
  disconnectApiServer();
  await submitEmail();
  await screen.findByText(/We can’t reach Codetrail/);
  mockOperation("getHealth");

  await act(probeServer);

  expect(await screen.findByText(/^You’re back online/)).toBeOnTheScreen();
});

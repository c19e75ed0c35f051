import { screen, waitFor } from "@testing-library/react-native";

import { MissingBiometricsError } from "@/adapters/passkeyErrors";
import { buildErrorResponse, mockOperation } from "@/testing/apiServer";
import { buildNewAccount } from "@/testing/builders/accounts";
import {
  buildPasskey,
  buildRegistrationOptions,
  buildSignInOptions,
} from "@/testing/builders/passkeys";
import { enterText, pressControl, renderApp } from "@/testing/renderApp";

const CREDENTIAL = { id: "credential-id" };

async function renderSignIn() {
  mockOperation("getAccount", buildNewAccount());
  mockOperation("claimPasskeyOffer", { should_offer: true });
  mockOperation("createPasskeySignInOptions", buildSignInOptions());
  mockOperation("createPasskeyRegistrationOptions", buildRegistrationOptions());
  const { passkeyAuthenticator } = await renderApp(null);
  jest.mocked(passkeyAuthenticator.isAvailable).mockResolvedValue(true);
  return jest.mocked(passkeyAuthenticator);
}

async function signInWithCode() {
  mockOperation("requestEmailCode");
  mockOperation("verifyEmailCode", { token: "session-token" });
  await enterText("E-mail address", "grace@example.com");
  await pressControl("E-mail me a code");
  await enterText("Sign-in code", "123456");
}

function findWelcomeHeading() {
  return screen.findByRole("heading", { name: "Welcome" });
}

test("cancelling the system dialog shows no error", async () => {
  const authenticator = await renderSignIn();

  await pressControl("Use a passkey");

  await waitFor(() => expect(authenticator.getCredential).toHaveBeenCalled());
  await screen.findByRole("button", { name: "Use a passkey", disabled: false });
  expect(screen.queryByText("Try again")).not.toBeOnTheScreen();
});

test("a phone without a passkey suggests an e-mail code", async () => {
  const authenticator = await renderSignIn();
  authenticator.getCredential.mockRejectedValue(new Error("NoCredentials"));

  await pressControl("Use a passkey");

  expect(await screen.findByText(/Sign in with an e-mail code/)).toBeOnTheScreen();
});

test("signing in without biometrics names the cause", async () => {
  const authenticator = await renderSignIn();
  authenticator.getCredential.mockRejectedValue(new MissingBiometricsError());

  await pressControl("Use a passkey");

  expect(await screen.findByText(/^Passkeys need Face ID or Touch ID/)).toBeOnTheScreen();
});

test("adding a passkey without biometrics names the cause", async () => {
  const authenticator = await renderSignIn();
  authenticator.createCredential.mockRejectedValue(new MissingBiometricsError());
  await signInWithCode();

  await pressControl("Add a passkey");

  expect(await screen.findByText(/^Passkeys need Face ID or Touch ID/)).toBeOnTheScreen();
});

test("a rejected passkey shows the server's message", async () => {
  const authenticator = await renderSignIn();
  authenticator.getCredential.mockResolvedValue(CREDENTIAL);
  mockOperation("verifyPasskey", buildErrorResponse(401, { message: "That passkey didn’t work." }));

  await pressControl("Use a passkey");

  expect(await screen.findByText("That passkey didn’t work.")).toBeOnTheScreen();
});

test("declining the offer continues to Welcome", async () => {
  await renderSignIn();
  await signInWithCode();

  await pressControl("Not now");

  expect(await findWelcomeHeading()).toBeOnTheScreen();
});

test("accepting the offer registers a passkey under the device's name", async () => {
  const authenticator = await renderSignIn();
  authenticator.createCredential.mockResolvedValue(CREDENTIAL);
  const requests = mockOperation("registerPasskey", buildPasskey());
  await signInWithCode();

  await pressControl("Add a passkey");

  await findWelcomeHeading();
  expect(requests[0].body).toEqual({ name: "iPhone", credential: CREDENTIAL });
});

test("a failed offer request does not fail the sign-in", async () => {
  await renderSignIn();
  mockOperation("claimPasskeyOffer", buildErrorResponse(500));

  await signInWithCode();

  expect(await findWelcomeHeading()).toBeOnTheScreen();
});

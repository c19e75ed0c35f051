import { screen } from "@testing-library/react-native";

import { buildErrorResponse, mockOperation } from "@/testing/apiServer";
import { buildNewAccount } from "@/testing/builders/accounts";
import { openScreen, pressControl, renderApp, restartApp } from "@/testing/renderApp";
import { emitEvent } from "@/testing/socketServer";

test("the session survives a restart", async () => {
  const adapters = await renderApp(buildNewAccount());

  await restartApp(adapters);

  expect(await screen.findByRole("heading", { name: "Welcome" })).toBeOnTheScreen();
});

test("sign-out deletes the session on the server", async () => {
  const requests = mockOperation("deleteSession");
  await renderApp(buildNewAccount());
  await openScreen("Settings");

  await pressControl("Sign out");
  await screen.findByText("Sign out?");
  await pressControl("Sign out");

  await screen.findByRole("heading", { name: "Sign in" });
  expect(requests).toHaveLength(1);
});

test("a 401 response ends the session", async () => {
  await renderApp(buildNewAccount());
  mockOperation("getAccount", buildErrorResponse(401));

  await emitEvent("user:grace", "account.changed");

  expect(await screen.findByRole("heading", { name: "Sign in" })).toBeOnTheScreen();
});

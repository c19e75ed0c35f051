import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";

import { buildErrorResponse, disconnectApiServer, mockOperation } from "@/testing/apiServer";
import { buildChild, buildParentAccount } from "@/testing/builders/accounts";
import { buildHome } from "@/testing/builders/progress";
import { openScreen, pressControl, renderApp, restartApp } from "@/testing/renderApp";
import { emitEvent } from "@/testing/socketServer";
import { readStoredCache, waitForStoredText } from "@/testing/storage";

import { startSession } from "./session";

const FIRST_FAMILY_TEXT = /Grace|Mina|Python/;

let adapters;

beforeEach(async () => {
  mockOperation("getHome", buildHome());
  adapters = await renderApp(buildParentAccount());
  await waitForStoredText("Python Beginner");
});

async function signOut() {
  await openScreen("Settings");
  await pressControl("Sign out");
  await screen.findByText("Sign out?");
  await pressControl("Sign out");
  await screen.findByRole("heading", { name: "Sign in" });
}

async function signOutOffline() {
  disconnectApiServer();
  const requests = mockOperation("deleteSession", () => Response.error());
  await signOut();
  await waitFor(() => expect(requests).toHaveLength(1));
}

function waitForNoPendingToken() {
  return waitFor(async () =>
    expect(await adapters.secureStorage.getItem("pending-sign-outs")).toBeNull(),
  );
}

test("the session persists after a restart", async () => {
  await restartApp(adapters);

  expect(await screen.findByText("Mina Park")).toBeOnTheScreen();
});

test("sign-out deletes the session on the server", async () => {
  const requests = mockOperation("deleteSession");

  await signOut();

  await waitFor(() => expect(requests).toHaveLength(1));
});

test("sign-out deletes the copies of picked files", async () => {
  await signOut();

  expect(adapters.filePicker.deleteCopies).toHaveBeenCalled();
});

test("an offline sign-out reaches the server after reconnection", async () => {
  await signOutOffline();

  const requests = mockOperation("deleteSession");
  mockOperation("getHealth");

  await waitForNoPendingToken();
  expect(requests).toHaveLength(1);
});

test("an offline sign-out reaches the server at the next start", async () => {
  await signOutOffline();
  const requests = mockOperation("deleteSession");

  await restartApp(adapters);

  await waitForNoPendingToken();
  expect(requests).toHaveLength(1);
});

test("a 401 for a pending sign-out does not end the next session", async () => {
  await signOutOffline();
  mockOperation("deleteSession", buildErrorResponse(401));
  mockOperation("getAccount", buildParentAccount());

  await startSession("next-token", adapters);

  await waitForNoPendingToken();
  expect(await adapters.secureStorage.getItem("session-token")).toBe("next-token");
});

test("a 401 response ends the session", async () => {
  mockOperation("getAccount", buildErrorResponse(401));

  await emitEvent("user:grace", "account.changed");

  expect(await screen.findByRole("heading", { name: "Sign in" })).toBeOnTheScreen();
});

test("a 401 response clears the cache", async () => {
  mockOperation("getAccount", buildErrorResponse(401));

  await emitEvent("user:grace", "account.changed");

  await screen.findByRole("heading", { name: "Sign in" });
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
});

test("the next parent on the phone finds nothing of the first while offline", async () => {
  mockOperation("deleteSession");
  await signOut();
  const children = [buildChild({ id: "ava", name: "Ava Chen" })];
  mockOperation(
    "getAccount",
    buildParentAccount({ id: "wei", display_name: "Wei Chen", children }),
  );
  mockOperation("getHome", buildHome({ courses: [] }));
  await startSession("next-token", adapters);
  await waitForStoredText("Ava Chen");

  disconnectApiServer();
  await restartApp(adapters);

  await screen.findByText("Ava Chen");
  expect(screen.queryByText(FIRST_FAMILY_TEXT)).not.toBeOnTheScreen();
  expect(await readStoredCache()).not.toMatch(FIRST_FAMILY_TEXT);
});

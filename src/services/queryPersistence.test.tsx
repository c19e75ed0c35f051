import AsyncStorage from "@react-native-async-storage/async-storage";
import { renderAsync, screen, waitFor } from "@testing-library/react-native";

import { App } from "@/App";
import {
  buildErrorResponse,
  buildProxyResponse,
  createDeferredReply,
  disconnectApiServer,
  mockOperation,
} from "@/testing/apiServer";
import { closeApp } from "@/testing/appState";
import { buildChild, buildParentAccount } from "@/testing/builders/accounts";
import { buildMessagesTab } from "@/testing/builders/conversations";
import { buildEnrolledCourse, buildFeedbackMessage, buildHome } from "@/testing/builders/progress";
import { openScreen, pressControl, renderApp, restartApp } from "@/testing/renderApp";
import { getServerUrl } from "@/testing/httpServer";
import { emitEvent } from "@/testing/socketServer";
import { readStoredCache, waitForStoredText } from "@/testing/storage";

import { encryptedStorage } from "./encryptedStorage";

const DAY_MS = 24 * 60 * 60 * 1000;
const JUN = buildChild({ id: "jun", name: "Jun Park" });
const HOMES = {
  mina: buildHome(),
  jun: buildHome({ courses: [{ ...buildEnrolledCourse(), title: "Kids IT" }] }),
};

let adapters;

beforeEach(async () => {
  mockOperation("getHome", ({ pathParameters }) => HOMES[pathParameters.student_id]);
  mockOperation("getMessagesTab", ({ pathParameters }) =>
    buildMessagesTab({
      results: [buildFeedbackMessage({ comment: `Well done, ${pathParameters.student_id}` })],
    }),
  );
  adapters = await renderApp(buildParentAccount({ children: [buildChild(), JUN] }));
  await Promise.all(["Python Beginner", "Kids IT", "Well done, jun"].map(waitForStoredText));
});

async function restartOffline() {
  disconnectApiServer();
  await restartApp(adapters);
}

/** Makes the next start read a cache whose queries were all updated at `updatedAt`. */
async function backdateStoredCache(updatedAt: number) {
  const cache = JSON.parse(await readStoredCache());
  cache.clientState.queries.forEach((query) => (query.state.dataUpdatedAt = updatedAt));
  jest.spyOn(encryptedStorage, "getItem").mockResolvedValueOnce(JSON.stringify(cache));
}

async function unlinkFirstChild() {
  mockOperation("getAccount", buildParentAccount({ children: [JUN], student_numbers: {} }));
  mockOperation("getHome", buildProxyResponse(503));
  await emitEvent("user:grace", "account.changed");
  await screen.findByText("Jun Park");
}

test("a cold start without a network shows the cached Home", async () => {
  await restartOffline();

  await screen.findByText(/^Offline — updated/);
  expect(screen.getByText("Python Beginner")).toBeOnTheScreen();
});

test("a cold start shows the cached Home before any response", async () => {
  const { getReply, resolveReply } = createDeferredReply();
  mockOperation("getAccount", getReply);
  mockOperation("getHome", getReply);

  await restartApp(adapters);

  expect(await screen.findByText("Python Beginner")).toBeOnTheScreen();
  // A timeout would have shown this banner.
  expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen();

  // A request that stays pending would time out during a later test.
  resolveReply(buildProxyResponse(503));
  await screen.findByText(/^Offline/);
});

test("an unopened tab of the second child is available offline", async () => {
  await restartOffline();

  await pressControl(/Switch child/);
  await pressControl(/Jun Park/, "radio");
  await pressControl(/Messages/, "tab");

  expect(await screen.findByText("Well done, jun")).toBeOnTheScreen();
});

test("storage holds no plain text", async () => {
  const items = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(JSON.stringify(items)).not.toMatch(/Mina|Python/);
});

test("the banner adds the date for a cache that is 13 days old", async () => {
  await backdateStoredCache(Date.now() - 13 * DAY_MS);

  await restartOffline();

  expect(await screen.findByText(/^Offline — updated \w+ \d+ \w+, \d\d:\d\d$/)).toBeOnTheScreen();
});

test("a cache that is over 14 days old is cleared", async () => {
  await backdateStoredCache(Date.now() - 14 * DAY_MS - 1);
  disconnectApiServer();

  await closeApp();
  await renderAsync(<App apiUrl={getServerUrl()} adapters={adapters} />);

  await screen.findByText("We couldn’t load your account");
  await waitFor(async () => expect(await readStoredCache()).not.toContain("Mina"));
});

test("data that the server rejected is not shown offline", async () => {
  mockOperation("getHome", buildErrorResponse(404, { message: "Not available." }));
  await emitEvent("user:grace", "account.changed");
  await screen.findByText("Not available.");

  disconnectApiServer();
  await pressControl("Try again");

  expect(await screen.findByText("Check your connection and try again.")).toBeOnTheScreen();
});

test("unlinking clears only that child's part of the cache", async () => {
  await unlinkFirstChild();

  await waitFor(async () => expect(await readStoredCache()).not.toMatch(/mina|Python Beginner/i));
  expect(await readStoredCache()).toContain("Kids IT");
});

test("unlinking deletes the downloaded files", async () => {
  adapters.sharing.deleteSharedFiles.mockClear();

  await unlinkFirstChild();

  await waitFor(() => expect(adapters.sharing.deleteSharedFiles).toHaveBeenCalled());
});

test("withdrawal clears the child's part even if the connection drops right after it", async () => {
  mockOperation("withdrawConsent", disconnectApiServer);
  await openScreen("Settings");

  await pressControl("Withdraw consent for Mina Park");
  await screen.findByText("Withdraw consent for Mina Park?");
  await pressControl("Withdraw consent");

  await waitFor(async () => expect(await readStoredCache()).not.toContain("Python Beginner"));
});

import { addEventListener } from "@react-native-community/netinfo";
import { screen, waitFor } from "@testing-library/react-native";

import { buildErrorResponse, disconnectApiServer, mockOperation } from "@/testing/apiServer";
import { buildParentAccount } from "@/testing/builders/accounts";
import { buildAttendanceDay, buildTimestamp } from "@/testing/builders/attendance";
import { buildEnrolledCourse, buildHome } from "@/testing/builders/progress";
import { openScreen, renderApp, waitForQueries } from "@/testing/renderApp";
import { emitEvent } from "@/testing/socketServer";

import { getHealth } from "./generated/api";
import { httpClient } from "./httpClient";
import { queryClient } from "./queryClient";

const OFFLINE_BANNER = /^Offline — updated/;

beforeEach(async () => {
  mockOperation("getHome", buildHome());
  await renderApp(buildParentAccount());
  await screen.findByText("40%");
});

function triggerRefetch() {
  return emitEvent("student:mina", "progress.updated");
}

async function startOutage() {
  disconnectApiServer();
  await triggerRefetch();
  await screen.findByText(OFFLINE_BANNER);
}

function endOutage() {
  mockOperation("getHealth");
  mockOperation("getAccount", buildParentAccount());
  mockOperation("getHome", buildHome({ courses: [buildEnrolledCourse({ percent: 50 })] }));
}

function reportNetworks(...types: string[]) {
  const [listener] = jest.mocked(addEventListener).mock.lastCall;
  types.forEach((type) => listener({ type, isConnected: type !== "none" }));
}

test("the loss of the network shows the offline banner", async () => {
  disconnectApiServer();

  reportNetworks("wifi", "none");

  expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
});

test("only a change of the network sends a probe", async () => {
  const probes = mockOperation("getHealth");

  reportNetworks("wifi", "wifi", "cellular");

  await waitFor(() => expect(probes).toHaveLength(1));
});

test("requests have a timeout of 15 seconds", async () => {
  const timeouts = [];
  httpClient.interceptors.request.use((config) => {
    timeouts.push(config.timeout);
    return config;
  });

  await triggerRefetch();

  await waitFor(() => expect(new Set(timeouts)).toEqual(new Set([15_000])));
});

test("a database outage shows the cached data as offline", async () => {
  for (const operationName of ["getHealth", "getAccount", "getHome"]) {
    mockOperation(operationName, buildErrorResponse(503, { code: "database_unavailable" }));
  }

  await triggerRefetch();

  await screen.findByText(OFFLINE_BANNER);
  expect(screen.getByText("40%")).toBeOnTheScreen();
});

test("a server error shows the cached data with its age", async () => {
  mockOperation("getHome", buildErrorResponse(500));

  await triggerRefetch();

  await screen.findByText(/^Couldn’t refresh — updated/);
  expect(screen.getByText("40%")).toBeOnTheScreen();
});

test("a status whose refetches have failed for over 5 minutes is not shown as live", async () => {
  await waitForQueries();
  mockOperation("getHome", buildErrorResponse(500));
  const today = buildAttendanceDay({ status: "present", arrived_at: buildTimestamp("15:56") });
  const home = buildHome({ current_status: { today, next_lesson: null } });
  queryClient.setQueryData(["home", "mina"], home, { updatedAt: Date.now() - 6 * 60_000 });

  await triggerRefetch();

  expect(await screen.findByText(/^Last known/)).toBeOnTheScreen();
});

test.each([403, 404])("status %d shows an error instead of cached data", async (status) => {
  mockOperation("getHome", buildErrorResponse(status));

  await triggerRefetch();

  await screen.findByText("We couldn’t load Mina Park’s progress");
  expect(screen.queryByText("40%")).not.toBeOnTheScreen();
});

test("a write is disabled during an outage", async () => {
  await startOutage();

  await openScreen("Settings");

  expect(await screen.findByRole("button", { name: /^Withdraw consent/ })).toBeDisabled();
});

test("the screen refetches by itself after an outage", async () => {
  await startOutage();

  endOutage();

  await screen.findByText("50%");
  expect(screen.queryByText(OFFLINE_BANNER)).not.toBeOnTheScreen();
});

test("the screen also refetches if another request detects the end of the outage", async () => {
  await startOutage();

  endOutage();
  await getHealth();

  expect(await screen.findByText("50%")).toBeOnTheScreen();
});

import { screen, waitFor } from "@testing-library/react-native";

import { createDeferredReply, mockOperation } from "@/testing/apiServer";
import { buildChild, buildParentAccount } from "@/testing/builders/accounts";
import { buildEnrolledCourse, buildHome } from "@/testing/builders/progress";
import { renderApp } from "@/testing/renderApp";
import { acknowledgeJoin, disconnectSocket, emitEvent } from "@/testing/socketServer";

const UPDATED_HOME = buildHome({ courses: [buildEnrolledCourse({ percent: 50 })] });

test("an event during the first load is not lost", async () => {
  const { getReply, resolveReply } = createDeferredReply();
  const homeRequests = mockOperation("getHome", getReply);
  await renderApp(buildParentAccount());
  await waitFor(() => expect(homeRequests).toHaveLength(1));
  mockOperation("getHome", UPDATED_HOME);
  const accountRequests = mockOperation("getAccount", buildParentAccount());

  await emitEvent("student:mina", "progress.updated");
  await waitFor(() => expect(accountRequests).toHaveLength(1));
  resolveReply(buildHome());

  expect(await screen.findByText("50%")).toBeOnTheScreen();
});

test("the app joins a child's room once consent is renewed", async () => {
  mockOperation("getHome", buildHome());
  await renderApp(buildParentAccount({ children: [buildChild({ consent_status: "withdrawn" })] }));
  mockOperation("getAccount", buildParentAccount());
  await emitEvent("user:grace", "account.changed");
  await screen.findByText("40%");
  mockOperation("getHome", UPDATED_HOME);

  await emitEvent("student:mina", "progress.updated");

  expect(await screen.findByText("50%")).toBeOnTheScreen();
});

test("the app reconnects after the server disconnects it", async () => {
  mockOperation("getHome", buildHome());
  await renderApp(buildParentAccount());
  await screen.findByText("40%");
  const homeRequests = mockOperation("getHome", buildHome());
  await disconnectSocket("student:mina");
  await waitFor(() => expect(homeRequests).toHaveLength(1));
  mockOperation("getHome", UPDATED_HOME);

  await emitEvent("student:mina", "progress.updated");

  expect(await screen.findByText("50%")).toBeOnTheScreen();
});

test("the visible screen is refetched once a room is joined", async () => {
  mockOperation("getHome", buildHome());
  await renderApp(buildParentAccount());
  await screen.findByText("40%");
  mockOperation("getHome", UPDATED_HOME);

  await acknowledgeJoin("student:mina");

  expect(await screen.findByText("50%")).toBeOnTheScreen();
});

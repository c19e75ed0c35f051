import { createFakePush } from "@/testing/fakePush";

import { httpClient } from "./httpClient";
import { startPushRegistration } from "./pushRegistration";

const sendRequest = jest.spyOn(httpClient, "request");

function listRequests() {
  return sendRequest.mock.calls.map(([{ method, data }]) => [method, data?.token]);
}

async function startRegistration({ isEnabled }: { isEnabled: boolean }) {
  const push = createFakePush();
  const stopRegistration = startPushRegistration(push, { isEnabled });
  await jest.advanceTimersByTimeAsync(0);
  return { push, stopRegistration };
}

beforeEach(() => {
  jest.useFakeTimers();
  sendRequest.mockReset().mockResolvedValue({});
});

afterEach(() => jest.useRealTimers());

test("each distinct token is registered once", async () => {
  const { push } = await startRegistration({ isEnabled: true });

  push.changeToken("first-token");
  push.changeToken("second-token");

  expect(listRequests()).toEqual([
    ["PUT", "first-token"],
    ["PUT", "second-token"],
  ]);
});

test("without permission the device is removed", async () => {
  await startRegistration({ isEnabled: false });

  expect(listRequests()).toEqual([["DELETE", undefined]]);
});

test("a failed registration is retried until it succeeds", async () => {
  sendRequest.mockRejectedValueOnce(new Error("Network error."));
  await startRegistration({ isEnabled: true });

  await jest.advanceTimersByTimeAsync(120_000);

  expect(sendRequest).toHaveBeenCalledTimes(2);
});

test("no retry follows the end of the session", async () => {
  sendRequest.mockRejectedValue(new Error("Network error."));
  const { stopRegistration } = await startRegistration({ isEnabled: true });

  stopRegistration();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

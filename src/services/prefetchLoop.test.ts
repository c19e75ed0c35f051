import { markServerReachable, markServerUnreachable } from "@/state/connectionStore";

import { startPrefetchLoop } from "./prefetchLoop";

let prefetch: jest.Mock;

beforeEach(() => {
  jest.useFakeTimers();
  prefetch = jest.fn().mockResolvedValue(null);
});

afterEach(() => jest.useRealTimers());

test("a prefetch runs again after 5 minutes", async () => {
  startPrefetchLoop([prefetch]);

  await jest.advanceTimersByTimeAsync(5 * 60_000);

  expect(prefetch).toHaveBeenCalledTimes(2);
});

test("a failed prefetch does not prevent the next one", async () => {
  startPrefetchLoop([() => Promise.reject(new Error("Failed.")), prefetch]);

  await jest.advanceTimersByTimeAsync(0);

  expect(prefetch).toHaveBeenCalledTimes(1);
});

test("a prefetch that an outage prevented runs 10 seconds later", async () => {
  markServerUnreachable();
  startPrefetchLoop([prefetch]);
  await jest.advanceTimersByTimeAsync(0);

  markServerReachable();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(prefetch).toHaveBeenCalledTimes(1);
});

test("the delay of a prevented prefetch doubles while the outage lasts", async () => {
  markServerUnreachable();
  startPrefetchLoop([prefetch]);
  await jest.advanceTimersByTimeAsync(10_000);

  markServerReachable();
  await jest.advanceTimersByTimeAsync(19_000);

  expect(prefetch).not.toHaveBeenCalled();
});

test("a loop that is stopped during a prefetch starts no other", async () => {
  const stopLoop = startPrefetchLoop([async () => stopLoop(), prefetch]);

  await jest.advanceTimersByTimeAsync(5 * 60_000);

  expect(prefetch).not.toHaveBeenCalled();
});

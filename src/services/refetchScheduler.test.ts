import { QueryObserver } from "@tanstack/react-query";

import { queryClient } from "./queryClient";
import { cancelScheduledRefetch, scheduleRefetch } from "./refetchScheduler";

const RESPONSE_DELAY_MS = 2_000;

let queryFn: jest.Mock;
let unsubscribe: () => void;

beforeEach(() => {
  jest.useFakeTimers();
  queryFn = jest.fn(() => new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS, "new")));
  const options = { queryKey: ["students"], queryFn, initialData: "old", staleTime: Infinity };
  unsubscribe = new QueryObserver(queryClient, options).subscribe(() => undefined);
});

afterEach(() => {
  unsubscribe();
  cancelScheduledRefetch();
  jest.useRealTimers();
});

async function scheduleRefetchEverySecond(count: number) {
  for (let index = 0; index < count; index += 1) {
    scheduleRefetch({});
    await jest.advanceTimersByTimeAsync(1_000);
  }
}

test("the events of one write cause one request", async () => {
  scheduleRefetch({});
  await jest.advanceTimersByTimeAsync(100);
  scheduleRefetch({});

  await jest.advanceTimersByTimeAsync(10_000);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test("no request starts before the delay", async () => {
  scheduleRefetch({}, 20_000);

  await jest.advanceTimersByTimeAsync(20_000);

  expect(queryFn).not.toHaveBeenCalled();
});

test.each([
  [0, 20_000],
  [20_000, 0],
])("of the delays %d and %d ms, the shorter applies", async (firstDelayMs, secondDelayMs) => {
  scheduleRefetch({}, firstDelayMs);
  scheduleRefetch({}, secondDelayMs);

  await jest.advanceTimersByTimeAsync(250);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test("a refetch that matches no query does not advance a delayed one", async () => {
  scheduleRefetch({}, 20_000);
  scheduleRefetch({ queryKey: ["home"] });

  await jest.advanceTimersByTimeAsync(20_000);

  expect(queryFn).not.toHaveBeenCalled();
});

test("a response is shown while events arrive faster than responses", async () => {
  await scheduleRefetchEverySecond(4);

  expect(queryClient.getQueryData(["students"])).toBe("new");
});

test("a stream of events refetches a slow query 3 seconds after each response", async () => {
  await scheduleRefetchEverySecond(10);

  expect(queryFn).toHaveBeenCalledTimes(2);
});

test("an event during the cooldown causes a request after it", async () => {
  scheduleRefetch({});
  await jest.advanceTimersByTimeAsync(3_000);

  scheduleRefetch({});
  await jest.advanceTimersByTimeAsync(2_250);

  expect(queryFn).toHaveBeenCalledTimes(2);
});

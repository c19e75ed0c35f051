import { markServerUnreachable, useConnectionStore } from "@/state/connectionStore";

import { repeatDuringOutages } from "./serverProbe";

let probeTimes: number[];
let stopProbes: () => void;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, "random").mockReturnValue(0);
  probeTimes = [];
  stopProbes = repeatDuringOutages(() => probeTimes.push(Date.now()));
});

afterEach(() => {
  stopProbes();
  jest.mocked(Math.random).mockRestore();
  jest.useRealTimers();
});

function endOutage() {
  useConnectionStore.setState({ needsRefetch: false });
}

test("the delay between probes doubles up to 30 seconds", () => {
  markServerUnreachable();

  jest.advanceTimersByTime(90_000);

  expect(probeTimes).toEqual([4_000, 12_000, 28_000, 58_000, 88_000]);
});

test("jitter shortens a delay", () => {
  jest.mocked(Math.random).mockReturnValue(0.5);
  markServerUnreachable();

  jest.advanceTimersByTime(4_000);

  expect(probeTimes).toEqual([3_000]);
});

test("no probe follows the end of an outage", () => {
  markServerUnreachable();

  endOutage();
  jest.advanceTimersByTime(60_000);

  expect(probeTimes).toEqual([]);
});

test("another outage starts with the shortest delay", () => {
  markServerUnreachable();
  jest.advanceTimersByTime(12_000);
  endOutage();

  markServerUnreachable();
  jest.advanceTimersByTime(4_000);

  expect(probeTimes).toEqual([4_000, 12_000, 16_000]);
});

import { act, renderHook } from "@testing-library/react-native";

import { useVisitMutation } from "@/queries/keypad";
import { buildVisit } from "@/testing/builders/kiosks";

import { useNumberEntry } from "./useNumberEntry";

jest.mock("@/queries/keypad", () => ({ useVisitMutation: jest.fn() }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderEntry(digits: string, { state = "expected", isPending = false } = {}) {
  const mutate = (_, { onSuccess }) => onSuccess(buildVisit(state));
  useVisitMutation.mockReturnValue({ mutate, isPending });
  const { result } = renderHook(() => useNumberEntry(4));
  for (const digit of digits) {
    act(() => result.current.appendDigit(digit));
  }
  return result;
}

function advanceClock(milliseconds: number) {
  act(() => jest.advanceTimersByTime(milliseconds));
}

test("an unfinished number is cleared after 10 seconds", () => {
  const entry = renderEntry("57");

  advanceClock(10_000);

  expect(entry.current.digits).toBe("");
});

test("each digit restarts the timeout", () => {
  const entry = renderEntry("5");
  advanceClock(9_000);

  act(() => entry.current.appendDigit("7"));
  advanceClock(9_000);

  expect(entry.current.digits).toBe("57");
});

test.each([
  ["expected", 10_000],
  ["just_arrived", 5_000],
])("the name of a visit that is %s is cleared after %d ms", (state, timeout) => {
  const entry = renderEntry("5724", { state });

  advanceClock(timeout);

  expect(entry.current.visit).toBeUndefined();
});

test("the number is kept during a request", () => {
  const entry = renderEntry("5724", { isPending: true });

  advanceClock(15_000);

  expect(entry.current.digits).toBe("5724");
});

test("a digit after the last is ignored", () => {
  expect(renderEntry("57244").current.digits).toBe("5724");
});

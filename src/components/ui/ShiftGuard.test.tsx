import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Button } from "react-native";

import { ShiftGuard } from "./ShiftGuard";

const onPress = jest.fn();

function List({ names }) {
  return (
    <ShiftGuard>
      {names.map((name) => (
        <Button key={name} title={name} onPress={() => onPress(name)} />
      ))}
    </ShiftGuard>
  );
}

function changeList(names) {
  render(<List names={["Ava", "Leo", "Zoe"]} />);
  screen.rerender(<List names={names} />);
}

/** Presses every row, and returns the names of those that responded. */
function pressAllRows() {
  screen.getAllByRole("button").forEach((button) => fireEvent.press(button));
  return onPress.mock.calls.flat();
}

beforeEach(() => {
  jest.useFakeTimers();
  onPress.mockClear();
});

afterEach(() => jest.useRealTimers());

test.each([
  ["a removal", ["Ava", "Zoe"], ["Ava"]],
  ["an insertion", ["Ava", "Jun", "Leo", "Zoe"], ["Ava"]],
  ["an addition at the end", ["Ava", "Leo", "Zoe", "Jun"], ["Ava", "Leo", "Zoe", "Jun"]],
])("after %s, only rows that replace no other respond", (_description, names, expectedNames) => {
  changeList(names);

  expect(pressAllRows()).toEqual(expectedNames);
});

test("a moved row responds again after half a second", () => {
  changeList(["Zoe"]);

  act(() => jest.advanceTimersByTime(500));

  expect(pressAllRows()).toEqual(["Zoe"]);
});

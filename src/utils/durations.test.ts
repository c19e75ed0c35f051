import { formatDuration } from "./durations";

test.each([
  [0, "0m"],
  [45, "45m"],
  [120, "2h"],
  [1300, "21h 40m"],
])("%i minutes are formatted as %s", (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

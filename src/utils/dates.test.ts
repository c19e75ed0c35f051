import { convertToAcademyTime, formatDay, formatTime, getUtcOffsetMinutes } from "./dates";

test("a time is formatted in the offset of its timestamp", () => {
  expect(formatTime("2026-08-01T08:55:00+09:00")).toBe("08:55");
});

test("a day is formatted in the offset of its timestamp", () => {
  expect(formatDay("2026-08-01T08:55:00+09:00")).toBe("Sat 1 August");
});

test.each([
  ["2026-06-01T15:00:00.999999+09:00", 540],
  ["2026-06-01T15:00:00-02:30", -150],
  ["2026-06-01T15:00:00Z", 0],
])("the UTC offset of %s is %i minutes", (timestamp, expectedMinutes) => {
  expect(getUtcOffsetMinutes(timestamp)).toBe(expectedMinutes);
});

test("an instant is converted to the academy's local time", () => {
  expect(convertToAcademyTime(Date.parse("2026-07-31T23:55:00Z"), 540)).toBe("2026-08-01T08:55:00");
});

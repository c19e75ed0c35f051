import {
  convertToAcademyTime,
  formatDay,
  formatRecentDay,
  formatShortDate,
  formatTime,
  getUtcOffsetMinutes,
} from "./dates";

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

test.each([
  ["2025-12-31", "Wed 31 December 2025"],
  ["2026-01-01", "Thu 1 January"],
  ["2027-01-01", "Fri 1 January 2027"],
])("in 2026, the day %s is formatted as %s", (date, expectedText) => {
  expect(formatDay(date)).toBe(expectedText);
});

test.each([
  ["2025-12-31", "31 Dec 2025"],
  ["2026-01-01", "1 Jan"],
])("in 2026, the short form of %s is %s", (date, expectedText) => {
  expect(formatShortDate(date)).toBe(expectedText);
});

test.each([
  ["2026-06-08", "Today"],
  ["2026-06-07", "Yesterday"],
  ["2026-06-02", "Tuesday"],
  ["2026-06-01", "Mon 1 June"],
])("on Monday 8 June, the recent day %s is %s", (date, expectedText) => {
  expect(formatRecentDay(date, "2026-06-08")).toBe(expectedText);
});

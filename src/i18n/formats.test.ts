import { useLanguageStore } from "@/state/languageStore";
import { formatClockTimeRange, formatDay, formatShortWeekday, formatTime } from "@/utils/dates";
import { formatDuration } from "@/utils/durations";
import { formatMonth } from "@/utils/months";
import { formatList } from "@/utils/text";

beforeEach(() => useLanguageStore.setState({ chosenLanguage: "ko" }));

test("a Korean day has its weekday after the date", () => {
  expect(formatDay("2026-06-01")).toBe("6월 1일(월)");
});

test("a Korean weekday without a date is not abbreviated", () => {
  expect(formatShortWeekday("2026-06-01")).toBe("월요일");
});

test("a Korean month starts with its year", () => {
  expect(formatMonth("2026-06")).toBe("2026년 6월");
});

test("a Korean time has the 12-hour clock, with a no-break space", () => {
  expect(formatTime("2026-06-01T16:05:00+09:00")).toBe("오후\u{a0}4:05");
});

test.each([
  ["16:00", "17:30", "오후\u{a0}4:00~5:30"],
  ["11:00", "12:30", "오전\u{a0}11:00~오후\u{a0}12:30"],
])("the Korean range from %s to %s is %s", (startTime, endTime, expected) => {
  expect(formatClockTimeRange(startTime, endTime)).toBe(expected);
});

test("a Korean duration has Korean units", () => {
  expect(formatDuration(100)).toBe("1시간 40분");
});

test("a Korean list has no conjunction, whose form would depend on an item", () => {
  expect(formatList(["민아", "Leo", "서준"])).toBe("민아, Leo, 서준");
});

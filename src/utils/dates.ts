import { t } from "@lingui/core/macro";
import dayjs, { type Dayjs, extend } from "dayjs";
import utc from "dayjs/plugin/utc";

extend(utc);

const LOCAL_TIMESTAMP_LENGTH = "YYYY-MM-DDTHH:mm:ss".length;
export const DAYS_PER_WEEK = 7;
const ARBITRARY_DATE = "2001-01-01";

/**
 * Parses an API date or timestamp as the academy's local time, whatever the phone's time zone.
 * The server sends timestamps with the academy's UTC offset, so the offset can be discarded.
 */
export function parseAcademyTime(value: string): Dayjs {
  return dayjs.utc(value.slice(0, LOCAL_TIMESTAMP_LENGTH));
}

export function getUtcOffsetMinutes(timestamp: string): number {
  return Math.round(parseAcademyTime(timestamp).diff(timestamp, "minute", true));
}

export function convertToAcademyTime(epochMilliseconds: number, utcOffsetMinutes: number): string {
  return dayjs.utc(epochMilliseconds).add(utcOffsetMinutes, "minute").format("YYYY-MM-DDTHH:mm:ss");
}

export function isInCurrentYear(value: string): boolean {
  return parseAcademyTime(value).year() === dayjs(Date.now()).year();
}

/** Returns, for example, "2026-06-01". */
export function formatIsoDate(value: string): string {
  return parseAcademyTime(value).format("YYYY-MM-DD");
}

/** Returns the API's time of day, such as "16:05", in every language. */
export function formatIsoTime(timestamp: string): string {
  return parseAcademyTime(timestamp).format("HH:mm");
}

/** Returns, for example, "16:05". */
export function formatTime(timestamp: string): string {
  return parseAcademyTime(timestamp).format(getTimeFormat());
}

export function uses24HourClock(): boolean {
  return getTimeFormat().includes("H");
}

/** Returns, for example, "16:00 – 18:00". */
export function formatTimeRange(startTimestamp: string, endTimestamp: string): string {
  const start = formatTime(startTimestamp);
  const shortFormat = t({ message: "HH:mm", context: "Day.js format without AM or PM" });
  const end =
    isBeforeNoon(startTimestamp) === isBeforeNoon(endTimestamp)
      ? parseAcademyTime(endTimestamp).format(shortFormat)
      : formatTime(endTimestamp);
  return formatRange(start, end);
}

/** Formats an API time of day, which is "HH:mm", as `formatTime` does. */
export function formatClockTime(time: string): string {
  return formatTime(`${ARBITRARY_DATE}T${time}`);
}

export function formatClockTimeRange(startTime: string, endTime: string): string {
  return formatTimeRange(`${ARBITRARY_DATE}T${startTime}`, `${ARBITRARY_DATE}T${endTime}`);
}

/** Joins two formatted dates or times. */
export function formatRange(start: string, end: string): string {
  return t`${start} – ${end}`;
}

/** Returns, for example, "Monday". */
export function formatWeekday(value: string): string {
  return parseAcademyTime(value).format("dddd");
}

/** Returns, for example, "Mon". Korean has the full name, because "월" alone also means "month". */
export function formatShortWeekday(value: string): string {
  return parseAcademyTime(value).format(t({ message: "ddd", context: "Day.js format" }));
}

/** Returns, for example, "Monday 16:05". */
export function formatWeekdayAndTime(timestamp: string): string {
  return parseAcademyTime(timestamp).format(t({ message: "dddd HH:mm", context: "Day.js format" }));
}

/** Returns, for example, "Mon 1 June", or "Mon 1 June 2026" in another year. */
export function formatDay(value: string): string {
  const format = isInCurrentYear(value)
    ? t({ message: "ddd D MMMM", context: "Day.js format" })
    : t({ message: "ddd D MMMM YYYY", context: "Day.js format" });
  return parseAcademyTime(value).format(format);
}

/** Returns, for example, "1 Jun", or "1 Jun 2026" in another year. */
export function formatShortDate(value: string): string {
  const format = isInCurrentYear(value)
    ? t({ message: "D MMM", context: "Day.js format" })
    : t({ message: "D MMM YYYY", context: "Day.js format" });
  return parseAcademyTime(value).format(format);
}

/** Returns, for example, "Mon 1 June, 16:05". */
export function formatDayAndTime(timestamp: string): string {
  const day = formatDay(timestamp);
  const time = formatTime(timestamp);
  return t`${day}, ${time}`;
}

/** Returns, for example, "1 June 2026". */
export function formatFullDate(value: string): string {
  return parseAcademyTime(value).format(t({ message: "D MMMM YYYY", context: "Day.js format" }));
}

/** Returns "Today" or, for example, "Mon 1 June". */
export function formatRelativeDay(date: string, today: string): string {
  return date === today ? t`Today` : formatDay(date);
}

/** Like `formatRelativeDay`, but "Yesterday" or, for example, "Monday" for the last six days. */
export function formatRecentDay(date: string, today: string): string {
  const dayCount = countDaysBetween(date, today);
  if (dayCount < 1 || dayCount >= DAYS_PER_WEEK) {
    return formatRelativeDay(date, today);
  }
  return dayCount === 1 ? t`Yesterday` : formatWeekday(date);
}

/** Returns "Today", a weekday such as "Mon" for the last six days, or else, for example, "1 Jun". */
export function formatShortRecentDay(date: string, today: string): string {
  if (date === today) {
    return t`Today`;
  }
  const isWithinWeek = countDaysBetween(date, today) < DAYS_PER_WEEK;
  return isWithinWeek ? formatShortWeekday(date) : formatShortDate(date);
}

/** Returns "16:05" for a timestamp of `today`, or else, for example, "Mon 1 June, 16:05". */
export function formatRelativeTime(timestamp: string, today: string): string {
  return formatIsoDate(timestamp) === today ? formatTime(timestamp) : formatDayAndTime(timestamp);
}

export function addDays(date: string, dayCount: number): string {
  return parseAcademyTime(date).add(dayCount, "day").format("YYYY-MM-DD");
}

/** The result is negative if `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return parseAcademyTime(endDate).diff(parseAcademyTime(startDate), "day");
}

function getTimeFormat(): string {
  return t({ message: "HH:mm", context: "Day.js format" });
}

function isBeforeNoon(timestamp: string): boolean {
  return parseAcademyTime(timestamp).hour() < 12;
}

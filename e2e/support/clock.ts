import dayjs from "dayjs";

function formatLocalTimestamp(timeZone: string, offsetMinutes: number) {
  // The Swedish locale formats as "YYYY-MM-DD HH:mm:ss".
  return new Date(Date.now() + offsetMinutes * 60_000).toLocaleString("sv-SE", { timeZone });
}

// Selects a time zone in which it is now afternoon, so that times relative to now fall on the
// current date. Playwright's worker processes inherit the environment variable.
process.env.E2E_TIMEZONE ??= Intl.supportedValuesOf("timeZone").find((timeZone) =>
  / 1[45]:/.test(formatLocalTimestamp(timeZone, 0)),
);

export const ACADEMY_TIMEZONE = process.env.E2E_TIMEZONE;

/** Returns the academy's time at `offsetMinutes` from now, as "HH:mm". */
export function getAcademyTime(offsetMinutes = 0) {
  return formatLocalTimestamp(ACADEMY_TIMEZONE, offsetMinutes).slice(11, 16);
}

/** Returns the academy's date at `offsetDays` from today, as "YYYY-MM-DD". */
export function getAcademyDate(offsetDays = 0) {
  return formatLocalTimestamp(ACADEMY_TIMEZONE, offsetDays * 24 * 60).slice(0, 10);
}

export function getDateMonthsAgo(monthCount: number) {
  return dayjs(getAcademyDate()).subtract(monthCount, "month").format("YYYY-MM-DD");
}

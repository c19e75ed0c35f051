import { t } from "@lingui/core/macro";

import { addDays, parseAcademyTime } from "./dates";

/** Returns the month of an API date or timestamp as "YYYY-MM". */
export function getMonth(value: string): string {
  return value.slice(0, "YYYY-MM".length);
}

export function addMonths(month: string, monthCount: number): string {
  return parseAcademyTime(month).add(monthCount, "month").format("YYYY-MM");
}

/** Returns, for example, "June 2026". */
export function formatMonth(month: string): string {
  return parseAcademyTime(month).format(t({ message: "MMMM YYYY", context: "Day.js format" }));
}

export function getMonthRange(month: string): { firstDate: string; lastDate: string } {
  return { firstDate: `${month}-01`, lastDate: addDays(`${addMonths(month, 1)}-01`, -1) };
}

/** Returns, for example, "Jun". */
export function formatShortMonth(month: string): string {
  return parseAcademyTime(month).format("MMM");
}

import { parseAcademyTime } from "./dates";

/** Returns the month of an API date or timestamp as "YYYY-MM". */
export function getMonth(value: string): string {
  return value.slice(0, "YYYY-MM".length);
}

export function addMonths(month: string, monthCount: number): string {
  return parseAcademyTime(month).add(monthCount, "month").format("YYYY-MM");
}

/** Returns, for example, "June 2026". */
export function formatMonth(month: string): string {
  return parseAcademyTime(month).format("MMMM YYYY");
}

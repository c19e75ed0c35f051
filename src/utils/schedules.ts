import type { CourseClass, WeeklySlot } from "@/services/generated/api.schemas";

import { formatDay } from "./dates";
import { joinDetails } from "./text";

export const WEEKDAYS = [
  { isoWeekday: 1, name: "Monday", shortName: "Mon" },
  { isoWeekday: 2, name: "Tuesday", shortName: "Tue" },
  { isoWeekday: 3, name: "Wednesday", shortName: "Wed" },
  { isoWeekday: 4, name: "Thursday", shortName: "Thu" },
  { isoWeekday: 5, name: "Friday", shortName: "Fri" },
  { isoWeekday: 6, name: "Saturday", shortName: "Sat" },
  { isoWeekday: 7, name: "Sunday", shortName: "Sun" },
];

interface Schedule {
  weekdays: number[];
  start_time: string;
  end_time: string;
}

/** Returns, for example, "Mon, Wed · 16:00 – 18:00". */
export function formatSchedule(schedule: Schedule): string {
  const timeRange = `${schedule.start_time} – ${schedule.end_time}`;
  return joinDetails(formatWeekdays(schedule.weekdays), timeRange);
}

/** Returns, for example, "from Mon 8 June", or "" for a slot that applies now and has no end. */
export function formatSlotDates({ starts_on, ends_on }: WeeklySlot): string {
  const parts = [
    starts_on && `from ${formatDay(starts_on)}`,
    ends_on && `until ${formatDay(ends_on)}`,
  ];
  return parts.filter(Boolean).join(" ");
}

export function hasClassEnded({ archived, last_date }: CourseClass, today: string): boolean {
  return archived || (last_date !== null && last_date < today);
}

export function formatWeekdays(isoWeekdays: number[]): string {
  if (isoWeekdays.length === WEEKDAYS.length) {
    return "Every day";
  }
  return WEEKDAYS.filter(({ isoWeekday }) => isoWeekdays.includes(isoWeekday))
    .map(({ shortName }) => shortName)
    .join(", ");
}

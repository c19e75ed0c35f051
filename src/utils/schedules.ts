import { t } from "@lingui/core/macro";

import type { CourseClass, WeeklySlot } from "@/services/generated/api.schemas";

import { addDays, formatClockTimeRange, formatDay, parseAcademyTime } from "./dates";
import { joinDetails } from "./text";

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const ARBITRARY_MONDAY = "2001-01-01";

interface Schedule {
  weekdays: number[];
  start_time: string;
  end_time: string;
}

/** Returns Monday to Sunday. */
export function listWeekdays(): { isoWeekday: number; name: string; shortName: string }[] {
  return ISO_WEEKDAYS.map((isoWeekday) => {
    const day = parseAcademyTime(addDays(ARBITRARY_MONDAY, isoWeekday - 1));
    return { isoWeekday, name: day.format("dddd"), shortName: day.format("ddd") };
  });
}

/** Returns, for example, "Mon, Wed · 16:00 – 18:00". */
export function formatSchedule(schedule: Schedule): string {
  const timeRange = formatClockTimeRange(schedule.start_time, schedule.end_time);
  return joinDetails(formatWeekdays(schedule.weekdays), timeRange);
}

export function buildClassOption(courseClass: CourseClass) {
  const { id, name } = courseClass;
  return { value: id, label: name, description: formatSchedule(courseClass) };
}

/** Returns, for example, "from Mon 8 June", or "" for a slot that applies now and has no end. */
export function formatSlotDates({ starts_on, ends_on }: WeeklySlot): string {
  const firstDay = starts_on && formatDay(starts_on);
  const lastDay = ends_on && formatDay(ends_on);
  if (firstDay) {
    return lastDay ? t`from ${firstDay} until ${lastDay}` : t`from ${firstDay}`;
  }
  return lastDay ? t`until ${lastDay}` : "";
}

export function hasClassEnded({ archived, last_date }: CourseClass, today: string): boolean {
  return archived || (last_date !== null && last_date < today);
}

export function formatWeekdays(isoWeekdays: number[]): string {
  if (isoWeekdays.length === ISO_WEEKDAYS.length) {
    return t`Every day`;
  }
  return listWeekdays()
    .filter(({ isoWeekday }) => isoWeekdays.includes(isoWeekday))
    .map(({ shortName }) => shortName)
    .join(", ");
}

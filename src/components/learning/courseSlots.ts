import type { WeeklySlot } from "@/services/generated/api.schemas";
import { addDays, formatClockTime } from "@/utils/dates";
import { formatWeekdays } from "@/utils/schedules";

export function formatSlotTime(slot: WeeklySlot): string {
  return `${formatWeekdays(slot.weekdays)} ${formatClockTime(slot.start_time)}`;
}

/** A new term or `end_time` splits a slot, but a course card shows only its days and start. */
export function mergeConsecutiveSlots(slots: WeeklySlot[]): WeeklySlot[] {
  return slots
    .filter((slot) => !slots.some((other) => isContinuedBy(other, slot)))
    .map((slot) => ({ ...slot, ends_on: findLastSlot(slot, slots).ends_on }));
}

function findLastSlot(slot: WeeklySlot, slots: WeeklySlot[]): WeeklySlot {
  const nextSlot = slots.find((other) => isContinuedBy(slot, other));
  return nextSlot ? findLastSlot(nextSlot, slots) : slot;
}

function isContinuedBy(earlier: WeeklySlot, later: WeeklySlot): boolean {
  const isAdjacent = earlier.ends_on !== null && later.starts_on === addDays(earlier.ends_on, 1);
  return isAdjacent && formatSlotTime(earlier) === formatSlotTime(later);
}

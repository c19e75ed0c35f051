import type { CourseProgress, UnitLabel } from "@/services/generated/api.schemas";

import { formatCount } from "./text";

const LISTED_TITLE_COUNT = 2;

export const UNIT_STATUS_LABELS = {
  not_started: "Not started",
  in_progress: "In progress",
  completed: "Completed",
};

/** Returns "5. Lists", or "Lists" if the unit has no number. */
export function formatUnitLabel({ number, title }: Pick<UnitLabel, "number" | "title">): string {
  return number === null ? title : `${number}. ${title}`;
}

export function findUnitLabel(units: readonly UnitLabel[], unitId: string | null | undefined) {
  const unit = units.find(({ id }) => id === unitId);
  return unit && formatUnitLabel(unit);
}

/** Returns, for example, "Printing and Variables" or "Printing, Variables and 2 more". */
export function summarizeUnits(units: UnitLabel[]): string {
  const titles = units.slice(0, LISTED_TITLE_COUNT).map((unit) => unit.title);
  const otherCount = units.length - titles.length;
  return otherCount === 0 ? titles.join(" and ") : `${titles.join(", ")} and ${otherCount} more`;
}

/** Returns, for example, "4 of 10 units". */
export function formatUnitProgress({ completed_units, unit_count }: CourseProgress): string {
  if (unit_count === 0) {
    return "No units yet";
  }
  return `${completed_units.length} of ${formatCount(unit_count, "unit")}`;
}

export function formatScore(score: number | null): string {
  return String(score ?? "—");
}

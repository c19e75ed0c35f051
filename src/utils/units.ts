import { msg, plural, t } from "@lingui/core/macro";

import type { CourseProgress, UnitLabel } from "@/services/generated/api.schemas";

import { formatList } from "./text";

const LISTED_TITLE_COUNT = 2;

const STATUS_LABELS = {
  not_started: msg({ message: "Not started", context: "status of a unit" }),
  in_progress: msg({ message: "In progress", context: "status of a unit" }),
  completed: msg({ message: "Completed", context: "status of a unit" }),
};

export function getUnitStatusLabel(status: keyof typeof STATUS_LABELS): string {
  return t(STATUS_LABELS[status]);
}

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
  return otherCount === 0
    ? formatList(titles)
    : t`${{ titles: titles.join(", ") }} and ${otherCount} more`;
}

/** Returns, for example, "4 of 10 units". */
export function formatUnitProgress({ completed_units, unit_count }: CourseProgress): string {
  if (unit_count === 0) {
    return t`No units yet`;
  }
  const completedCount = completed_units.length;
  return plural(
    { unitCount: unit_count },
    { one: `${completedCount} of # unit`, other: `${completedCount} of # units` },
  );
}

export function formatScore(score: number | null): string {
  return String(score ?? "—");
}

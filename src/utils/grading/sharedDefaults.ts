import type { GradingSheet, ProblemGrade } from "@/services/generated/api.schemas";

import type { SharedValues } from "./schemas";

/** Returns "For everyone" for a sheet without a draft: what its published entries share, if any. */
export function buildSharedValues(sheet: GradingSheet): SharedValues {
  const entries = sheet.students.flatMap((student) => student.entry ?? []);
  // In a class of several students, a value counts as shared only if at least two have it.
  const minimumCount = Math.min(2, sheet.students.length);

  function findSharedValue<Value>(values: Value[]): Value | undefined {
    return listFrequentValues(values, minimumCount)[0];
  }

  const latestUnitIds = entries.flatMap((entry) => entry.units[0]?.unit_id ?? []);
  const unitId = listFrequentValues(latestUnitIds, 1)[0] ?? sheet.suggested_unit_id;
  const units = entries.flatMap((entry) => entry.units).filter((unit) => unit.unit_id === unitId);
  const classWideUnits = units.filter((unit) => unit.is_status_class_wide);
  const titles = units.flatMap((unit) => listDistinctTitles(unit.problems));
  const feedback = entries.flatMap((entry) => entry.feedback ?? []);
  const attitudes = feedback.map(({ attitude }) => attitude);
  const sharedMinutes = findSharedValue(entries.map((entry) => String(entry.minutes ?? "")));
  return {
    unitId,
    status: classWideUnits[0]?.status ?? null,
    minutes: sharedMinutes ?? String(sheet.lesson_minutes ?? ""),
    problems: listFrequentValues(titles, minimumCount).map((title) => ({ title })),
    comment: findSharedValue(feedback.map(({ comment }) => comment)) ?? "",
    // Equal attitudes are often chosen one by one, so only a unanimous one counts as shared.
    attitude: new Set(attitudes).size === 1 ? (findSharedValue(attitudes) ?? null) : null,
  };
}

function listDistinctTitles(problems: ProblemGrade[]): string[] {
  return [...new Set(problems.map((problem) => problem.title))];
}

/** Returns the values that occur at least `minimumCount` times, the most frequent first. */
function listFrequentValues<Value>(values: Value[], minimumCount: number): Value[] {
  const counts = new Map<Value, number>();
  for (const value of values) {
    counts.set(value, (counts.get(value) ?? 0) + 1);
  }
  return [...counts]
    .filter(([, count]) => count >= minimumCount)
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([value]) => value);
}

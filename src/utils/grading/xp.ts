import type { GradingStudent } from "@/services/generated/api.schemas";

import { normalizeProblemTitle } from "./problemTitles";
import type { EntryValues, UnitValues } from "./schemas";
import { getEffectiveStatus } from "./unitStatus";

const XP_PER_SOLVED_PROBLEM = 10;
const XP_PER_COMPLETED_UNIT = 50;

/** Returns the prefilled XP, or null if nothing in `values` earns any. */
export function calculateXp(values: EntryValues, student: GradingStudent): number | null {
  let xp = parseCount(values.minutes);
  for (const unit of values.units) {
    xp += XP_PER_SOLVED_PROBLEM * countSolvedProblems(unit);
    if (isNewlyCompleted(unit, student)) {
      xp += XP_PER_COMPLETED_UNIT;
    }
  }
  return xp > 0 ? xp : null;
}

/** Reads a number that is still being typed. Blank or invalid text counts as 0. */
export function parseCount(text: string): number {
  const count = Number(text.normalize("NFKC"));
  return Number.isInteger(count) && count > 0 ? count : 0;
}

function countSolvedProblems(unit: UnitValues): number {
  const solvedProblems = unit.problems.filter((problem) => parseCount(problem.correct) > 0);
  return new Set(solvedProblems.map((problem) => normalizeProblemTitle(problem.title))).size;
}

function isNewlyCompleted(unit: UnitValues, student: GradingStudent): boolean {
  const wasCompleted = student.prior_statuses[unit.unit_id] === "completed";
  return !wasCompleted && getEffectiveStatus(unit, student) === "completed";
}

import type { GradingStudent, UnitGrades } from "@/services/generated/api.schemas";

import type { ProblemValues, SharedValues, UnitStatus, UnitValues } from "./schemas";

/** In ascending order. */
export const UNIT_STATUSES: UnitStatus[] = ["not_started", "in_progress", "completed"];

export function buildBlankProblem(title: string): ProblemValues {
  return { title, attempts: "", correct: "" };
}

export function buildBlankUnit(unitId: string): UnitValues {
  return { unit_id: unitId, status: null, is_status_class_wide: false, score: "", problems: [] };
}

export function buildUnitValues(unit: UnitGrades): UnitValues {
  const problems = unit.problems.map(({ title, attempts, correct }) => ({
    title,
    attempts: String(attempts),
    correct: String(correct),
  }));
  return { ...unit, score: String(unit.score ?? ""), problems };
}

export function includesProblem(problems: { title: string }[], title: string): boolean {
  const normalizeTitle = (text: string) => text.trim().toLowerCase();
  return problems.some((problem) => normalizeTitle(problem.title) === normalizeTitle(title));
}

/** Reads a number that is still being typed. Blank or invalid text counts as 0. */
export function parseCount(text: string): number {
  const count = Number(text.normalize("NFKC"));
  return Number.isInteger(count) && count > 0 ? count : 0;
}

export function hasCounts({ attempts, correct }: ProblemValues): boolean {
  return attempts !== "" || correct !== "";
}

export function hasResults({ status, score, problems }: UnitValues): boolean {
  return status !== null || score !== "" || problems.some(hasCounts);
}

/** Toggles between 1 correct of 1 attempt and no counts. Several typed attempts are kept. */
export function toggleSolved(problem: ProblemValues): ProblemValues {
  const isSolved = parseCount(problem.correct) > 0;
  if (parseCount(problem.attempts) > 1) {
    return { ...problem, correct: isSolved ? "0" : "1" };
  }
  return isSolved ? buildBlankProblem(problem.title) : { ...problem, attempts: "1", correct: "1" };
}

/** Lists the shared problems of `unit` first, without counts where the student has none. */
export function addSharedProblems(unit: UnitValues, shared: SharedValues): UnitValues {
  const sharedProblems = shared.problems
    .filter(({ unit_id, title }) => unit_id === unit.unit_id && title.trim() !== "")
    .map(
      ({ title }) =>
        unit.problems.find((own) => includesProblem([own], title)) ?? buildBlankProblem(title),
    );
  return { ...unit, problems: [...new Set([...sharedProblems, ...unit.problems])] };
}

export function removeSharedProblems(unit: UnitValues, shared: SharedValues): UnitValues {
  const titles = shared.problems.filter(({ unit_id }) => unit_id === unit.unit_id);
  const isOwn = (item: ProblemValues) => hasCounts(item) || !includesProblem(titles, item.title);
  return { ...unit, problems: unit.problems.filter(isOwn) };
}

export function applySharedStatus(unit: UnitValues, shared: SharedValues): UnitValues {
  const hasOwnStatus = unit.status !== null && !unit.is_status_class_wide;
  const isOtherUnit = shared.unit_id !== null && shared.unit_id !== unit.unit_id;
  if (shared.status === null || hasOwnStatus || isOtherUnit) {
    return unit;
  }
  return { ...unit, status: shared.status, is_status_class_wide: true };
}

/** Returns the status that `student` has once `unit` is published, with minutes if `isStudied`. */
export function getEffectiveStatus(unit: UnitValues, student: GradingStudent, isStudied: boolean) {
  if (unit.status !== null && !unit.is_status_class_wide) {
    return unit.status;
  }
  const workStatus = isStudied || hasResults(unit) ? "in_progress" : null;
  const statuses = [student.prior_statuses[unit.unit_id], unit.status, workStatus];
  return UNIT_STATUSES.filter((status) => statuses.includes(status)).at(-1) ?? "not_started";
}

export function isUnitPublished(student: GradingStudent, unitId: string | undefined): boolean {
  return student.entry?.units.some((unit) => unit.unit_id === unitId) ?? false;
}

/** Makes `unitId` the main unit. It takes over the results, unless they stay as `keptUnit`. */
export function changeMainUnit(units: UnitValues[], unitId: string, keptUnit?: UnitValues) {
  const [mainUnit = buildBlankUnit(unitId), ...otherUnits] = units;
  const listedUnit = units.find((unit) => unit.unit_id === unitId);
  if (listedUnit === undefined && keptUnit === undefined) {
    const problems = mainUnit.problems.filter(hasCounts);
    return [{ ...mainUnit, unit_id: unitId, problems }, ...otherUnits];
  }
  const keptUnits = [keptUnit ?? mainUnit, ...otherUnits].filter(hasResults);
  const newMainUnit = keptUnits.find((unit) => unit.unit_id === unitId) ?? buildBlankUnit(unitId);
  return [...new Set([newMainUnit, ...keptUnits])];
}

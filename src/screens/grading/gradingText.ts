import type { GradingSheet, GradingUnit, UnitLabel } from "@/services/generated/api.schemas";
import type { SharedValues, UnitValues } from "@/utils/grading/schemas";
import { parseCount } from "@/utils/grading/xp";
import { formatCount, joinDetails } from "@/utils/text";
import { formatUnitLabel } from "@/utils/units";

export function findUnitLabel(units: readonly UnitLabel[], unitId: string | null | undefined) {
  const unit = units.find(({ id }) => id === unitId);
  return unit && formatUnitLabel(unit);
}

export function listUnitOptions(units: GradingUnit[]) {
  return units.map((unit) => ({
    value: unit.id,
    label: formatUnitLabel(unit),
    description: hasSeveralCourses(units) ? unit.course_title : undefined,
  }));
}

export function hasSeveralCourses(units: GradingUnit[]): boolean {
  return units.some((unit) => unit.course_id !== units[0]?.course_id);
}

/** Returns, for example, "Web Development · 3. Layout", if the sheet has several courses. */
export function describeOwnUnit(sheet: GradingSheet, unitId: string | undefined) {
  const unit = sheet.units.find(({ id }) => id === unitId);
  if (unit === undefined || !hasSeveralCourses(sheet.units)) {
    return undefined;
  }
  return joinDetails(unit.course_title, formatUnitLabel(unit));
}

/** Returns, for example, "5. Lists · 120 min · 2 problems". */
export function summarizeSharedValues(shared: SharedValues, sheet: GradingSheet): string {
  const problemCount = shared.problems.filter(({ title }) => title.trim() !== "").length;
  return joinDetails(
    findUnitLabel(sheet.units, shared.unitId),
    shared.minutes !== "" && `${shared.minutes} min`,
    problemCount > 0 && formatCount(problemCount, "problem"),
    shared.comment !== "" && "Comment",
  );
}

/** Returns, for example, "Score 92 · 3 of 4 correct", or "" if the unit has neither. */
export function summarizeUnitResults({ score, problems }: UnitValues): string {
  const attemptCount = problems.reduce((sum, { attempts }) => sum + parseCount(attempts), 0);
  const correctCount = problems.reduce((sum, { correct }) => sum + parseCount(correct), 0);
  return joinDetails(
    score.trim() !== "" && `Score ${score}`,
    attemptCount > 0 && `${correctCount} of ${attemptCount} correct`,
  );
}

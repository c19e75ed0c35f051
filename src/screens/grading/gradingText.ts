import type { GradingSheet, UnitLabel } from "@/services/generated/api.schemas";
import type { SharedValues, UnitValues } from "@/utils/grading/schemas";
import { parseCount } from "@/utils/grading/xp";
import { formatCount, joinDetails } from "@/utils/text";
import { formatUnitLabel } from "@/utils/units";

export function findUnitLabel(units: readonly UnitLabel[], unitId: string | null | undefined) {
  const unit = units.find(({ id }) => id === unitId);
  return unit && formatUnitLabel(unit);
}

export function listUnitOptions(units: UnitLabel[]) {
  return units.map((unit) => ({ value: unit.id, label: formatUnitLabel(unit) }));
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

import type { GradingStudent } from "@/services/generated/api.schemas";

import { buildBlankProblem, isUnitPublished, moveUnitToFront } from "./entryValues";
import { includesProblem } from "./problemTitles";
import type { EntryValues, ProblemValues, SharedValues, UnitValues } from "./schemas";

export const BLANK_SHARED_VALUES: SharedValues = {
  unitId: null,
  status: null,
  minutes: "",
  problems: [],
  comment: "",
  attitude: null,
};

/** An edit of "For everyone". */
interface SharedChange {
  previous: SharedValues;
  next: SharedValues;
}

/** Applies `change` to one student. A value that differs from the previous shared one is kept. */
export function applySharedChange(
  values: EntryValues,
  student: GradingStudent,
  change: SharedChange,
): EntryValues {
  const { previous, next } = change;
  const { comment, attitude } = values.feedback;
  return {
    ...values,
    units: changeUnit(values.units, student, change).map((unit) =>
      unit.unit_id === next.unitId ? applyUnitChange(unit, change) : unit,
    ),
    minutes: values.minutes === previous.minutes ? next.minutes : values.minutes,
    feedback: {
      ...values.feedback,
      comment: comment === previous.comment ? next.comment : comment,
      attitude: attitude === previous.attitude ? next.attitude : attitude,
    },
  };
}

/** Unpublished input moves to the new shared unit. Published results stay with their unit. */
function changeUnit(
  units: UnitValues[],
  student: GradingStudent,
  { previous, next }: SharedChange,
): UnitValues[] {
  if (next.unitId === null || next.unitId === previous.unitId) {
    return units;
  }
  const [currentUnit, ...otherUnits] = units;
  if (currentUnit === undefined || isUnitPublished(student, currentUnit.unit_id)) {
    return moveUnitToFront(units, next.unitId);
  }
  if (currentUnit.unit_id !== previous.unitId) {
    return units;
  }
  if (otherUnits.some((unit) => unit.unit_id === next.unitId)) {
    return moveUnitToFront(hasOwnInput(currentUnit) ? units : otherUnits, next.unitId);
  }
  return [{ ...currentUnit, unit_id: next.unitId }, ...otherUnits];
}

function applyUnitChange(unit: UnitValues, { previous, next }: SharedChange): UnitValues {
  const problems = unit.problems.filter(
    (problem) =>
      hasCounts(problem) ||
      includesProblem(next.problems, problem.title) ||
      !includesProblem(previous.problems, problem.title),
  );
  for (const { title } of next.problems) {
    if (title.trim() !== "" && !includesProblem(problems, title)) {
      problems.push(buildBlankProblem(title));
    }
  }
  const isStatusUnchanged = next.status === previous.status && next.unitId === previous.unitId;
  if (isStatusUnchanged || hasOwnStatus(unit)) {
    return { ...unit, problems };
  }
  return { ...unit, problems, status: next.status, is_status_class_wide: next.status !== null };
}

function hasOwnInput(unit: UnitValues): boolean {
  return hasOwnStatus(unit) || unit.score !== "" || unit.problems.some(hasCounts);
}

function hasOwnStatus(unit: UnitValues): boolean {
  return unit.status !== null && !unit.is_status_class_wide;
}

function hasCounts(problem: ProblemValues): boolean {
  return problem.attempts !== "" || problem.correct !== "";
}

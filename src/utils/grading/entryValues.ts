import type { GradingStudent, UnitGrades } from "@/services/generated/api.schemas";

import type { EntryValues, ProblemValues, UnitValues } from "./schemas";
import { calculateXp } from "./xp";

export function buildBlankProblem(title: string): ProblemValues {
  return { title, attempts: "", correct: "" };
}

export function buildBlankUnit(unitId: string): UnitValues {
  return { unit_id: unitId, status: null, is_status_class_wide: false, score: "", problems: [] };
}

export function isUnitPublished(student: GradingStudent, unitId: string): boolean {
  return student.entry?.units.some((unit) => unit.unit_id === unitId) ?? false;
}

/** Returns the form values of what is published for `student`, which may be nothing. */
export function buildEntryValues(
  student: GradingStudent,
  defaultUnitId: string | null,
): EntryValues {
  const { entry } = student;
  const units = entry?.units.map(buildUnitValues) ?? [];
  if (units.length === 0 && defaultUnitId !== null) {
    units.push(buildBlankUnit(defaultUnitId));
  }
  const values = {
    units,
    minutes: String(entry?.minutes ?? ""),
    xp: "",
    isXpEdited: false,
    feedback: {
      comment: entry?.feedback?.comment ?? "",
      attitude: entry?.feedback?.attitude ?? null,
      strengths: entry?.feedback?.strengths ?? "",
      improvements: entry?.feedback?.improvements ?? "",
    },
  };
  if (entry !== null && entry.xp !== calculateXp(values, student)) {
    return { ...values, xp: String(entry.xp ?? ""), isXpEdited: true };
  }
  return values;
}

/** Makes `unitId` the first unit, which the sheet and the score mode show. */
export function moveUnitToFront(units: UnitValues[], unitId: string): UnitValues[] {
  const unit = units.find(({ unit_id }) => unit_id === unitId) ?? buildBlankUnit(unitId);
  return [unit, ...units.filter((otherUnit) => otherUnit !== unit)];
}

export function getScore(values: EntryValues): string {
  return values.units[0]?.score ?? "";
}

export function setScore(values: EntryValues, score: string): EntryValues {
  const units = values.units.map((unit, index) => (index === 0 ? { ...unit, score } : unit));
  return { ...values, units };
}

export function setAttitude(values: EntryValues, attitude: number | null): EntryValues {
  return { ...values, feedback: { ...values.feedback, attitude } };
}

export function buildUnitValues(unit: UnitGrades): UnitValues {
  return {
    ...unit,
    score: String(unit.score ?? ""),
    problems: unit.problems.map(({ title, attempts, correct }) => ({
      title,
      attempts: String(attempts),
      correct: String(correct),
    })),
  };
}

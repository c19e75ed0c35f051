import type { GradeEntry, SharedGrades } from "@/services/generated/api.schemas";

import { type EntryResults, entrySchema, type EntryValues, type SharedValues } from "./schemas";
import {
  addSharedProblems,
  applySharedStatus,
  buildUnitValues,
  changeMainUnit,
  hasCounts,
  hasResults,
} from "./unitValues";

const SHARED_TEXT_FIELDS = ["minutes", "comment", "attitude", "homework"] as const;

export function readSharedValues(shared: Partial<SharedGrades>): SharedValues {
  return {
    unit_id: shared.unit_id ?? null,
    status: shared.status ?? null,
    minutes: String(shared.minutes ?? ""),
    comment: shared.comment ?? "",
    attitude: String(shared.attitude ?? ""),
    homework: shared.homework ?? "",
    problems: shared.problems ?? [],
  };
}

export function readResults(entry: GradeEntry | null, defaultUnitId: string | null): EntryResults {
  const units = entry?.units.map(buildUnitValues) ?? [];
  const unitId = entry?.unit_id ?? units[0]?.unit_id ?? defaultUnitId;
  return {
    units: unitId === null ? [] : changeMainUnit(units, unitId, units[0]),
    isUnitShared: entry?.shared_fields.includes("unit") ?? true,
    minutes: String(entry?.minutes ?? ""),
    xp: entry?.is_xp_typed ? String(entry.xp ?? 0) : "",
    comment: entry?.feedback?.comment ?? "",
    attitude: String(entry?.feedback?.attitude ?? ""),
    strengths: entry?.feedback?.strengths ?? "",
    improvements: entry?.feedback?.improvements ?? "",
    homework: entry?.homework ?? "",
    done_homework_ids: [...(entry?.done_homework_ids ?? [])],
  };
}

export function readOwnValues(entry: GradeEntry | null, defaultUnitId: string | null): EntryValues {
  const values: EntryValues = readResults(entry, defaultUnitId);
  for (const field of SHARED_TEXT_FIELDS) {
    if (entry === null || entry.shared_fields.includes(field)) {
      values[field] = null;
    }
  }
  if (values.units[0] && entry?.shared_fields.includes("status")) {
    values.units[0] = { ...values.units[0], status: null, is_status_class_wide: false };
  }
  return values;
}

export function applySharedValues(values: EntryValues, shared: SharedValues): EntryResults {
  return {
    ...values,
    units: values.units
      .map((unit) => addSharedProblems(unit, shared))
      .map((unit, index) => (index === 0 ? applySharedStatus(unit, shared) : unit)),
    minutes: values.minutes ?? shared.minutes,
    comment: values.comment ?? shared.comment,
    attitude: values.attitude ?? shared.attitude,
    homework: values.homework ?? shared.homework,
  };
}

/** Returns a text that is equal for two results if the family gets the same from both. */
export function serializeResults(results: EntryResults): string {
  const { units, minutes, xp, comment, attitude, strengths, improvements, homework } = results;
  const texts = [minutes, xp, comment, attitude, strengths, improvements, homework];
  const unitRecords = units
    .filter(hasResults)
    .map((unit) => [unit.unit_id, unit.status, unit.score, unit.problems.filter(hasCounts)]);
  return JSON.stringify([
    texts.map((text) => text.trim()),
    minutes && units[0]?.unit_id,
    unitRecords.sort(),
    [...results.done_homework_ids].sort(),
  ]);
}

/** `results` must be valid. Blank units and problems are sent, so that error paths match the form. */
export function buildEntryInput(values: EntryValues, results: EntryResults) {
  const { isUnitShared, comment, attitude, strengths, improvements, homework, ...fields } =
    entrySchema.parse(results);
  return {
    ...fields,
    feedback: comment ? { comment, attitude, strengths, improvements } : null,
    homework: homework ?? "",
    shared_fields: [
      ...(isUnitShared ? (["unit"] as const) : []),
      ...(values.units[0]?.status ? [] : (["status"] as const)),
      ...SHARED_TEXT_FIELDS.filter((field) => values[field] === null),
    ],
  };
}

import type { GradeEntryInput, GradingStudent } from "@/services/generated/api.schemas";

import { buildEntryValues } from "./entryValues";
import { entrySchema, type EntryValues } from "./schemas";
import { calculateXp } from "./xp";

/** An edit of one student's entry. */
export interface EntryEdit {
  student: GradingStudent;
  /** The revision from which `values` started, or null if nothing was published then. */
  baseRevision: string | null;
  values: EntryValues;
}

/** `values` must be valid. Blank units and problems are sent, so that error paths match the form. */
export function buildEntryInput({ student, baseRevision, values }: EntryEdit): GradeEntryInput {
  return { student_id: student.id, base_revision: baseRevision, ...parseResults(values, student) };
}

/** Returns whether `values` is invalid or differs from what is published for `student`. */
export function hasUnpublishedChanges(values: EntryValues, student: GradingStudent): boolean {
  if (!entrySchema.safeParse(values).success) {
    return true;
  }
  const publishedValues = buildEntryValues(student, null);
  return serializeResults(values, student) !== serializeResults(publishedValues, student);
}

/** Returns whether a publish other than `publishId` has changed the entry since the edit began. */
export function isEditOutdated(
  { student: { entry }, baseRevision }: Omit<EntryEdit, "values">,
  publishId: string | undefined,
): boolean {
  if (entry === null) {
    return baseRevision !== null;
  }
  return entry.revision !== baseRevision && entry.publish_id !== publishId;
}

function parseResults(values: EntryValues, student: GradingStudent) {
  const { isXpEdited, xp, ...results } = entrySchema.parse(values);
  return { ...results, xp: isXpEdited ? xp : calculateXp(values, student) };
}

/** Serializes what the server would store. */
function serializeResults(values: EntryValues, student: GradingStudent): string {
  const results = parseResults(values, student);
  const units = results.units
    .map((unit) => ({
      ...unit,
      problems: unit.problems.filter((problem) => problem.attempts !== null),
    }))
    .filter((unit) => unit.status !== null || unit.score !== null || unit.problems.length > 0)
    .sort((first, second) => first.unit_id.localeCompare(second.unit_id));
  return JSON.stringify({ ...results, units });
}

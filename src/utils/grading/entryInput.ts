import type { GradeEntryInput, GradingStudent } from "@/services/generated/api.schemas";

import { entrySchema, type EntryValues, type ParsedEntry } from "./schemas";
import { calculateXp } from "./xp";

type ParsedUnit = ParsedEntry["units"][number];

/** The fields that a parsed form and a published entry have in common. */
interface Results extends Pick<ParsedEntry, "minutes" | "xp" | "feedback"> {
  units: readonly ParsedUnit[];
}

const BLANK_RESULTS: Results = { minutes: null, xp: null, units: [], feedback: null };

/** An edit of one student's entry. */
export interface EntryEdit {
  student: GradingStudent;
  /** The revision from which `values` started, or null if nothing was published then. */
  baseRevision: string | null;
  values: EntryValues;
}

/** `values` must be valid. Blank units and problems are sent, so that error paths match the form. */
export function buildEntryInput({ student, baseRevision, values }: EntryEdit): GradeEntryInput {
  const parsedEntry = entrySchema.parse(values);
  const { minutes, units, feedback } = parsedEntry;
  const xp = getXp(parsedEntry, values, student);
  return { student_id: student.id, base_revision: baseRevision, minutes, xp, units, feedback };
}

/** Returns whether `values` is invalid or differs from what is published for `student`. */
export function hasUnpublishedChanges(values: EntryValues, student: GradingStudent): boolean {
  const { data: parsedEntry } = entrySchema.safeParse(values);
  if (parsedEntry === undefined) {
    return true;
  }
  const results = { ...parsedEntry, xp: getXp(parsedEntry, values, student) };
  return serializeResults(results) !== serializeResults(student.entry ?? BLANK_RESULTS);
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

function getXp(parsedEntry: ParsedEntry, values: EntryValues, student: GradingStudent) {
  return values.isXpEdited ? parsedEntry.xp : calculateXp(values, student);
}

/** Serializes the fields of `results` that the server stores, in a fixed order for comparison. */
function serializeResults({ minutes, xp, units, feedback }: Results): string {
  const unitRecords = units.flatMap(serializeUnit).sort();
  const { comment, attitude, strengths, improvements } = feedback ?? {};
  return JSON.stringify([minutes, xp, unitRecords, comment, attitude, strengths, improvements]);
}

/** Returns no record for a blank unit. */
function serializeUnit(unit: ParsedUnit): string[] {
  const problems = unit.problems
    .filter(({ attempts }) => attempts !== null)
    .map(({ title, attempts, correct }) => [title, attempts, correct]);
  if (unit.status === null && unit.score === null && problems.length === 0) {
    return [];
  }
  return [
    JSON.stringify([unit.unit_id, unit.status, unit.is_status_class_wide, unit.score, problems]),
  ];
}

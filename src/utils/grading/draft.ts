import type { GradingSheet, GradingStudent, SharedGrades } from "@/services/generated/api.schemas";

import { areValuesEqual, type ConflictOption, type MergeInputs, type MergeResult } from "../merge";
import {
  applySharedValues,
  readOwnValues,
  readResults,
  readSharedValues,
  serializeResults,
} from "./entryValues";
import { mergeEntryValues, mergeSharedValues } from "./mergeRules";
import { type EntryValues, sharedSchema, type SharedValues, type UnitValues } from "./schemas";
import { changeMainUnit, isUnitPublished, removeSharedProblems } from "./unitValues";

/** The teacher's `values`, and the published record from which they started. */
interface Edit<Values> {
  baseVersion: string | null;
  base: Values;
  values: Values;
}

/** The unpublished input for one class and date. What has no edit is as the server has it. */
export interface Draft {
  shared?: Edit<SharedValues>;
  /** Keyed by student id. Without `isIncluded`, attendance determines the inclusion. */
  students: Record<string, Edit<EntryValues> & { isIncluded?: boolean }>;
}

/** A sheet with its draft applied. */
export type SheetDraft = ReturnType<typeof buildSheetDraft>;
export type DraftRow = ReturnType<typeof buildRow>;

interface DraftContext {
  sheet: GradingSheet;
  draft: Draft;
  publishId: string | undefined;
  /** Limits the sheet to one student, whom no unpublished shared value then reaches. */
  studentId?: string;
}

export function buildSheetDraft(context: DraftContext) {
  const { sheet, studentId } = context;
  const students = sheet.students.filter(({ id }) => studentId === undefined || id === studentId);
  const shared =
    studentId === undefined
      ? buildShared(
          context,
          sheet.shared ?? { minutes: sheet.lesson_minutes },
          context.draft.shared,
        )
      : buildShared(context, (students[0]?.entry && sheet.shared) ?? {}, undefined);
  const rows = students.map((student) => buildRow(context, student, shared.values));
  const includedRows = rows.filter((row) => row.isIncluded);
  const pendingRows = rows.filter((row) => row.hasChanges);
  const hasChanges = shared.hasChanges || pendingRows.length > 0;
  return { ...context, shared, rows, includedRows, pendingRows, hasChanges };
}

function buildShared(
  { sheet, publishId }: DraftContext,
  savedGrades: Partial<SharedGrades>,
  edit: Draft["shared"],
) {
  const saved = createEdit(sheet.shared_version, readSharedValues(savedGrades));
  const isSavedByColleague = sheet.shared !== null && sheet.shared.publish_id !== publishId;
  const merged = mergeEdit(edit, saved, isSavedByColleague, (inputs) =>
    mergeSharedValues(inputs, sheet.units),
  );
  const parseValues = (values: SharedValues) => sharedSchema.safeParse(values).data;
  return {
    ...merged,
    hasChanges: !areValuesEqual(parseValues(merged.values), parseValues(saved.values)),
  };
}

function buildRow(
  { sheet, draft, publishId }: DraftContext,
  student: GradingStudent,
  shared: SharedValues,
) {
  const { id, entry, revision } = student;
  const edit = draft.students[id];
  const unitId = getDefaultUnitId(sheet, student, shared.unit_id);
  const saved = createEdit(revision, readOwnValues(entry, unitId));
  const isOwnPublish = entry !== null && entry.publish_id === publishId;
  const merged = mergeEdit(edit, saved, entry !== null && !isOwnPublish, (inputs) =>
    mergeEntryValues(inputs, sheet.units),
  );
  // A colleague's later entry or deletion overrides the teacher's choice.
  const choice = isOwnPublish || edit?.baseVersion === revision ? edit?.isIncluded : undefined;
  const isIncluded = choice ?? student.is_included;
  const results = applySharedValues(merged.values, shared);
  const hasChanges = isIncluded
    ? serializeResults(results) !== serializeResults(readResults(entry, unitId))
    : choice === false && !student.is_left_out;
  return {
    ...merged,
    edit: { ...merged.edit, isIncluded: choice },
    id,
    student,
    results,
    isIncluded,
    hasChanges,
  };
}

function createEdit<Values>(baseVersion: string | null, values: Values): Edit<Values> {
  return { baseVersion, base: values, values };
}

/** Rebases `edit` on `saved`. While it has a conflict with a colleague, it keeps its old base. */
function mergeEdit<Values>(
  edit: Edit<Values> | undefined,
  saved: Edit<Values>,
  isSavedByColleague: boolean,
  merge: (inputs: MergeInputs<Values>) => MergeResult<Values>,
) {
  const { baseVersion, base, values: local } = edit ?? saved;
  const { values, conflicts } =
    isSavedByColleague && baseVersion !== saved.baseVersion
      ? merge({ base, local, remote: saved.values })
      : { values: local, conflicts: [] };
  const mergedEdit = conflicts.length > 0 ? { baseVersion, base, values } : { ...saved, values };
  return { values, conflicts, saved, edit: mergedEdit };
}

/** The shared unit reaches only the students who take its course. */
function getDefaultUnitId(
  sheet: GradingSheet,
  student: GradingStudent,
  sharedUnitId: string | null,
) {
  const unit = sheet.units.find(({ id }) => id === sharedUnitId);
  return unit?.course_id === student.course_id ? sharedUnitId : student.current_unit_id;
}

function setStudentEdits(draft: Draft, edits: [string, Draft["students"][string]][]): Draft {
  return { ...draft, students: { ...draft.students, ...Object.fromEntries(edits) } };
}

export function setOwnValues(
  { draft, shared }: SheetDraft,
  row: DraftRow,
  changes: Partial<EntryValues>,
): Draft {
  const values = { ...row.values, ...changes };
  values.units = values.units.map((unit) => removeSharedProblems(unit, shared.values));
  return setStudentEdits(draft, [[row.id, { ...row.edit, values, isIncluded: true }]]);
}

export function setMainUnitValues(
  sheetDraft: SheetDraft,
  row: DraftRow,
  changes: Partial<UnitValues>,
): Draft {
  const units = row.values.units.map((unit, index) =>
    index === 0 ? { ...unit, ...changes } : unit,
  );
  return setOwnValues(sheetDraft, row, { units });
}

export function setRowsIncluded(draft: Draft, rows: DraftRow[], isIncluded: boolean): Draft {
  const getEdit = (row: DraftRow) => (row.conflicts.length > 0 ? row.saved : row.edit);
  return setStudentEdits(
    draft,
    rows.map((row) => [row.id, { ...getEdit(row), isIncluded }]),
  );
}

export function setSharedValues({ draft, shared }: SheetDraft, values: SharedValues): Draft {
  return { ...draft, shared: { ...shared.edit, values } };
}

/** Returns the main unit that `row` has once the shared unit is `sharedUnitId`. */
export function getUnitIdAfterChange(
  sheet: GradingSheet,
  row: DraftRow,
  sharedUnitId: string | null,
) {
  const unitId = row.values.isUnitShared
    ? getDefaultUnitId(sheet, row.student, sharedUnitId)
    : null;
  return unitId ?? row.values.units[0]?.unit_id;
}

/** Unpublished results move to the new unit, and published ones do if `movesPublished`. */
export function changeSharedUnit(
  sheetDraft: SheetDraft,
  unitId: string | null,
  movesPublished: boolean,
): Draft {
  const { sheet, shared, rows } = sheetDraft;
  const keepsProblems = !movesPublished || unitId === null;
  const problems = shared.values.problems.map((problem) =>
    keepsProblems || problem.unit_id !== shared.values.unit_id
      ? problem
      : { ...problem, unit_id: unitId },
  );
  let draft = setSharedValues(sheetDraft, { ...shared.values, unit_id: unitId, problems });
  for (const row of rows) {
    const newUnitId = getUnitIdAfterChange(sheet, row, unitId);
    const [unit] = row.results.units;
    const isStored = row.student.entry !== null || row.id in draft.students;
    if (!isStored || newUnitId === undefined || unit?.unit_id === unitId) {
      continue;
    }
    const isMoved = movesPublished && newUnitId !== unit?.unit_id;
    const keptUnit = isUnitPublished(row.student, unit?.unit_id) && !isMoved ? unit : undefined;
    const values = { ...row.values, units: changeMainUnit(row.values.units, newUnitId, keptUnit) };
    draft = setStudentEdits(draft, [[row.id, { ...row.edit, values }]]);
  }
  return draft;
}

/** Returns the edit of a row or of the shared values, with one option of each of its conflicts. */
export function resolveEdit<Values extends object>(
  { saved, values }: { saved: Edit<Values>; values: Values },
  options: ConflictOption<Values>[],
): Edit<Values> {
  return { ...saved, values: Object.assign({}, values, ...options.map((option) => option.values)) };
}

/** Stores the merged values, since after the teacher's own publish they are not merged again. */
export function rebaseDraft({ draft, shared, pendingRows }: SheetDraft): Draft {
  const editedRows = pendingRows.filter(({ id }) => id in draft.students);
  return setStudentEdits(
    shared.hasChanges ? { ...draft, shared: shared.edit } : draft,
    editedRows.map(({ id, edit }) => [id, edit]),
  );
}

export function filterStudentEdits(draft: Draft, isKept: (studentId: string) => boolean): Draft {
  const edits = Object.entries(draft.students).filter(([studentId]) => isKept(studentId));
  return { ...draft, students: Object.fromEntries(edits) };
}

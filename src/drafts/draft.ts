import type { GradingSheet, GradingStudent, SharedGrades } from "@/services/generated/api.schemas";
import {
  areValuesEqual,
  type ConflictOption,
  type MergeInputs,
  type MergeResult,
} from "@/utils/merge";

import {
  applySharedValues,
  readOwnValues,
  readResults,
  readSharedValues,
  serializeResults,
} from "./entryValues";
import {
  isDeletionOption,
  mergeDeletedEntry,
  mergeEntryValues,
  mergeSharedValues,
} from "./mergeRules";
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
  /** The idempotency key of the publish request, set when the draft is first saved. */
  publishId?: string;
  shared?: Edit<SharedValues>;
  /** Keyed by student id. Without `isIncluded`, attendance determines the inclusion. */
  students: Record<string, Edit<EntryValues> & { isIncluded?: boolean }>;
}

export const EMPTY_DRAFT: Draft = { students: {} };

/** A sheet with its draft applied. */
export type SheetDraft = ReturnType<typeof buildSheetDraft>;
export type DraftRow = ReturnType<typeof buildRow>;

interface DraftContext {
  sheet: GradingSheet;
  draft: Draft;
  /** Limits the sheet to one student, whom no unpublished shared value then reaches. */
  studentId?: string;
}

export function buildSheetDraft({ sheet, draft, studentId }: DraftContext) {
  const students = sheet.students.filter(({ id }) => studentId === undefined || id === studentId);
  const shared =
    studentId === undefined
      ? buildShared(sheet, draft, sheet.shared ?? { minutes: sheet.lesson_minutes })
      : buildShared(sheet, EMPTY_DRAFT, (students[0]?.entry && sheet.shared) ?? {});
  const rows = students.map((student) => buildRow(sheet, draft, student, shared.values));
  const includedRows = rows.filter((row) => row.isIncluded);
  const pendingRows = rows.filter((row) => row.hasChanges);
  const hasChanges = shared.hasChanges || pendingRows.length > 0;
  return { sheet, draft, studentId, shared, rows, includedRows, pendingRows, hasChanges };
}

function buildShared(sheet: GradingSheet, draft: Draft, savedGrades: Partial<SharedGrades>) {
  const saved = { baseVersion: sheet.shared_version, base: readSharedValues(savedGrades) };
  const isSavedByColleague = sheet.shared !== null && sheet.shared.publish_id !== draft.publishId;
  const merged = mergeEdit(draft.shared, saved, isSavedByColleague, (inputs) =>
    mergeSharedValues(inputs, sheet.units),
  );
  const parseValues = (values: SharedValues) => sharedSchema.safeParse(values).data;
  const hasChanges = !areValuesEqual(parseValues(merged.values), parseValues(saved.base));
  return { ...merged, hasChanges };
}

function buildRow(
  sheet: GradingSheet,
  draft: Draft,
  student: GradingStudent,
  shared: SharedValues,
) {
  const { id, entry, revision } = student;
  const edit = draft.students[id];
  const unitId = getDefaultUnitId(sheet, student, shared.unit_id);
  const saved = { baseVersion: revision, base: readOwnValues(entry, unitId) };
  const isOwnPublish = entry !== null && entry.publish_id === draft.publishId;
  const merged = student.is_left_out
    ? mergeEdit(edit, saved, edit?.isIncluded === true, mergeDeletedEntry)
    : mergeEdit(edit, saved, entry !== null && !isOwnPublish, (inputs) =>
        mergeEntryValues(inputs, sheet.units),
      );
  // A colleague's later entry or deletion overrides the teacher's choice, unless input would be lost.
  const hasDeletionConflict = student.is_left_out && merged.conflicts.length > 0;
  const isChoiceKept = isOwnPublish || edit?.baseVersion === revision || hasDeletionConflict;
  const choice = isChoiceKept ? edit?.isIncluded : undefined;
  const isIncluded = choice ?? student.is_included;
  const results = applySharedValues(merged.values, shared);
  const hasChanges = isIncluded
    ? serializeResults(results) !== serializeResults(readResults(entry, unitId))
    : choice === false && !student.is_left_out;
  const rowEdit = { ...merged.edit, isIncluded: choice };
  return { ...merged, edit: rowEdit, id, student, results, isIncluded, isOwnPublish, hasChanges };
}

/** Rebases `edit` on `saved`. While it has a conflict with a colleague, it keeps its old base. */
function mergeEdit<Values>(
  edit: Edit<Values> | undefined,
  saved: Omit<Edit<Values>, "values">,
  isSavedByColleague: boolean,
  merge: (inputs: MergeInputs<Values>) => MergeResult<Values>,
) {
  const { baseVersion, base, values: local } = edit ?? { ...saved, values: saved.base };
  const { values, conflicts } =
    isSavedByColleague && baseVersion !== saved.baseVersion
      ? merge({ base, local, remote: saved.base })
      : { values: local, conflicts: [] };
  const mergedEdit = conflicts.length > 0 ? { baseVersion, base, values } : { ...saved, values };
  return { values, conflicts, saved, edit: mergedEdit };
}

/** The shared unit, `unitId`, reaches only the students who take its course. */
function getDefaultUnitId(sheet: GradingSheet, student: GradingStudent, unitId: string | null) {
  const unit = sheet.units.find(({ id }) => id === unitId);
  return unit?.course_id === student.course_id ? unitId : student.current_unit_id;
}

function setRowEdit(draft: Draft, row: DraftRow, changes?: Partial<DraftRow["edit"]>): Draft {
  return { ...draft, students: { ...draft.students, [row.id]: { ...row.edit, ...changes } } };
}

export function setOwnValues(
  { draft, shared }: SheetDraft,
  row: DraftRow,
  changes: Partial<EntryValues>,
): Draft {
  const values = { ...row.values, ...changes };
  values.units = values.units.map((unit) => removeSharedProblems(unit, shared.values));
  return setRowEdit(draft, row, { values, isIncluded: true });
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
  for (const row of rows) {
    const edit = row.conflicts.length > 0 ? { ...row.saved, values: row.saved.base } : row.edit;
    draft = setRowEdit(draft, row, { ...edit, isIncluded });
  }
  return draft;
}

export function setSharedValues({ draft, shared }: SheetDraft, values: SharedValues): Draft {
  return { ...draft, shared: { ...shared.edit, values } };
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
    const [unit] = row.results.units;
    const isStored = row.student.entry !== null || row.id in draft.students;
    const defaultUnitId = row.values.isUnitShared && getDefaultUnitId(sheet, row.student, unitId);
    const newUnitId = defaultUnitId || unit?.unit_id;
    if (isStored && newUnitId !== undefined && unit?.unit_id !== unitId) {
      const isMoved = movesPublished && newUnitId !== unit?.unit_id;
      const isKept = isUnitPublished(row.student, unit?.unit_id) && !isMoved;
      const units = changeMainUnit(row.values.units, newUnitId, isKept ? unit : undefined);
      draft = setRowEdit(draft, row, { values: { ...row.values, units } });
    }
  }
  return draft;
}

/** Returns the edit of a row or of the shared values, with one option of each of its conflicts. */
export function resolveEdit<Values extends object>(
  { saved, values }: ReturnType<typeof mergeEdit<Values>>,
  options: ConflictOption<Values>[],
): Edit<Values> {
  return { ...saved, values: Object.assign({}, values, ...options.map((option) => option.values)) };
}

export function resolveRow(
  sheetDraft: SheetDraft,
  row: DraftRow,
  options: ConflictOption<EntryValues>[],
): Draft {
  if (row.student.is_left_out && options.some(isDeletionOption)) {
    return setRowsIncluded(sheetDraft.draft, [row], false);
  }
  const edit = { ...row.edit, ...resolveEdit(row, options) };
  return setOwnValues(sheetDraft, { ...row, edit }, edit.values);
}

/** Stores the merged values, since after the teacher's own publish they are not merged again. */
export function rebaseDraft({ draft, shared, pendingRows }: SheetDraft): Draft {
  const editedRows = pendingRows.filter(({ id }) => id in draft.students);
  const rebasedDraft = editedRows.reduce((result, row) => setRowEdit(result, row), draft);
  return shared.hasChanges ? { ...rebasedDraft, shared: shared.edit } : rebasedDraft;
}

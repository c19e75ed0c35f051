import type { GradingSheet, GradingStudent } from "@/services/generated/api.schemas";

import { type EntryEdit, hasUnpublishedChanges } from "./entryInput";
import { buildEntryValues, getScore, setScore } from "./entryValues";
import { getApplicableValues } from "./ownCourse";
import type { SharedValues } from "./schemas";
import { applySharedChange, BLANK_SHARED_VALUES } from "./sharedChanges";
import { buildSharedValues } from "./sharedDefaults";

interface StudentDraft extends Omit<EntryEdit, "student"> {
  /** The teacher's choice. If undefined, the student's attendance determines the inclusion. */
  isIncluded?: boolean;
}

/** The unpublished input for one class and date. */
export interface Draft {
  shared: SharedValues;
  /** Keyed by student id. A student without a key uses the values of the server's sheet. */
  students: Record<string, StudentDraft>;
}

/** A student of the sheet, with the draft applied. */
export interface DraftRow extends EntryEdit {
  id: string;
  isIncluded: boolean;
  hasChanges: boolean;
}

export function createDraft(sheet: GradingSheet): Draft {
  const draft = { shared: buildSharedValues(sheet), students: {} };
  return hasPublishedEntries(sheet) ? draft : setSharedValues(draft, sheet, draft.shared);
}

export function listDraftRows(draft: Draft, sheet: GradingSheet): DraftRow[] {
  // After a publish, a student without an entry may have been left out on purpose.
  const isPrefilled = !hasPublishedEntries(sheet);
  return sheet.students.map((student) => {
    const { baseRevision, values, isIncluded } = getStudentDraft(
      draft,
      sheet,
      student,
      isPrefilled,
    );
    return {
      id: student.id,
      student,
      baseRevision,
      values,
      isIncluded: isIncluded ?? student.is_included,
      hasChanges: hasUnpublishedChanges(values, student),
    };
  });
}

export function setSharedValues(draft: Draft, sheet: GradingSheet, shared: SharedValues): Draft {
  const students = { ...draft.students };
  for (const student of sheet.students) {
    const studentDraft = getStudentDraft(draft, sheet, student, true);
    const change = {
      previous: getApplicableValues(sheet, student, draft.shared),
      next: getApplicableValues(sheet, student, shared),
    };
    const values = applySharedChange(studentDraft.values, student, change);
    const isAffected = JSON.stringify(values) !== JSON.stringify(studentDraft.values);
    if (isAffected || student.entry === null) {
      students[student.id] = { ...studentDraft, values };
    }
  }
  return { shared, students };
}

export function setStudentValues(
  draft: Draft,
  { student, baseRevision, values }: EntryEdit,
): Draft {
  return setStudentDraft(draft, student, { baseRevision, values, isIncluded: true });
}

/** `scores` has one score for each of `rows`. */
export function setScores(draft: Draft, rows: DraftRow[], scores: string[]): Draft {
  let result = draft;
  for (const [index, row] of rows.entries()) {
    const score = scores[index] ?? "";
    if (score !== getScore(row.values)) {
      result = setStudentValues(result, { ...row, values: setScore(row.values, score) });
    }
  }
  return result;
}

export function setStudentsIncluded(
  draft: Draft,
  sheet: GradingSheet,
  students: GradingStudent[],
  isIncluded: boolean,
): Draft {
  let result = draft;
  for (const student of students) {
    const studentDraft = getStudentDraft(draft, sheet, student, true);
    result = setStudentDraft(result, student, { ...studentDraft, isIncluded });
  }
  return result;
}

/** Resolves a conflict in favour of the draft, which then replaces the newer entry. */
export function rebaseStudent(draft: Draft, row: DraftRow): Draft {
  const baseRevision = row.student.entry?.revision ?? null;
  return setStudentValues(draft, { ...row, baseRevision });
}

/** Resolves a conflict in favour of what is published. */
export function resetStudent(draft: Draft, sheet: GradingSheet, student: GradingStudent): Draft {
  const shared = getApplicableValues(sheet, student, draft.shared);
  return setStudentDraft(draft, student, buildStudentDraft(student, shared, false));
}

export function hasPublishedEntries(sheet: GradingSheet): boolean {
  return sheet.students.some((student) => student.entry !== null);
}

function getStudentDraft(
  draft: Draft,
  sheet: GradingSheet,
  student: GradingStudent,
  isPrefilled: boolean,
) {
  const shared = getApplicableValues(sheet, student, draft.shared);
  return draft.students[student.id] ?? buildStudentDraft(student, shared, isPrefilled);
}

/** With `isPrefilled`, a student without an entry starts from the `shared` values. */
function buildStudentDraft(
  student: GradingStudent,
  shared: SharedValues,
  isPrefilled: boolean,
): StudentDraft {
  const values = buildEntryValues(student, shared.unitId);
  if (student.entry === null && isPrefilled) {
    const change = { previous: BLANK_SHARED_VALUES, next: shared };
    return { baseRevision: null, values: applySharedChange(values, student, change) };
  }
  return { baseRevision: student.entry?.revision ?? null, values };
}

function setStudentDraft(draft: Draft, student: GradingStudent, studentDraft: StudentDraft): Draft {
  return { ...draft, students: { ...draft.students, [student.id]: studentDraft } };
}

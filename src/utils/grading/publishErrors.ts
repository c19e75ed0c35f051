import { ApiError } from "../apiError";
import type { DraftRow } from "./draft";
import { findEntryErrors } from "./schemas";

/** The first student whom the teacher must correct, with messages by field path. */
export interface StudentErrors {
  studentId: string;
  fieldErrors: Record<string, string>;
}

export function findInvalidStudent(rows: DraftRow[]): StudentErrors | undefined {
  return rows
    .map((row) => ({ studentId: row.id, fieldErrors: findEntryErrors(row.values) }))
    .find(hasErrors);
}

/** `rows` are those of the rejected request, in the same order. */
export function findRejectedStudent(rows: DraftRow[], error: unknown): StudentErrors | undefined {
  if (!(error instanceof ApiError)) {
    return undefined;
  }
  return rows
    .map((row, index) => ({
      studentId: row.id,
      fieldErrors: selectEntryErrors(error, index),
    }))
    .find(hasErrors);
}

/** Returns the messages for the request's entry at `index`, by the entry form's field paths. */
export function selectEntryErrors(error: ApiError, index: number): Record<string, string> {
  const prefix = `entries.${index}.`;
  const selectedFields = Object.entries(error.fields)
    .filter(([path]) => path.startsWith(prefix))
    .map(([path, message]) => [path.slice(prefix.length), message]);
  return Object.fromEntries(selectedFields);
}

function hasErrors({ fieldErrors }: StudentErrors): boolean {
  return Object.keys(fieldErrors).length > 0;
}

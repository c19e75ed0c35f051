import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import {
  buildSheetDraft,
  type DraftRow,
  EMPTY_DRAFT,
  rebaseDraft,
  type SheetDraft,
} from "@/drafts/draft";
import { buildEntryInput } from "@/drafts/entryValues";
import { findEntryErrors, sharedSchema } from "@/drafts/schemas";
import { discardDraft, getStoredDraft, saveDraft } from "@/drafts/store";
import { performWrite } from "@/hooks/mutations";
import * as api from "@/services/generated/api";
import type { PublishInput } from "@/services/generated/api.schemas";
import { ApiError, isEditConflictError } from "@/utils/apiError";
import { areValuesEqual } from "@/utils/merge";

/** `fieldErrors` has messages by the field paths of the student's form. */
export type PublishOutcome =
  | { type: "published"; studentCount: number }
  | { type: "conflict" }
  | { type: "invalidShared" }
  | { type: "invalidStudent"; studentId: string; fieldErrors: Record<string, string> };

export function usePublishDraft(sheetDraft: SheetDraft) {
  const { rows, hasChanges, studentId } = sheetDraft;
  // After a timeout, the refetched sheet can show that the publish was saved after all.
  const isSaved = studentId === undefined && !hasChanges && rows.some((row) => row.isOwnPublish);
  useEffect(() => {
    if (isSaved) {
      discardDraft(sheetDraft);
    }
  }, [isSaved, sheetDraft]);

  return useMutation({ mutationFn: publishDraft });
}

async function publishDraft(sheetDraft: SheetDraft): Promise<PublishOutcome> {
  const { shared, pendingRows } = sheetDraft;
  const gradedRows = pendingRows.filter((row) => row.isIncluded);
  if ([shared, ...gradedRows].some(({ conflicts }) => conflicts.length > 0)) {
    return { type: "conflict" };
  }
  if (!sharedSchema.safeParse(shared.values).success) {
    return { type: "invalidShared" };
  }
  const invalidStudent = findInvalidStudent(gradedRows, (row) => findEntryErrors(row.results));
  if (invalidStudent) {
    return invalidStudent;
  }
  try {
    await sendDraft(sheetDraft);
    return { type: "published", studentCount: gradedRows.length };
  } catch (error) {
    const outcome = isEditConflictError(error)
      ? await publishOnLatestSheet(sheetDraft)
      : findInvalidStudent(pendingRows, (_, index) => selectEntryErrors(error, index));
    if (outcome === undefined) {
      throw error;
    }
    return outcome;
  }
}

async function sendDraft(sheetDraft: SheetDraft): Promise<void> {
  const { sheet, shared, pendingRows, studentId } = sheetDraft;
  const sentDraft = saveDraft(sheetDraft, rebaseDraft(sheetDraft));
  const entries = pendingRows.map(({ student, values, results, isIncluded }) => ({
    student_id: student.id,
    base_revision: student.revision,
    ...(isIncluded && buildEntryInput(values, results)),
  }));
  const input: PublishInput = { id: sentDraft.publishId, date: sheet.date, entries };
  if (studentId === undefined) {
    input.shared = { ...sharedSchema.parse(shared.values), base_version: sheet.shared_version };
  }
  await performWrite(api.publishGrades(sheet.class_id, input));
  // An edit that was made while the request was pending keeps the draft.
  if (getStoredDraft(sheet) === sentDraft) {
    discardDraft(sheetDraft);
  }
}

async function publishOnLatestSheet({ sheet: sentSheet, studentId }: SheetDraft) {
  const { class_id, date } = sentSheet;
  const { sheet } = await api.getGrading({ class_id, date, part: "sheet" });
  // Resending on an unchanged sheet would repeat the refusal without end.
  if (sheet === null || areValuesEqual(sheet, sentSheet)) {
    return undefined;
  }
  const draft = getStoredDraft(sheet) ?? EMPTY_DRAFT;
  return publishDraft(buildSheetDraft({ sheet, draft, studentId }));
}

function findInvalidStudent(
  rows: DraftRow[],
  findErrors: (row: DraftRow, index: number) => Record<string, string>,
): PublishOutcome | undefined {
  const student = rows
    .map((row, index) => ({ studentId: row.id, fieldErrors: findErrors(row, index) }))
    .find(({ fieldErrors }) => Object.keys(fieldErrors).length > 0);
  return student && { type: "invalidStudent", ...student };
}

function selectEntryErrors(error: unknown, index: number): Record<string, string> {
  const prefix = new RegExp(`^entries\\.${index}\\.(feedback\\.)?`);
  const fields = Object.entries(error instanceof ApiError ? error.fields : {}).filter(([path]) =>
    prefix.test(path),
  );
  return Object.fromEntries(fields.map(([path, message]) => [path.replace(prefix, ""), message]));
}

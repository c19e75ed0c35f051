import { useIsFocused } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";

import { useAccount } from "@/hooks/account";
import { performWrite } from "@/hooks/mutations";
import * as api from "@/services/generated/api";
import type { GradingSheet } from "@/services/generated/api.schemas";
import { useIsOffline } from "@/state/connectionStore";
import {
  discardDraft,
  getStoredDraft,
  removeUnlistedStudents,
  saveDraft,
  type SheetKey,
  type StoredDraft,
  useGradingStore,
} from "@/state/gradingStore";
import { ApiError, isEditConflictError } from "@/utils/apiError";
import {
  buildSheetDraft,
  type DraftRow,
  rebaseDraft,
  type SheetDraft,
} from "@/utils/grading/draft";
import { buildEntryInput } from "@/utils/grading/entryValues";
import { findEntryErrors, sharedSchema } from "@/utils/grading/schemas";
import { areValuesEqual } from "@/utils/merge";

/** `fieldErrors` has messages by the field paths of the student's form. */
export type PublishOutcome =
  | { type: "published"; studentCount: number }
  | { type: "conflict" }
  | { type: "invalidShared" }
  | { type: "invalidStudent"; studentId: string; fieldErrors: Record<string, string> };

/** Follows the draft only while the screen is focused, so typing re-renders no hidden screen. */
export function useSheetDraft(sheet: GradingSheet, studentId?: string): SheetDraft {
  const subscribe = useIsFocused() ? useGradingStore.subscribe : skipSubscription;
  const storedDraft = useSyncExternalStore(subscribe, () => getStoredDraft(sheet));
  return applyStoredDraft(sheet, storedDraft, studentId);
}

export function usePublishDraft(sheetDraft: SheetDraft) {
  const { rows, publishId, hasChanges, studentId } = sheetDraft;
  // After a timeout, the refetched sheet can show that the publish was saved after all.
  const isSaved =
    studentId === undefined &&
    !hasChanges &&
    rows.some(({ student: { entry } }) => entry && entry.publish_id === publishId);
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
    return handleRejection(sheetDraft, error);
  }
}

async function sendDraft(sheetDraft: SheetDraft): Promise<void> {
  const { sheet, shared, pendingRows, studentId } = sheetDraft;
  const sentDraft = saveDraft(sheetDraft, rebaseDraft(sheetDraft));
  const sharedInput = { ...sharedSchema.parse(shared.values), base_version: sheet.shared_version };
  const entries = pendingRows.map(({ student, values, results, isIncluded }) =>
    isIncluded
      ? buildEntryInput(student, values, results)
      : { student_id: student.id, base_revision: student.revision },
  );
  await performWrite(
    api.publishGrades(sheet.class_id, {
      id: sentDraft.publishId,
      date: sheet.date,
      entries,
      shared: studentId === undefined ? sharedInput : undefined,
    }),
  );
  // An edit that was made while the request was pending keeps the draft.
  if (getStoredDraft(sheet) === sentDraft) {
    discardDraft(sheetDraft);
  }
}

/** Publishes an outdated draft again, merged with the latest sheet. */
async function handleRejection(
  { sheet, studentId, pendingRows }: SheetDraft,
  error: unknown,
): Promise<PublishOutcome> {
  if (isEditConflictError(error)) {
    const { sheet: latestSheet } = await api.getGrading({
      class_id: sheet.class_id,
      date: sheet.date,
    });
    // Resending on an unchanged sheet would repeat the refusal without end.
    if (latestSheet === null || areValuesEqual(latestSheet, sheet)) {
      throw error;
    }
    return publishDraft(applyStoredDraft(latestSheet, getStoredDraft(sheet), studentId));
  }
  const invalidStudent = findInvalidStudent(pendingRows, (_, index) =>
    selectEntryErrors(error, index),
  );
  return invalidStudent ?? Promise.reject(error);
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

/** Removes deleted students from the drafts on mount, after a deletion and after an outage. */
export function useGradingDraftCleanup(): void {
  const deletedStudentCount = useAccount().deleted_student_count;
  const isOffline = useIsOffline();

  useEffect(() => {
    if (deletedStudentCount > 0 && !isOffline) {
      void Promise.allSettled(useGradingStore.getState().drafts.map(cleanUpDraft));
    }
  }, [deletedStudentCount, isOffline]);
}

async function cleanUpDraft({ classId, date }: SheetKey): Promise<void> {
  const { sheet } = await api.getGrading({ class_id: classId, date });
  if (sheet !== null) {
    removeUnlistedStudents(sheet);
  }
}

function applyStoredDraft(
  sheet: GradingSheet,
  storedDraft: StoredDraft | undefined,
  studentId: string | undefined,
) {
  const draft = storedDraft?.draft ?? { students: {} };
  return buildSheetDraft({ sheet, draft, publishId: storedDraft?.publishId, studentId });
}

function skipSubscription(): () => void {
  return () => undefined;
}

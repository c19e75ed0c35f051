import { useIsFocused } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState, useSyncExternalStore } from "react";

import { useAccount } from "@/hooks/account";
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
import { createDraft, type DraftRow, listDraftRows } from "@/utils/grading/draft";
import { isEditOutdated } from "@/utils/grading/entryInput";

import { publishEntries } from "./grading";

export type SheetDraft = ReturnType<typeof buildSheetDraft>;

/** Follows the draft only while the screen is focused, so typing re-renders no hidden screen. */
export function useSheetDraft(sheet: GradingSheet): SheetDraft {
  const subscribe = useIsFocused() ? useGradingStore.subscribe : skipSubscription;
  const storedDraft = useSyncExternalStore(subscribe, () => getStoredDraft(sheet));
  return buildSheetDraft(sheet, storedDraft);
}

/** Returns the draft as it was when the screen opened. */
export function useInitialSheetDraft(sheet: GradingSheet): SheetDraft {
  const [sheetDraft] = useState(() => buildSheetDraft(sheet, getStoredDraft(sheet)));
  return sheetDraft;
}

export function usePublishDraft({ sheet, draft, publishId, pendingRows }: SheetDraft) {
  // After a timeout, the refetched sheet can show that the publish was saved after all.
  const isSaved =
    pendingRows.length === 0 &&
    sheet.students.some(({ entry }) => entry !== null && entry.publish_id === publishId);
  useEffect(() => {
    if (isSaved) {
      discardDraft(sheet);
    }
  }, [isSaved, sheet]);

  async function publishDraft(rows: DraftRow[]) {
    const sentDraft = saveDraft(sheet, draft);
    await publishEntries(sheet, sentDraft.publishId, rows);
    // An edit that was made while the request was pending keeps the draft.
    if (getStoredDraft(sheet) === sentDraft) {
      discardDraft(sheet);
    }
  }

  return useMutation({ mutationFn: publishDraft });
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

/** Without `storedDraft`, uses the draft with which editing would start. */
function buildSheetDraft(sheet: GradingSheet, storedDraft: StoredDraft | undefined) {
  const draft = storedDraft?.draft ?? createDraft(sheet);
  const publishId = storedDraft?.publishId;
  const rows = listDraftRows(draft, sheet);
  const includedRows = rows.filter((row) => row.isIncluded);
  return {
    sheet,
    draft,
    publishId,
    isStored: storedDraft !== undefined,
    rows,
    includedRows,
    pendingRows: includedRows.filter((row) => row.hasChanges),
    hasConflict: (row: DraftRow) => row.hasChanges && isEditOutdated(row, publishId),
  };
}

function skipSubscription(): () => void {
  return () => undefined;
}

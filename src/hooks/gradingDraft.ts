import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import type { GradingSheet } from "@/services/generated/api.schemas";
import { discardDraft, findStoredDraft, saveDraft, useGradingStore } from "@/state/gradingStore";
import { createDraft, type DraftRow, listDraftRows } from "@/utils/grading/draft";
import { isEditOutdated } from "@/utils/grading/entryInput";

import { publishEntries } from "./grading";

export type SheetDraft = ReturnType<typeof useSheetDraft>;

/** Returns the stored draft of `sheet`, or the draft with which editing would start. */
export function useSheetDraft(sheet: GradingSheet) {
  const storedDraft = useGradingStore((state) => findStoredDraft(state, sheet));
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
    if (findStoredDraft(useGradingStore.getState(), sheet) === sentDraft) {
      discardDraft(sheet);
    }
  }

  return useMutation({ mutationFn: publishDraft });
}

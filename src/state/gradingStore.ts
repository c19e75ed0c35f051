import { randomUUID } from "expo-crypto";
import { create } from "zustand";

import type { GradingSheet } from "@/services/generated/api.schemas";
import { type Draft, filterStudentEdits, type SheetDraft } from "@/utils/grading/draft";

const SELECTION_TIMEOUT_MS = 10 * 60 * 1000;
const DRAFT_SELECTION_TIMEOUT_MS = 60 * 60 * 1000;

/** Identifies a grading sheet. */
export type SheetKey = { classId: string; date: string };

export interface StoredDraft extends SheetKey {
  className: string;
  /** The idempotency key of the publish request. It stays the same across retries. */
  publishId: string;
  savedAt: number;
  draft: Draft;
}

export interface GradingState {
  drafts: StoredDraft[];
  /** The sheet that the tab shows instead of the teacher's current or last lesson. */
  selection: { sheetKey: SheetKey; selectedAt: number } | null;
}

export const useGradingStore = create<GradingState>(() => ({ drafts: [], selection: null }));

export function getSheetKey(sheet: GradingSheet): SheetKey {
  return { classId: sheet.class_id, date: sheet.date };
}

function isSameSheet(first: SheetKey, second: SheetKey): boolean {
  return first.classId === second.classId && first.date === second.date;
}

export function getStoredDraft(sheet: GradingSheet): StoredDraft | undefined {
  const { drafts } = useGradingStore.getState();
  return drafts.find((storedDraft) => isSameSheet(storedDraft, getSheetKey(sheet)));
}

function setStoredDraft(sheet: GradingSheet, storedDraft: StoredDraft): void {
  useGradingStore.setState((state) => ({
    drafts: [...listOtherDrafts(state, sheet), storedDraft],
  }));
}

export function listOtherDrafts(state: GradingState, sheet: GradingSheet): StoredDraft[] {
  return state.drafts.filter((storedDraft) => !isSameSheet(storedDraft, getSheetKey(sheet)));
}

export function selectSheet({ classId, date }: SheetKey): void {
  useGradingStore.setState({ selection: { sheetKey: { classId, date }, selectedAt: Date.now() } });
}

export function clearExpiredSelection(): void {
  const { drafts, selection } = useGradingStore.getState();
  if (selection === null) {
    return;
  }
  const hasDraft = drafts.some((storedDraft) => isSameSheet(storedDraft, selection.sheetKey));
  const timeout = hasDraft ? DRAFT_SELECTION_TIMEOUT_MS : SELECTION_TIMEOUT_MS;
  if (Date.now() - selection.selectedAt > timeout) {
    useGradingStore.setState({ selection: null });
  }
}

export function saveDraft({ sheet, studentId }: SheetDraft, draft: Draft): StoredDraft {
  const storedDraft = {
    ...getSheetKey(sheet),
    className: sheet.class_name,
    publishId: getStoredDraft(sheet)?.publishId ?? randomUUID(),
    savedAt: Date.now(),
    draft,
  };
  setStoredDraft(sheet, storedDraft);
  if (studentId === undefined) {
    // The start of the next lesson must not replace the sheet mid-edit.
    selectSheet(storedDraft);
  }
  return storedDraft;
}

/** Discards the input that `sheetDraft` shows, which may be that of one student. */
export function discardDraft({ sheet, studentId }: SheetDraft): void {
  if (studentId === undefined) {
    removeStoredDraft(sheet);
  } else {
    filterStoredDraft(sheet, (id) => id !== studentId);
  }
}

/** Removes from the draft of `sheet` the input for students whom `sheet` no longer lists. */
export function removeUnlistedStudents(sheet: GradingSheet): void {
  filterStoredDraft(sheet, (studentId) => sheet.students.some(({ id }) => id === studentId));
}

function removeStoredDraft(sheet: GradingSheet): void {
  useGradingStore.setState((state) => ({ drafts: listOtherDrafts(state, sheet) }));
}

function filterStoredDraft(sheet: GradingSheet, isKept: (studentId: string) => boolean): void {
  const storedDraft = getStoredDraft(sheet);
  if (storedDraft === undefined) {
    return;
  }
  const draft = filterStudentEdits(storedDraft.draft, isKept);
  if (draft.shared === undefined && Object.keys(draft.students).length === 0) {
    removeStoredDraft(sheet);
  } else {
    setStoredDraft(sheet, { ...storedDraft, draft });
  }
}

/** Removes the selection and the drafts of a class that no longer exists. */
export function removeClass(classId: string): void {
  useGradingStore.setState(({ drafts }) => ({
    drafts: drafts.filter((storedDraft) => storedDraft.classId !== classId),
    selection: null,
  }));
}

export function clearGradingStore(): void {
  useGradingStore.setState(useGradingStore.getInitialState());
}

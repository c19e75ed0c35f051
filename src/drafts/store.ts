import { randomUUID } from "expo-crypto";
import { create } from "zustand";

import type { GradingSheet } from "@/services/generated/api.schemas";

import type { Draft, SheetDraft } from "./draft";

const SELECTION_TIMEOUT_MS = 10 * 60 * 1000;
const DRAFT_SELECTION_TIMEOUT_MS = 60 * 60 * 1000;

/** Identifies a grading sheet. */
export type SheetKey = { classId: string; date: string };

export type StoredDraft = Draft & SheetKey & { className: string; savedAt: number };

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

function setStoredDraft(sheet: GradingSheet, draft: StoredDraft | undefined): void {
  const otherDrafts = listOtherDrafts(useGradingStore.getState(), getSheetKey(sheet));
  useGradingStore.setState({ drafts: draft ? [...otherDrafts, draft] : otherDrafts });
}

export function listOtherDrafts(state: GradingState, sheetKey?: SheetKey): StoredDraft[] {
  return state.drafts.filter((storedDraft) => !sheetKey || !isSameSheet(storedDraft, sheetKey));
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

export function saveDraft({ sheet, studentId }: SheetDraft, draft: Draft) {
  const publishId = getStoredDraft(sheet)?.publishId ?? randomUUID();
  const metadata = { ...getSheetKey(sheet), className: sheet.class_name, savedAt: Date.now() };
  const storedDraft = { ...draft, ...metadata, publishId };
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
    setStoredDraft(sheet, undefined);
  } else {
    filterStudents(sheet, (id) => id !== studentId);
  }
}

export function filterStudents(sheet: GradingSheet, isKept: (studentId: string) => boolean): void {
  const draft = getStoredDraft(sheet);
  if (draft !== undefined) {
    const edits = Object.entries(draft.students).filter(([studentId]) => isKept(studentId));
    const isEmpty = draft.shared === undefined && edits.length === 0;
    setStoredDraft(sheet, isEmpty ? undefined : { ...draft, students: Object.fromEntries(edits) });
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

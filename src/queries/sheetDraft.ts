import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";

import { buildSheetDraft, EMPTY_DRAFT, type SheetDraft } from "@/drafts/draft";
import { getStoredDraft, useGradingStore } from "@/drafts/store";
import type { GradingSheet } from "@/services/generated/api.schemas";

/** Follows the draft only while the screen is focused, so typing re-renders no hidden screen. */
export function useSheetDraft(sheet: GradingSheet, studentId?: string): SheetDraft {
  const subscribe = useIsFocused() ? useGradingStore.subscribe : skipSubscription;
  const draft = useSyncExternalStore(subscribe, () => getStoredDraft(sheet) ?? EMPTY_DRAFT);
  return buildSheetDraft({ sheet, draft, studentId });
}

function skipSubscription(): () => void {
  return () => undefined;
}

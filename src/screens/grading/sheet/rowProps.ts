import type { DraftRow, SheetDraft } from "@/drafts/draft";

export interface RowProps {
  sheetDraft: SheetDraft;
  row: DraftRow;
}

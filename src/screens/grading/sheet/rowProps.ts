import type { DraftRow, SheetDraft } from "@/utils/grading/draft";

export interface RowProps {
  sheetDraft: SheetDraft;
  row: DraftRow;
}

import type { RosterRow } from "@/services/generated/api.schemas";

/** The admin's choices by row number. Without one, only a row with the status "new" is selected. */
export type RowChoices = Record<number, boolean>;

export interface SelectionSummary {
  rowNumbers: number[];
  newRowNumbers: number[];
  newCount: number;
  changedCount: number;
  excludedCount: number;
  /** Whether an existing student gets a class, which sends their guardians a message. */
  hasTimetableChange: boolean;
}

export function isSelectable({ status }: RosterRow): boolean {
  return status === "new" || status === "doubtful" || status === "changed";
}

export function isSelected(row: RosterRow, choices: RowChoices): boolean {
  return isSelectable(row) && (choices[row.number] ?? row.status === "new");
}

export function summarizeSelection(rows: RosterRow[], choices: RowChoices): SelectionSummary {
  const selectedRows = rows.filter((row) => isSelected(row, choices));
  const changedRows = selectedRows.filter((row) => row.status === "changed");
  const existingRows = rows.filter((row) => row.status === "existing");
  return {
    rowNumbers: selectedRows.map((row) => row.number),
    newRowNumbers: selectedRows.filter((row) => row.status === "new").map((row) => row.number),
    newCount: countStudents(selectedRows.filter((row) => row.status !== "changed")),
    changedCount: countStudents(changedRows),
    excludedCount: rows.length - selectedRows.length - existingRows.length,
    hasTimetableChange: changedRows.some((row) => row.added_enrollments.length > 0),
  };
}

function countStudents(rows: RosterRow[]): number {
  return new Set(rows.map((row) => row.first_row_number ?? row.number)).size;
}

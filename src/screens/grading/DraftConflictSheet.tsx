import { t } from "@lingui/core/macro";

import { ConflictSheet } from "@/components/forms/ConflictSheet";
import { type Draft, resolveEdit, resolveRow, type SheetDraft } from "@/drafts/draft";

interface DraftConflictSheetProps {
  sheetDraft: SheetDraft;
  onResolve: (draft: Draft) => void;
  onClose: () => void;
}

/** Asks about the conflicts of the shared values, or else of the first student who has any. */
export function DraftConflictSheet({ sheetDraft, onResolve, onClose }: DraftConflictSheetProps) {
  const { draft, shared, includedRows } = sheetDraft;
  if (shared.conflicts.length > 0) {
    return (
      <ConflictSheet
        key={sheetDraft.sheet.shared_version}
        overline={t`For everyone`}
        submitLabel={t`Publish`}
        form={{
          conflicts: shared.conflicts,
          resolveConflicts: (options) =>
            onResolve({ ...draft, shared: resolveEdit(shared, options) }),
          dismissConflicts: onClose,
        }}
      />
    );
  }
  const row = includedRows.find(({ conflicts }) => conflicts.length > 0);
  if (row === undefined) {
    return null;
  }
  return (
    <ConflictSheet
      key={row.student.revision}
      overline={row.student.name}
      submitLabel={t`Publish`}
      form={{
        conflicts: row.conflicts,
        resolveConflicts: (options) => onResolve(resolveRow(sheetDraft, row, options)),
        dismissConflicts: onClose,
      }}
    />
  );
}

import { plural, t } from "@lingui/core/macro";
import { useState } from "react";

import { StatTiles } from "@/components/dashboard/StatTiles";
import { Screen } from "@/components/layout/Screen";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { type RosterDraft, useImportRoster, usePreviewRoster } from "@/queries/rosterImport";
import type { RosterImportResult, RosterInput, RosterRow } from "@/services/generated/api.schemas";
import { formatNumber } from "@/utils/text";

import { PreviewList } from "./PreviewList";
import { RequestBanner } from "./RequestBanner";
import { RosterChoices } from "./RosterChoices";
import { type RowChoices, type SelectionSummary, summarizeSelection } from "./rowSelection";

interface PreviewStepProps {
  importId: string;
  draft: RosterDraft;
  /** Called with null to return to the first step. */
  onDraftChange: (draft: RosterDraft | null) => void;
  onImport: (result: RosterImportResult) => void;
}

export function PreviewStep({ importId, draft, onDraftChange, onImport }: PreviewStepProps) {
  const previewRoster = usePreviewRoster(onDraftChange);
  const importRoster = useImportRoster(onImport, () => previewRoster.mutate(draft.input));
  const isPending = previewRoster.isPending || importRoster.isPending;
  const { rows, sheet_name: sheetName } = draft.preview;
  // Row numbers repeat in each sheet of a workbook.
  const [choicesBySheet, setChoicesBySheet] = useState(new Map<string, RowChoices>());
  const choices = choicesBySheet.get(sheetName) ?? {};
  const summary = summarizeSelection(rows, choices);
  const reviewCount = rows.filter(needsReview).length;

  function handleInputChange(input: RosterInput) {
    importRoster.reset();
    previewRoster.mutate(input);
  }

  function selectRows(changedRows: RosterRow[], isSelected: boolean) {
    const changes = Object.fromEntries(changedRows.map((row) => [row.number, isSelected]));
    setChoicesBySheet(new Map(choicesBySheet).set(sheetName, { ...choices, ...changes }));
  }

  function importSelectedRows() {
    importRoster.mutate({
      ...draft.input,
      id: importId,
      row_numbers: summary.rowNumbers.join(","),
      new_row_numbers: summary.newRowNumbers.join(","),
    });
  }

  const backButton = (
    <IconButton
      icon="chevron-left"
      aria-label={t`Back`}
      disabled={isPending}
      onPress={() => onDraftChange(null)}
    />
  );
  const header = (
    <>
      {rows.length > 0 && (
        <StatTiles
          stats={[
            {
              label: t({ message: "New", context: "students of a roster" }),
              value: formatNumber(summary.newCount),
            },
            {
              label: t({ message: "Changed", context: "students of a roster" }),
              value: formatNumber(summary.changedCount),
            },
            {
              label: t({ message: "Left out", context: "students of a roster" }),
              value: formatNumber(summary.excludedCount),
            },
          ]}
        />
      )}
      {reviewCount > 0 && (
        <Banner
          tone="warning"
          icon="alert-outline"
          message={plural(
            { rowCount: reviewCount },
            {
              one: "Check # row below. Only ticked rows are imported.",
              other: "Check # rows below. Only ticked rows are imported.",
            },
          )}
        />
      )}
      <RosterChoices draft={draft} disabled={isPending} onChange={handleInputChange} />
    </>
  );
  const footer = (
    <>
      <RequestBanner error={importRoster.error ?? previewRoster.error} />
      {summary.hasTimetableChange && (
        <Text variant="caption" color="textSecondary" isCentered>
          {t`Guardians in the app will be told about the added classes.`}
        </Text>
      )}
      <Button
        label={formatImportLabel(summary)}
        requiresConnection
        disabled={summary.rowNumbers.length === 0}
        isLoading={isPending}
        onPress={importSelectedRows}
      />
    </>
  );

  return (
    <Screen
      overline={t`Step 2 of 3`}
      title={t`Check the roster`}
      leading={backButton}
      footer={footer}
    >
      <PreviewList
        rows={rows}
        header={header}
        choices={choices}
        disabled={isPending}
        onSelect={selectRows}
      />
    </Screen>
  );
}

function needsReview({ status, warnings }: RosterRow): boolean {
  return warnings.length > 0 || (status !== "new" && status !== "existing");
}

function formatImportLabel({ newCount, changedCount }: SelectionSummary): string {
  if (newCount > 0 && changedCount > 0) {
    return t`Import ${{ newCount: formatNumber(newCount) }}, change ${{ changedCount: formatNumber(changedCount) }}`;
  }
  if (changedCount > 0) {
    return plural(changedCount, { one: "Change # student", other: "Change # students" });
  }
  return newCount > 0
    ? plural(newCount, { one: "Import # student", other: "Import # students" })
    : t`Import`;
}

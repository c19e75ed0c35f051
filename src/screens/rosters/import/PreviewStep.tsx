import { StatTiles } from "@/components/dashboard/StatTiles";
import { Screen } from "@/components/layout/Screen";
import { ErrorBanner } from "@/components/states/ErrorBanner";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { type RosterDraft, useImportRoster, usePreviewRoster } from "@/queries/rosterImport";
import type { RosterImportResult, RosterInput } from "@/services/generated/api.schemas";
import { formatCount, formatNumber } from "@/utils/text";

import { PreviewList } from "./PreviewList";
import { RequestBanner } from "./RequestBanner";
import { RosterChoices } from "./RosterChoices";

interface PreviewStepProps {
  draft: RosterDraft;
  /** Called with null to return to the first step. */
  onDraftChange: (draft: RosterDraft | null) => void;
  onImport: (result: RosterImportResult) => void;
}

export function PreviewStep({ draft, onDraftChange, onImport }: PreviewStepProps) {
  const previewRoster = usePreviewRoster(onDraftChange);
  const importRoster = useImportRoster(onImport);
  const isPending = previewRoster.isPending || importRoster.isPending;
  const { rows } = draft.preview;
  const invalidRows = rows.filter((row) => row.status === "invalid");
  const newRows = rows.filter((row) => row.status === "new");
  const knownRows = rows.filter((row) => row.status !== "invalid" && row.status !== "new");

  function handleInputChange(input: RosterInput) {
    importRoster.reset();
    previewRoster.mutate(input);
  }

  const backButton = (
    <IconButton
      icon="chevron-left"
      aria-label="Back"
      disabled={isPending}
      onPress={() => onDraftChange(null)}
    />
  );
  const header = (
    <>
      {rows.length > 0 && (
        <StatTiles
          stats={[
            { label: "New", value: formatNumber(newRows.length) },
            { label: "Already here", value: formatNumber(knownRows.length) },
            { label: "To fix", value: formatNumber(invalidRows.length) },
          ]}
        />
      )}
      <RosterChoices draft={draft} disabled={isPending} onChange={handleInputChange} />
      {invalidRows.length > 0 && (
        <ErrorBanner
          message={`Fix ${formatCount(invalidRows.length, "row")} in your roster and load it again, or change the columns above.`}
        />
      )}
    </>
  );
  const footer = (
    <>
      <RequestBanner error={importRoster.error ?? previewRoster.error} />
      <Button
        label={newRows.length > 0 ? `Import ${formatCount(newRows.length, "student")}` : "Import"}
        requiresConnection
        disabled={rows.length === 0 || invalidRows.length > 0}
        isLoading={isPending}
        onPress={() => importRoster.mutate(draft.input)}
      />
    </>
  );

  return (
    <Screen overline="Step 2 of 3" title="Check the roster" leading={backButton} footer={footer}>
      <PreviewList rows={[...invalidRows, ...newRows, ...knownRows]} header={header} />
    </Screen>
  );
}

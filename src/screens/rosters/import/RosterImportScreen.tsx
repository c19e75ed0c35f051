import { useState } from "react";

import { useClientId } from "@/hooks/clientId";
import { useUnsavedInputPrompt } from "@/hooks/unsavedInput";
import type { RosterDraft } from "@/queries/rosterImport";
import type { RosterImportResult } from "@/services/generated/api.schemas";

import { PreviewStep } from "./PreviewStep";
import { ResultStep } from "./ResultStep";
import { SourceStep } from "./SourceStep";

/** The steps share one route, because a picked file cannot be a route parameter. */
export function RosterImportScreen() {
  const importId = useClientId();
  const [pastedText, setPastedText] = useState("");
  const [draft, setDraft] = useState<RosterDraft | null>(null);
  const [result, setResult] = useState<RosterImportResult | null>(null);
  useUnsavedInputPrompt(result === null && (draft !== null || pastedText !== ""));

  if (result !== null) {
    return <ResultStep result={result} />;
  }
  if (draft !== null) {
    return (
      <PreviewStep
        importId={importId}
        draft={draft}
        onDraftChange={setDraft}
        onImport={setResult}
      />
    );
  }
  return (
    <SourceStep pastedText={pastedText} onPastedTextChange={setPastedText} onPreview={setDraft} />
  );
}

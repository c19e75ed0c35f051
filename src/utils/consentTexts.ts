import type { Child } from "@/services/generated/api.schemas";

export const RECORDING_RULE =
  "Staff can record no attendance or grades for a child under 14 without some guardian’s consent.";

/** Does not depend on whether another guardian consents, which the reader must not learn. */
export function prependRecordingRule(child: Child, text: string): string {
  return child.requires_consent ? `${RECORDING_RULE}\n\n${text}` : text;
}

import { t } from "@lingui/core/macro";

import type { Child } from "@/services/generated/api.schemas";

/** Stored with each answer. When the terms change, increment it here and on the server. */
export const PHOTO_CONSENT_TEXT_VERSION = 1;

export function getRecordingRule(): string {
  return t`Staff can record no attendance or grades for a child under 14 unless at least one guardian consents.`;
}

/** Tells staff why they cannot add photos, by a student's `photo_permission`. */
export function getPhotoBlockReason(permission: "not_agreed" | "refused"): string {
  return permission === "refused"
    ? t`A guardian has said no to photos or withdrawn consent.`
    : t`No guardian has allowed photos in the app yet. A paper consent doesn’t cover them.`;
}

/** Does not depend on whether another guardian consents, which the reader must not learn. */
export function prependRecordingRule(child: Child, text: string): string {
  return child.requires_consent ? `${getRecordingRule()}\n\n${text}` : text;
}

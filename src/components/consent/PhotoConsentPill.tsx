import type { MessageDescriptor } from "@lingui/core";
import { msg, t } from "@lingui/core/macro";

import { Pill } from "@/components/ui/Pill";
import type { ChildPhotoConsentStatus } from "@/services/generated/api.schemas";
import type { Tone } from "@/theme";

const PILLS: Record<ChildPhotoConsentStatus, { label: MessageDescriptor; tone: Tone }> = {
  unasked: { label: msg`Photos not decided`, tone: "neutral" },
  undecided: { label: msg`Photos not decided`, tone: "neutral" },
  agreed: { label: msg`Photos allowed`, tone: "success" },
  refused: { label: msg`No photos`, tone: "warning" },
  withdrawn: { label: msg`No photos`, tone: "warning" },
};

export function PhotoConsentPill({ status }: { status: ChildPhotoConsentStatus }) {
  const { label, tone } = PILLS[status];
  return <Pill label={t(label)} tone={tone} />;
}

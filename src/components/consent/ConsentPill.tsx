import type { MessageDescriptor } from "@lingui/core";
import { msg, t } from "@lingui/core/macro";

import { Pill } from "@/components/ui/Pill";
import type { ChildConsentStatus } from "@/services/generated/api.schemas";
import type { Tone } from "@/theme";

const PILLS: Record<ChildConsentStatus, { label: MessageDescriptor; tone: Tone }> = {
  pending: { label: msg`Consent needed`, tone: "warning" },
  active: { label: msg`Consent given`, tone: "success" },
  withdrawn: { label: msg`Consent withdrawn`, tone: "error" },
};

export function ConsentPill({ status }: { status: ChildConsentStatus }) {
  const { label, tone } = PILLS[status];
  return <Pill label={t(label)} tone={tone} />;
}

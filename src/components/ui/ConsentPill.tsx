import type { ChildConsentStatus } from "@/services/generated/api.schemas";
import type { Tone } from "@/theme";

import { Pill } from "./Pill";

const PILLS: Record<ChildConsentStatus, { label: string; tone: Tone }> = {
  pending: { label: "Consent needed", tone: "warning" },
  active: { label: "Consent given", tone: "success" },
  withdrawn: { label: "Consent withdrawn", tone: "error" },
};

export function ConsentPill({ status }: { status: ChildConsentStatus }) {
  return <Pill {...PILLS[status]} />;
}

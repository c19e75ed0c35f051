import { Pill } from "@/components/ui/Pill";
import type { ChildPhotoConsentStatus } from "@/services/generated/api.schemas";
import type { Tone } from "@/theme";

const PILLS: Record<ChildPhotoConsentStatus, { label: string; tone: Tone }> = {
  unasked: { label: "Photos not decided", tone: "neutral" },
  undecided: { label: "Photos not decided", tone: "neutral" },
  agreed: { label: "Photos allowed", tone: "success" },
  refused: { label: "No photos", tone: "warning" },
  withdrawn: { label: "No photos", tone: "warning" },
};

export function PhotoConsentPill({ status }: { status: ChildPhotoConsentStatus }) {
  return <Pill {...PILLS[status]} />;
}

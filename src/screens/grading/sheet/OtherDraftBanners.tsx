import { Banner } from "@/components/ui/Banner";
import { useToday } from "@/hooks/academyTime";
import type { GradingSheet } from "@/services/generated/api.schemas";
import { listOtherDrafts, selectSheet, useGradingStore } from "@/state/gradingStore";
import { formatRelativeDay } from "@/utils/dates";

export function OtherDraftBanners({ sheet }: { sheet: GradingSheet }) {
  const today = useToday();
  const otherDrafts = listOtherDrafts(useGradingStore(), sheet);
  return otherDrafts.map((draft) => (
    <Banner
      key={draft.publishId}
      tone="info"
      icon="file-document-edit-outline"
      message={`Unpublished draft: ${draft.className} · ${formatRelativeDay(draft.date, today)}`}
      action={{ label: "Open", onPress: () => selectSheet(draft) }}
    />
  ));
}

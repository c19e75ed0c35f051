import { t } from "@lingui/core/macro";

import { Banner } from "@/components/ui/Banner";
import { listOtherDrafts, selectSheet, type SheetKey, useGradingStore } from "@/drafts/store";
import { useToday } from "@/hooks/academyTime";
import { formatRelativeDay } from "@/utils/dates";

/** A link to each draft other than that of `sheetKey`. */
export function OtherDraftBanners({ sheetKey }: { sheetKey?: SheetKey }) {
  const today = useToday();
  const otherDrafts = listOtherDrafts(useGradingStore(), sheetKey);
  return otherDrafts.map((draft) => (
    <Banner
      key={draft.publishId}
      tone="info"
      icon="file-document-edit-outline"
      message={t`Unpublished draft: ${{ className: draft.className }} · ${{ day: formatRelativeDay(draft.date, today) }}`}
      action={{ label: t`Open`, onPress: () => selectSheet(draft) }}
    />
  ));
}

import { t } from "@lingui/core/macro";

import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";

/** After a change to this text, increment PHOTO_CONSENT_TEXT_VERSION. */
export function PhotoConsentTerms({ childName }: { childName: string }) {
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="camera-outline" />}
        title={t`What teachers photograph`}
        description={t`Projects that ${childName} builds in class. ${childName} may be in the picture.`}
      />
      <ListRow
        leading={<IconTile icon="lock-outline" />}
        title={t`Who sees the photos`}
        description={t`Only academy staff, and ${childName}’s guardians who allow photos. They are kept until you ask us to delete them.`}
      />
      <ListRow
        leading={<IconTile icon="camera-off-outline" />}
        title={t`Photos are optional`}
        description={t`If any guardian says no, no more are added. You still see links and code, and you can change your mind in Settings.`}
      />
    </ListCard>
  );
}

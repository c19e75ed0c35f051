import { t } from "@lingui/core/macro";
import { useState } from "react";

import { PhotoConsentPill } from "@/components/consent/PhotoConsentPill";
import { PhotoConsentSheet } from "@/components/consent/PhotoConsentSheet";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import type { Child } from "@/services/generated/api.schemas";

export function PhotoConsentRow({ child }: { child: Child }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile icon="camera-outline" />}
        title={t`Project photos`}
        badge={<PhotoConsentPill status={child.photo_consent_status} />}
        trailing={<Icon name="chevron-right" size={22} color="textSecondary" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <PhotoConsentSheet child={child} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

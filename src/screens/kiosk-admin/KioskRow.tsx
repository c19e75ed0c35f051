import { t } from "@lingui/core/macro";
import { useState } from "react";

import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import { useLastKnownTime, useToday } from "@/hooks/academyTime";
import type { Kiosk } from "@/services/generated/api.schemas";
import { formatRelativeTime } from "@/utils/dates";

import { KioskSheet } from "./KioskSheet";

export function KioskRow({ kiosk, updatedAt }: { kiosk: Kiosk; updatedAt: number }) {
  const [isOpen, setIsOpen] = useState(false);
  const contactTime = formatRelativeTime(kiosk.last_contact_at, useToday());
  const isLive = useLastKnownTime(updatedAt) === null;
  return (
    <>
      <ListRow
        leading={<IconTile icon="tablet" />}
        title={kiosk.name}
        description={t`Last online: ${contactTime}`}
        badge={isLive && <StatusPill kiosk={kiosk} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <KioskSheet kiosk={kiosk} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function StatusPill({ kiosk }: { kiosk: Kiosk }) {
  if (!kiosk.is_online) {
    return <Pill label={t`Not connected`} tone="neutral" />;
  }
  if (kiosk.paused_until) {
    return <Pill label={t`Paused`} tone="warning" />;
  }
  return <Pill label={t`Online`} tone="success" />;
}

import { t } from "@lingui/core/macro";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import { useLastKnownTime, useToday } from "@/hooks/academyTime";
import { useChangeAnnouncement } from "@/hooks/announcement";
import type { CurrentStatus } from "@/services/generated/api.schemas";
import { radii } from "@/theme";

import { describeCurrentStatus, describeLastKnownStatus } from "./currentStatusText";

interface CurrentStatusCardProps {
  status: CurrentStatus;
  updatedAt: number;
}

/** Home's top card: where the child is today, or else the next lesson. */
export function CurrentStatusCard({ status, updatedAt }: CurrentStatusCardProps) {
  const today = useToday();
  const lastKnownTime = useLastKnownTime(updatedAt);
  const { icon, tone, title, description, isLive } = lastKnownTime
    ? describeLastKnownStatus(status, lastKnownTime)
    : describeCurrentStatus(status, today);
  useChangeAnnouncement(title);
  return (
    <Card aria-live="polite" style={styles.card}>
      <ListRow
        title={title}
        description={description}
        leading={<IconTile icon={icon} tone={tone} />}
        accessory={isLive && <Pill label={t`Live`} tone="success" />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingHorizontal: 14, borderRadius: radii.tile },
});

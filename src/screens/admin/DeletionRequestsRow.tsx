import { plural, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";

import { DeadlinePill } from "@/components/ui/DeadlinePill";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import type { DeletionSummary } from "@/services/generated/api.schemas";

interface DeletionRequestsRowProps {
  summary: DeletionSummary;
  updatedAt: number;
}

/** The row on the Admin tab. */
export function DeletionRequestsRow({ summary, updatedAt }: DeletionRequestsRowProps) {
  const navigation = useNavigation();
  const { pending_count: pendingCount, days_left: daysLeft } = summary;
  return (
    <ListRow
      leading={<IconTile icon="delete-clock-outline" />}
      title={t`Deletion requests`}
      description={plural(pendingCount, { 0: "None pending", other: "# pending" })}
      badge={daysLeft !== null && <DeadlinePill daysLeft={daysLeft} updatedAt={updatedAt} />}
      onPress={() => navigation.navigate("DeletionRequests")}
    />
  );
}

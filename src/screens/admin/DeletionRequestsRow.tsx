import { useNavigation } from "@react-navigation/native";

import { DeadlinePill } from "@/components/ui/DeadlinePill";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import type { DeletionSummary } from "@/services/generated/api.schemas";
import { formatNumber } from "@/utils/text";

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
      title="Deletion requests"
      description={`${pendingCount > 0 ? formatNumber(pendingCount) : "None"} pending`}
      badge={daysLeft !== null && <DeadlinePill daysLeft={daysLeft} updatedAt={updatedAt} />}
      onPress={() => navigation.navigate("DeletionRequests")}
    />
  );
}

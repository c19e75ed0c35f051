import { t } from "@lingui/core/macro";

import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useLastKnownTime, useToday } from "@/hooks/academyTime";
import type { CutoffStatus } from "@/services/generated/api.schemas";
import { formatDayAndTime, formatRelativeTime } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

interface CutoffStatusRowProps {
  status: CutoffStatus;
  updatedAt: number;
}

export function CutoffStatusRow({ status, updatedAt }: CutoffStatusRowProps) {
  const lastRunText = formatLastRun(status.last_run_at, useToday());
  const lastKnownTime = useLastKnownTime(updatedAt);
  if (lastKnownTime !== null) {
    return (
      <ListRow
        leading={<IconTile icon="history" tone="neutral" />}
        title={status.is_running ? t`Absence check was running` : t`Absence check had stopped`}
        description={t`Last known on ${{ time: formatDayAndTime(lastKnownTime) }}`}
      />
    );
  }
  if (!status.is_running) {
    return (
      <ListRow
        leading={<IconTile icon="alert" tone="error" />}
        title={t`Absence check has stopped`}
        titleColor="error"
        description={t`${lastRunText}. Absences and their alerts are delayed. Tell whoever runs your server.`}
      />
    );
  }
  return (
    <ListRow
      leading={<IconTile icon="check-decagram" tone="success" />}
      title={t`Absence check is running`}
      description={joinDetails(
        lastRunText,
        t`${{ absentCount: status.absent_today_count }} marked absent today`,
      )}
    />
  );
}

function formatLastRun(lastRunAt: string | null, today: string): string {
  if (lastRunAt === null) {
    return t`It has never run`;
  }
  return t`Last run ${{ time: formatRelativeTime(lastRunAt, today) }}`;
}

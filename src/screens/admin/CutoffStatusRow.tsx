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
        title={status.is_running ? "Absence check was running" : "Absence check had stopped"}
        description={`Last known on ${formatDayAndTime(lastKnownTime)}`}
      />
    );
  }
  if (!status.is_running) {
    return (
      <ListRow
        leading={<IconTile icon="alert" tone="error" />}
        title="Absence check has stopped"
        titleColor="error"
        description={`${lastRunText}. Absences and their alerts are delayed. Tell whoever runs your server.`}
      />
    );
  }
  return (
    <ListRow
      leading={<IconTile icon="check-decagram" tone="success" />}
      title="Absence check is running"
      description={joinDetails(lastRunText, `${status.absent_today_count} marked absent today`)}
    />
  );
}

function formatLastRun(lastRunAt: string | null, today: string): string {
  if (lastRunAt === null) {
    return "It has never run";
  }
  return `Last run ${formatRelativeTime(lastRunAt, today)}`;
}

import { QueryList } from "@/components/layout/QueryList";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useMeetingAlertsQuery } from "@/hooks/meetings";
import type { StackScreenProps } from "@/navigation/stack";
import { formatDayAndTime } from "@/utils/dates";

export function MeetingUpdatesScreen({ route }: StackScreenProps<"MeetingUpdates">) {
  const query = useMeetingAlertsQuery(route.params.studentId);
  return (
    <Screen overline="Messages" title="Meeting updates">
      <QueryList
        query={query}
        items={query.data}
        layout="rows"
        errorTitle="We couldn’t load your meeting updates"
        renderItem={(alert) => (
          <ListRow
            leading={<IconTile icon="calendar-account-outline" />}
            title={alert.title}
            description={`${alert.body}\nSent ${formatDayAndTime(alert.created_at)}`}
          />
        )}
        emptyState={
          <EmptyState
            icon="bell-outline"
            title="No updates yet"
            message="Confirmations and cancellations appear here."
          />
        }
      />
    </Screen>
  );
}

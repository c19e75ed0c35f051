import { t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";

import { QueryList } from "@/components/layout/QueryList";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import type { StackScreenProps } from "@/navigation/types";
import { useMeetingAlertsQuery } from "@/queries/meetings";
import type { Notification } from "@/services/generated/api.schemas";
import { spacing } from "@/theme";
import { formatDayAndTime } from "@/utils/dates";

export function MeetingUpdatesScreen({ route }: StackScreenProps<"MeetingUpdates">) {
  const query = useMeetingAlertsQuery(route.params.studentId);
  return (
    <Screen overline={t`Messages`} title={t`Meeting updates`}>
      <QueryList
        query={query}
        items={query.data}
        layout="cards"
        newItemLabel={t`New update`}
        errorTitle={t`We couldn’t load your meeting updates`}
        renderItem={(alert) => <AlertCard alert={alert} />}
        emptyState={
          <EmptyState
            icon="bell-outline"
            title={t`No updates yet`}
            message={t`Confirmations and cancellations appear here.`}
          />
        }
      />
    </Screen>
  );
}

function AlertCard({ alert }: { alert: Notification }) {
  return (
    <Card style={styles.card}>
      <IconTile icon="calendar-account-outline" />
      <View style={styles.text}>
        <Text variant="overline" color="accent">
          {t`Sent ${{ sentTime: formatDayAndTime(alert.created_at) }}`}
        </Text>
        <Text variant="bodyBold">{alert.title}</Text>
        <Text variant="caption" color="textSecondary">
          {alert.body}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row" },
  text: { flex: 1, gap: spacing.xs },
});

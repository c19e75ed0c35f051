import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";

import { QueryList } from "@/components/layout/QueryList";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { Avatar } from "@/components/ui/Avatar";
import { Banner } from "@/components/ui/Banner";
import { DeadlinePill } from "@/components/ui/DeadlinePill";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import { useDeletionRequestsQuery } from "@/queries/privacy";
import type { AdminDeletionRequest } from "@/services/generated/api.schemas";
import { formatDay, formatFullDate } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

export function DeletionRequestsScreen() {
  const query = useDeletionRequestsQuery();
  const hasPendingRequest = query.data?.some((request) => request.status === "pending");
  return (
    <Screen overline={t({ message: "Admin", context: "tab" })} title={t`Deletion requests`}>
      <QueryList
        query={query}
        newItemLabel={t`New request`}
        errorTitle={t`We couldn’t load the requests`}
        items={query.data}
        layout="rows"
        header={
          hasPendingRequest && (
            <Banner
              tone="info"
              icon="timer-sand"
              message={t`Close each request within 30 days. The parent gets the outcome by e-mail.`}
            />
          )
        }
        renderItem={(request) =>
          request.status === "pending" ? (
            <PendingRow request={request} updatedAt={query.updatedAt} />
          ) : (
            <ClosedRow request={request} />
          )
        }
        emptyState={
          <EmptyState
            icon="delete-clock-outline"
            title={t`No deletion requests`}
            message={t`When a parent asks for data to be deleted, you are told at once and have 30 days to answer.`}
          />
        }
      />
    </Screen>
  );
}

function PendingRow({ request, updatedAt }: { request: AdminDeletionRequest; updatedAt: number }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar name={request.subject_label} size={40} />}
      title={request.subject_label}
      description={joinDetails(
        request.student_id ? t`Student` : t`Parent account`,
        formatDay(request.created_at),
      )}
      badge={<DeadlinePill daysLeft={request.days_left} updatedAt={updatedAt} />}
      onPress={() => navigation.navigate("DeletionReview", { requestId: request.id })}
    />
  );
}

function ClosedRow({ request }: { request: AdminDeletionRequest }) {
  const isDone = request.status === "done";
  const tone = isDone ? "success" : "neutral";
  return (
    <ListRow
      leading={<IconTile icon={isDone ? "check" : "close"} tone={tone} />}
      title={
        request.subject_label || t`Sent ${{ requestDate: formatFullDate(request.created_at) }}`
      }
      description={joinDetails(
        request.closed_at && t`Closed ${{ decisionDate: formatFullDate(request.closed_at) }}`,
        request.rejection_reason,
      )}
      badge={<Pill label={isDone ? t`Done` : t`Rejected`} tone={tone} />}
    />
  );
}

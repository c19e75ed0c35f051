import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useAccount } from "@/hooks/account";
import { useCancelDeletionRequest } from "@/queries/privacy";
import type { DeletionRequest } from "@/services/generated/api.schemas";
import { formatFullDate } from "@/utils/dates";

/** A parent's request is pending or rejected: a completed one no longer names its requester. */
export function OwnRequestCard({ request }: { request: DeletionRequest }) {
  const { children } = useAccount();
  const cancelRequest = useCancelDeletionRequest(request.id);
  const childName = children.find(({ id }) => id === request.student_id)?.name ?? "A child";
  const isPending = request.status === "pending";
  return (
    <Card>
      <Row isSpread wraps>
        <Text variant="heading">
          {request.student_id === null ? "Your account" : `${childName}’s data`}
        </Text>
        {isPending ? (
          <Pill label="Pending" tone="warning" />
        ) : (
          <Pill label="Rejected" tone="error" />
        )}
      </Row>
      <Text color="textSecondary">
        Sent on {formatFullDate(request.created_at)}.
        {isPending && ` The academy answers by ${formatFullDate(request.due_on)}.`}
      </Text>
      {isPending ? (
        <Button
          label="Cancel request"
          variant="secondary"
          isCompact
          requiresConnection
          isLoading={cancelRequest.isPending}
          onPress={() => cancelRequest.mutate()}
        />
      ) : (
        <Text>Reason: {request.rejection_reason}</Text>
      )}
    </Card>
  );
}

import { t } from "@lingui/core/macro";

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
  const child = children.find(({ id }) => id === request.student_id);
  const childTitle = child ? t`${{ name: child.name }}’s data` : t`A child’s data`;
  const requestDate = formatFullDate(request.created_at);
  const dueDate = formatFullDate(request.due_on);
  const isPending = request.status === "pending";
  return (
    <Card>
      <Row isSpread wraps>
        <Text variant="heading">{request.student_id === null ? t`Your account` : childTitle}</Text>
        {isPending ? (
          <Pill label={t`Pending`} tone="warning" />
        ) : (
          <Pill label={t`Rejected`} tone="error" />
        )}
      </Row>
      <Text color="textSecondary">
        {isPending
          ? t`Sent on ${requestDate}. The academy answers by ${dueDate}.`
          : t`Sent on ${requestDate}.`}
      </Text>
      {isPending ? (
        <Button
          label={t`Cancel request`}
          variant="secondary"
          isCompact
          requiresConnection
          isLoading={cancelRequest.isPending}
          onPress={() => cancelRequest.mutate()}
        />
      ) : (
        <Text>{t`Reason: ${{ reason: request.rejection_reason }}`}</Text>
      )}
    </Card>
  );
}

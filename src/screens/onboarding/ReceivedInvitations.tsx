import { t } from "@lingui/core/macro";
import { StyleSheet } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { ShiftGuard } from "@/components/ui/ShiftGuard";
import { Text } from "@/components/ui/Text";
import {
  useAcceptStaffInvitation,
  useDeclineStaffInvitation,
  useReceivedInvitationsQuery,
} from "@/queries/staff";
import type { ReceivedInvitation } from "@/services/generated/api.schemas";
import { requestConfirmation } from "@/state/confirmationStore";
import { getStaffRoleDescription } from "@/utils/staffRoles";

/** The staff invitations of an account that has no academy. */
export function ReceivedInvitations() {
  const query = useReceivedInvitationsQuery();
  if (query.data === undefined && query.error !== null) {
    return (
      <Banner
        tone="warning"
        icon="email-alert-outline"
        message={t`We couldn’t check for staff invitations.`}
        action={{ label: t`Check again`, onPress: query.refreshQuery }}
      />
    );
  }
  return (
    <ShiftGuard>
      {query.data?.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
    </ShiftGuard>
  );
}

function InvitationCard({ invitation }: { invitation: ReceivedInvitation }) {
  const acceptInvitation = useAcceptStaffInvitation();
  const declineInvitation = useDeclineStaffInvitation();
  const academyName = invitation.academy_name;

  function confirmDecline() {
    requestConfirmation({
      title: t`Decline this invitation?`,
      message: t`To join ${academyName} later, you will need a new one.`,
      confirmLabel: t`Decline`,
      isDestructive: true,
      onConfirm: () => declineInvitation.mutate(invitation.id),
    });
  }

  return (
    <Card>
      <Text variant="overline" color="accent">
        {invitation.role === "admin" ? t`Invited as admin` : t`Invited as teacher`}
      </Text>
      <Text role="heading" variant="title">
        {t`Join ${academyName}`}
      </Text>
      <Text color="textSecondary">{getStaffRoleDescription(invitation.role)}</Text>
      <Row wraps>
        <Button
          label={t`Decline`}
          variant="secondary"
          requiresConnection
          isLoading={declineInvitation.isPending}
          onPress={confirmDecline}
        />
        <Button
          label={t`Accept`}
          requiresConnection
          isLoading={acceptInvitation.isPending}
          style={styles.acceptButton}
          onPress={() => acceptInvitation.mutate(invitation)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  acceptButton: { flexGrow: 1 },
});

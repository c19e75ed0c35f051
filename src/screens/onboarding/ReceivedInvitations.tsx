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
import { STAFF_ROLES } from "@/utils/staffRoles";

/** The staff invitations of an account that has no academy. */
export function ReceivedInvitations() {
  const query = useReceivedInvitationsQuery();
  if (query.data === undefined && query.error !== null) {
    return (
      <Banner
        tone="warning"
        icon="email-alert-outline"
        message="We couldn’t check for staff invitations."
        action={{ label: "Check again", onPress: query.refreshQuery }}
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

  function confirmDecline() {
    requestConfirmation({
      title: "Decline this invitation?",
      message: `To join ${invitation.academy_name} later, you will need a new one.`,
      confirmLabel: "Decline",
      isDestructive: true,
      onConfirm: () => declineInvitation.mutate(invitation.id),
    });
  }

  return (
    <Card>
      <Text variant="overline" color="accent">
        Invited as {invitation.role}
      </Text>
      <Text role="heading" variant="title">
        Join {invitation.academy_name}
      </Text>
      <Text color="textSecondary">{STAFF_ROLES[invitation.role].description}</Text>
      <Row wraps>
        <Button
          label="Decline"
          variant="secondary"
          requiresConnection
          isLoading={declineInvitation.isPending}
          onPress={confirmDecline}
        />
        <Button
          label="Accept"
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

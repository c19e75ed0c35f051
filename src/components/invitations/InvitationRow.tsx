import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { useRevokeInvitation, useSendInvitation } from "@/queries/invitations";
import type { GuardianInvitation } from "@/services/generated/api.schemas";
import { requestConfirmation } from "@/state/confirmationStore";

import { INVITATION_STATUS_PILLS, isEmailQueued } from "./invitationStatuses";

interface InvitationRowProps {
  invitation: GuardianInvitation;
  description?: string;
}

export function hasJoined({ status }: GuardianInvitation): boolean {
  return status === "joined" || status === "consented";
}

export function InvitationRow({ invitation, description }: InvitationRowProps) {
  const pillProps = INVITATION_STATUS_PILLS[invitation.status];
  const rowProps = {
    leading: <IconTile icon="email-outline" tone={pillProps.tone} />,
    title: invitation.email,
    description,
  };
  if (hasJoined(invitation)) {
    return <ListRow {...rowProps} badge={<Pill {...pillProps} />} />;
  }
  return (
    <ListRow
      {...rowProps}
      badge={
        <Row wraps isSpread style={styles.statusRow}>
          <Pill {...pillProps} />
          <Row key={invitation.id} style={styles.buttons}>
            {!isEmailQueued(invitation) && <SendButton invitation={invitation} />}
            <RemoveButton invitation={invitation} />
          </Row>
        </Row>
      }
    />
  );
}

function SendButton({ invitation }: { invitation: GuardianInvitation }) {
  const sendInvitation = useSendInvitation(invitation);
  const label = invitation.status === "not_invited" ? "Send" : "Resend";
  return (
    <Button
      label={label}
      aria-label={`${label} to ${invitation.email}`}
      variant="text"
      isCompact
      requiresConnection
      isLoading={sendInvitation.isPending}
      onPress={() => sendInvitation.mutate()}
    />
  );
}

function RemoveButton({ invitation }: { invitation: GuardianInvitation }) {
  const revokeInvitation = useRevokeInvitation(invitation.id);

  function confirmRevocation() {
    requestConfirmation({
      title: "Remove this invitation?",
      message: `${invitation.email} is removed from ${invitation.student_name}, and any code sent to it stops working.`,
      confirmLabel: "Remove",
      isDestructive: true,
      onConfirm: revokeInvitation.mutate,
    });
  }

  return (
    <IconButton
      icon="close"
      aria-label={`Remove the invitation to ${invitation.email}`}
      variant="trailing"
      requiresConnection
      disabled={revokeInvitation.isPending}
      onPress={confirmRevocation}
    />
  );
}

const styles = StyleSheet.create({
  statusRow: { width: "100%", columnGap: 0 },
  buttons: { marginVertical: -6, marginLeft: "auto" },
});

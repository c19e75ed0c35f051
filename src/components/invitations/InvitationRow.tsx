import { t } from "@lingui/core/macro";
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
import { spacing } from "@/theme";

import { getInvitationPill, isEmailQueued } from "./invitationStatuses";

interface InvitationRowProps {
  invitation: GuardianInvitation;
  description?: string;
}

export function hasJoined({ status }: GuardianInvitation): boolean {
  return status === "joined" || status === "consented";
}

export function InvitationRow({ invitation, description }: InvitationRowProps) {
  const pillProps = getInvitationPill(invitation.status);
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
  const { email, status } = invitation;
  const isUnsent = status === "not_invited";
  return (
    <Button
      label={isUnsent ? t`Send` : t`Resend`}
      aria-label={isUnsent ? t`Send to ${email}` : t`Resend to ${email}`}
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
  const { email, student_name: studentName } = invitation;

  function confirmRevocation() {
    requestConfirmation({
      title: t`Remove this invitation?`,
      message: t`${email} is removed from ${studentName}, and any code sent to it stops working.`,
      confirmLabel: t`Remove`,
      isDestructive: true,
      onConfirm: revokeInvitation.mutate,
    });
  }

  return (
    <IconButton
      icon="close"
      aria-label={t`Remove the invitation to ${email}`}
      variant="trailing"
      requiresConnection
      disabled={revokeInvitation.isPending}
      onPress={confirmRevocation}
    />
  );
}

const styles = StyleSheet.create({
  statusRow: { width: "100%", columnGap: 0 },
  buttons: { gap: spacing.lg, marginVertical: -6, marginLeft: "auto" },
});

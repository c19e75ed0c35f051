import { t } from "@lingui/core/macro";

import { isEmailQueued } from "@/components/invitations/invitationStatuses";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useResendStaffInvitation, useRevokeStaffInvitation } from "@/queries/staff";
import type { StaffInvitation } from "@/services/generated/api.schemas";
import { requestConfirmation } from "@/state/confirmationStore";

interface StaffInvitationSheetProps {
  invitation: StaffInvitation;
  onClose: () => void;
}

export function StaffInvitationSheet({ invitation, onClose }: StaffInvitationSheetProps) {
  const { id, display_name: name } = invitation;
  const resendInvitation = useResendStaffInvitation(onClose);
  const revokeInvitation = useRevokeStaffInvitation(onClose);

  function confirmRevocation() {
    requestConfirmation({
      title: t`Revoke this invitation?`,
      message: t`${name} will no longer be able to join your academy.`,
      confirmLabel: t({ message: "Revoke", context: "cancel an invitation" }),
      isDestructive: true,
      onConfirm: () => revokeInvitation.mutate(id),
    });
  }

  return (
    <Sheet overline={describeRole(invitation)} title={name} onClose={onClose}>
      <Text color="textSecondary">{describeInvitation(invitation)}</Text>
      {!isEmailQueued(invitation) && (
        <Button
          label={t`Send again`}
          icon="email-fast-outline"
          requiresConnection
          isLoading={resendInvitation.isPending}
          onPress={() => resendInvitation.mutate(id)}
        />
      )}
      <Button
        label={t`Revoke invitation`}
        variant="danger"
        requiresConnection
        isLoading={revokeInvitation.isPending}
        onPress={confirmRevocation}
      />
    </Sheet>
  );
}

function describeRole({ role }: StaffInvitation): string {
  return role === "admin"
    ? t({ message: "Invited as admin", context: "sent invitation" })
    : t({ message: "Invited as teacher", context: "sent invitation" });
}

function describeInvitation({ email, status }: StaffInvitation): string {
  switch (status) {
    case "expired":
      return t`The invitation to ${email} has expired.`;
    case "undeliverable":
      return t`We couldn’t deliver the e-mail to ${email}. Please check the address.`;
    case "waiting":
      return t`Your academy has reached its daily limit of invitations, so the e-mail goes out later. They can already sign in with ${email} and tap Accept.`;
    default:
      return t`They join by signing in with ${email} and tapping Accept.`;
  }
}

import { t } from "@lingui/core/macro";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useUpdateStaffMember } from "@/queries/staff";
import type { StaffMember } from "@/services/generated/api.schemas";
import { requestConfirmation } from "@/state/confirmationStore";
import { getStaffRoleDescription, getStaffRoleLabel } from "@/utils/staffRoles";

interface StaffMemberSheetProps {
  member: StaffMember;
  onClose: () => void;
}

export function StaffMemberSheet({ member, onClose }: StaffMemberSheetProps) {
  const updateRole = useUpdateStaffMember(member.id, onClose);
  const updateAccess = useUpdateStaffMember(member.id, onClose);
  const name = member.display_name;
  const otherRole = member.role === "admin" ? "teacher" : "admin";

  function confirmRoleChange() {
    requestConfirmation({
      title:
        otherRole === "admin"
          ? t`Change ${name}’s role to admin?`
          : t`Change ${name}’s role to teacher?`,
      message: getStaffRoleDescription(otherRole),
      confirmLabel: t`Change role`,
      onConfirm: () => updateRole.mutate({ role: otherRole }),
    });
  }

  function confirmDeactivation() {
    requestConfirmation({
      title: t`Deactivate ${name}?`,
      message: t`They are signed out at once, and their upcoming meetings are cancelled. Everything they wrote is kept.`,
      confirmLabel: t`Deactivate`,
      isDestructive: true,
      onConfirm: () => updateAccess.mutate({ is_active: false }),
    });
  }

  return (
    <Sheet overline={getStaffRoleLabel(member.role)} title={name} onClose={onClose}>
      {member.is_active ? (
        <>
          <Text color="textSecondary">{getStaffRoleDescription(member.role)}</Text>
          <Button
            label={otherRole === "admin" ? t`Make admin` : t`Make teacher`}
            icon="account-switch-outline"
            variant="secondary"
            requiresConnection
            isLoading={updateRole.isPending}
            onPress={confirmRoleChange}
          />
          <Button
            label={t`Deactivate account`}
            icon="account-off-outline"
            variant="danger"
            requiresConnection
            isLoading={updateAccess.isPending}
            onPress={confirmDeactivation}
          />
        </>
      ) : (
        <>
          <Text color="textSecondary">{t`This account is deactivated and can’t sign in.`}</Text>
          <Button
            label={t`Reactivate account`}
            icon="account-check-outline"
            requiresConnection
            isLoading={updateAccess.isPending}
            onPress={() => updateAccess.mutate({ is_active: true })}
          />
        </>
      )}
    </Sheet>
  );
}

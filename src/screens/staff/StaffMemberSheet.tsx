import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useUpdateStaffMember } from "@/queries/staff";
import type { StaffMember } from "@/services/generated/api.schemas";
import { requestConfirmation } from "@/state/confirmationStore";
import { STAFF_ROLES } from "@/utils/staffRoles";

interface StaffMemberSheetProps {
  member: StaffMember;
  onClose: () => void;
}

export function StaffMemberSheet({ member, onClose }: StaffMemberSheetProps) {
  const updateRole = useUpdateStaffMember(member.id, onClose);
  const updateAccess = useUpdateStaffMember(member.id, onClose);
  const otherRole = member.role === "admin" ? "teacher" : "admin";

  function confirmRoleChange() {
    requestConfirmation({
      title: `Change ${member.display_name}’s role to ${otherRole}?`,
      message: STAFF_ROLES[otherRole].description,
      confirmLabel: "Change role",
      onConfirm: () => updateRole.mutate({ role: otherRole }),
    });
  }

  function confirmDeactivation() {
    requestConfirmation({
      title: `Deactivate ${member.display_name}?`,
      message:
        "They are signed out at once, and their upcoming meetings are cancelled. Everything they wrote is kept.",
      confirmLabel: "Deactivate",
      isDestructive: true,
      onConfirm: () => updateAccess.mutate({ is_active: false }),
    });
  }

  return (
    <Sheet overline={STAFF_ROLES[member.role].label} title={member.display_name} onClose={onClose}>
      {member.is_active ? (
        <>
          <Text color="textSecondary">{STAFF_ROLES[member.role].description}</Text>
          <Button
            label={`Make ${otherRole}`}
            icon="account-switch-outline"
            variant="secondary"
            requiresConnection
            isLoading={updateRole.isPending}
            onPress={confirmRoleChange}
          />
          <Button
            label="Deactivate account"
            icon="account-off-outline"
            variant="danger"
            requiresConnection
            isLoading={updateAccess.isPending}
            onPress={confirmDeactivation}
          />
        </>
      ) : (
        <>
          <Text color="textSecondary">This account is deactivated and can’t sign in.</Text>
          <Button
            label="Reactivate account"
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

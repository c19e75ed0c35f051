import { t } from "@lingui/core/macro";

import { performWrite, useActionMutation } from "@/hooks/mutations";
import { useScreenQuery } from "@/hooks/screenQuery";
import { updateCachedAccount } from "@/services/account";
import * as api from "@/services/generated/api";
import type {
  ReceivedInvitation,
  StaffInvitationInput,
  StaffMemberInput,
} from "@/services/generated/api.schemas";
import { showSnackbar } from "@/state/snackbarStore";

export function useStaffDirectoryQuery() {
  return useScreenQuery({ queryKey: ["staff"], queryFn: () => api.getStaffDirectory() });
}

export function useUpdateStaffMember(userId: string, onUpdated: () => void) {
  return useActionMutation(
    (input: StaffMemberInput) => api.updateStaffMember(userId, input),
    (member) => {
      showSnackbar(t`${{ name: member.display_name }}’s access was changed`);
      onUpdated();
    },
  );
}

export function inviteStaffMember(input: StaffInvitationInput) {
  return performWrite(api.inviteStaffMember(input));
}

export function useResendStaffInvitation(onSent: () => void) {
  return useActionMutation(api.resendStaffInvitation, () => {
    showSnackbar(t`We’ll send the invitation again`);
    onSent();
  });
}

export function useRevokeStaffInvitation(onRevoked: () => void) {
  return useActionMutation(api.revokeStaffInvitation, () => {
    showSnackbar(t`Invitation revoked`);
    onRevoked();
  });
}

export function useReceivedInvitationsQuery() {
  return useScreenQuery({
    queryKey: ["received-invitations"],
    queryFn: () => api.listReceivedInvitations(),
  });
}

export function useAcceptStaffInvitation() {
  return useActionMutation(async ({ id, role }: ReceivedInvitation) => {
    const academy = await api.acceptStaffInvitation(id);
    await updateCachedAccount(() => ({ academy, role }));
  });
}

export function useDeclineStaffInvitation() {
  return useActionMutation(api.declineStaffInvitation, () => showSnackbar(t`Invitation declined`));
}

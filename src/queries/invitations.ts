import { infiniteQueryOptions } from "@tanstack/react-query";

import { performWrite, useActionMutation } from "@/hooks/mutations";
import { useFeedQuery } from "@/hooks/screenQuery";
import * as api from "@/services/generated/api";
import type {
  GroupInvitationInputGroup,
  GuardianInvitation,
} from "@/services/generated/api.schemas";
import { showSnackbar } from "@/state/snackbarStore";
import { formatCount } from "@/utils/text";

export function useInvitationsQuery() {
  return useFeedQuery(
    infiniteQueryOptions({
      queryKey: ["guardian-invitations"],
      queryFn: ({ pageParam }) => api.listGuardianInvitations({ cursor: pageParam }),
      initialPageParam: "",
      getNextPageParam: (page) => page.next_cursor,
      select: ({ pages }) => ({
        guardianCounts: pages[0]?.guardian_counts,
        invitations: pages.flatMap((page) => page.results),
      }),
    }),
  );
}

export function useInviteGroup(onSuccess?: () => void) {
  return useActionMutation(
    (group: GroupInvitationInputGroup) => api.inviteGuardianGroup({ group }),
    (result) => {
      showSnackbar(`Sending ${formatCount(result.guardian_count, "invitation")}`);
      onSuccess?.();
    },
  );
}

export function inviteGuardian(studentId: string, email: string): Promise<void> {
  return performWrite(api.inviteGuardian(studentId, { email }));
}

export function useSendInvitation({ student_id: studentId, email }: GuardianInvitation) {
  return useActionMutation(
    () => api.inviteGuardian(studentId, { email }),
    () => showSnackbar(`Sending the invitation to ${email}`),
  );
}

export function useRevokeInvitation(invitationId: string) {
  return useActionMutation(
    () => api.revokeGuardianInvitation(invitationId),
    () => showSnackbar("Invitation removed"),
  );
}

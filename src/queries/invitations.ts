import { plural, t } from "@lingui/core/macro";
import { infiniteQueryOptions } from "@tanstack/react-query";

import { performWrite, useActionMutation } from "@/hooks/mutations";
import { useFeedQuery } from "@/hooks/screenQuery";
import { createPageOptions } from "@/services/feedPages";
import * as api from "@/services/generated/api";
import type { GroupInvitationInput, GuardianInvitation } from "@/services/generated/api.schemas";
import { showSnackbar } from "@/state/snackbarStore";
import { isClientError } from "@/utils/apiError";
import { formatNumber } from "@/utils/text";

export type InvitationFilter = "not_delivered" | "waiting";

const STATUSES_BY_FILTER: Record<InvitationFilter, GuardianInvitation["status"][]> = {
  not_delivered: ["undeliverable"],
  waiting: ["waiting", "sending"],
};

function getInvitationsQueryOptions(group?: InvitationFilter) {
  return infiniteQueryOptions({
    queryKey: ["guardian-invitations", group ?? "all"],
    ...createPageOptions((page) => api.listGuardianInvitations({ group, ...page })),
    select: ({ pages }) =>
      pages[0] && { ...pages[0], results: pages.flatMap((page) => page.results) },
  });
}

/** Until a response arrives, applies `filter` to the unfiltered list, so it also works offline. */
export function useInvitationsQuery(filter: InvitationFilter | undefined) {
  const query = useFeedQuery(getInvitationsQueryOptions(filter));
  const { data, updatedAt } = useFeedQuery({ ...getInvitationsQueryOptions(), enabled: false });
  if (filter === undefined || query.data || data === undefined || isClientError(query.error)) {
    return query;
  }
  const results = data.results.filter(({ status }) => STATUSES_BY_FILTER[filter].includes(status));
  return { ...query, data: { ...data, results }, updatedAt };
}

export function useInviteGroup(onSuccess?: () => void) {
  return useActionMutation(
    (input: GroupInvitationInput) => api.inviteGuardianGroup(input),
    ({ guardian_count: guardianCount, over_limit_count: overLimitCount }) => {
      showSnackbar(describeSending(guardianCount - overLimitCount, overLimitCount));
      onSuccess?.();
    },
  );
}

function describeSending(invitationCount: number, overLimitCount: number): string {
  if (overLimitCount === 0) {
    return plural(invitationCount, { one: "Sending # invitation", other: "Sending # invitations" });
  }
  const delayedCount = formatNumber(overLimitCount);
  return plural(invitationCount, {
    one: `Sending # invitation now, and ${delayedCount} later`,
    other: `Sending # invitations now, and ${delayedCount} later`,
  });
}

export function inviteGuardian(studentId: string, email: string): Promise<void> {
  return performWrite(api.inviteGuardian(studentId, { email }));
}

export function useSendInvitation({ id, email }: GuardianInvitation) {
  return useActionMutation(
    () => api.sendGuardianInvitation(id),
    () => showSnackbar(t`We’ll send the invitation to ${email}`),
  );
}

export function useRevokeInvitation(invitationId: string) {
  return useActionMutation(
    () => api.revokeGuardianInvitation(invitationId),
    () => showSnackbar(t`Invitation removed`),
  );
}

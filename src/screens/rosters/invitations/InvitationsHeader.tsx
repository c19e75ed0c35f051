import { plural, t } from "@lingui/core/macro";

import { StatTiles } from "@/components/dashboard/StatTiles";
import { getInvitationStatusLabel } from "@/components/invitations/invitationStatuses";
import { Banner } from "@/components/ui/Banner";
import { FilterChips } from "@/components/ui/FilterChips";
import type { InvitationFilter } from "@/queries/invitations";
import type {
  GuardianInvitationPage,
  GuardianInvitationStatus,
} from "@/services/generated/api.schemas";
import { formatNumber, joinDetails } from "@/utils/text";

interface InvitationsHeaderProps {
  page: GuardianInvitationPage;
  filter: InvitationFilter | undefined;
  onFilterChange: (filter: InvitationFilter | undefined) => void;
}

export function InvitationsHeader({ page, filter, onFilterChange }: InvitationsHeaderProps) {
  const counts = page.guardian_counts;
  const remainingCount = formatNumber(page.over_limit_count);
  return (
    <>
      <StatTiles
        stats={[
          {
            label: getInvitationStatusLabel("not_invited"),
            value: formatNumber(counts.not_invited),
          },
          { label: getInvitationStatusLabel("invited"), value: formatNumber(counts.invited) },
          { label: getInvitationStatusLabel("joined"), value: formatNumber(counts.joined) },
        ]}
      />
      <FilterChips
        aria-label={t`Filter invitations`}
        options={[
          { value: undefined, label: t`All` },
          {
            value: "not_delivered",
            label: formatFilterLabel("undeliverable", counts.not_delivered),
          },
          { value: "waiting", label: formatFilterLabel("waiting", counts.waiting) },
        ]}
        value={filter}
        onChange={onFilterChange}
      />
      {page.over_limit_count > 0 && (
        <Banner
          tone="info"
          icon="clock-outline"
          message={plural(
            { dailyLimit: page.daily_limit },
            {
              one: `Your academy can send # invitation a day. We’ll send the remaining ${remainingCount} as soon as we can.`,
              other: `Your academy can send # invitations a day. We’ll send the remaining ${remainingCount} as soon as we can.`,
            },
          )}
        />
      )}
    </>
  );
}

function formatFilterLabel(status: GuardianInvitationStatus, guardianCount: number): string {
  return joinDetails(getInvitationStatusLabel(status), formatNumber(guardianCount));
}

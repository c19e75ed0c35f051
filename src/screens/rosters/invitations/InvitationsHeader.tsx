import { StatTiles } from "@/components/dashboard/StatTiles";
import { Banner } from "@/components/ui/Banner";
import { FilterChips } from "@/components/ui/FilterChips";
import type { InvitationFilter } from "@/queries/invitations";
import type { GuardianInvitationPage } from "@/services/generated/api.schemas";
import { formatCount, formatNumber } from "@/utils/text";

interface InvitationsHeaderProps {
  page: GuardianInvitationPage;
  filter: InvitationFilter | undefined;
  onFilterChange: (filter: InvitationFilter | undefined) => void;
}

export function InvitationsHeader({ page, filter, onFilterChange }: InvitationsHeaderProps) {
  const counts = page.guardian_counts;
  const dailyLimit = formatCount(page.daily_limit, "invitation");
  return (
    <>
      <StatTiles
        stats={[
          { label: "Not invited", value: formatNumber(counts.not_invited) },
          { label: "Invited", value: formatNumber(counts.invited) },
          { label: "Joined", value: formatNumber(counts.joined) },
        ]}
      />
      <FilterChips
        aria-label="Filter invitations"
        options={[
          { value: undefined, label: "All" },
          {
            value: "not_delivered",
            label: `Not delivered · ${formatNumber(counts.not_delivered)}`,
          },
          { value: "waiting", label: `Waiting · ${formatNumber(counts.waiting)}` },
        ]}
        value={filter}
        onChange={onFilterChange}
      />
      {page.over_limit_count > 0 && (
        <Banner
          tone="info"
          icon="clock-outline"
          message={`Your academy can send ${dailyLimit} a day. We’ll send the remaining ${formatNumber(page.over_limit_count)} as soon as we can.`}
        />
      )}
    </>
  );
}

import { t } from "@lingui/core/macro";

import { Banner } from "@/components/ui/Banner";
import { useAcademyUtcOffset, useToday } from "@/hooks/academyTime";
import { useIsOffline } from "@/state/connectionStore";
import { convertToAcademyTime, formatRelativeTime } from "@/utils/dates";

interface OfflineBannerProps {
  /** In epoch milliseconds. */
  updatedAt: number;
  hasRefetchFailed?: boolean;
}

/** Gives the age of a screen's data while offline, or after a failure of its own request. */
export function OfflineBanner({ updatedAt, hasRefetchFailed }: OfflineBannerProps) {
  const isOffline = useIsOffline();
  const today = useToday();
  const timestamp = convertToAcademyTime(updatedAt, useAcademyUtcOffset());
  if (!isOffline && !hasRefetchFailed) {
    return null;
  }
  const time = formatRelativeTime(timestamp, today);
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      message={isOffline ? t`Offline — updated ${time}` : t`Couldn’t refresh — updated ${time}`}
    />
  );
}

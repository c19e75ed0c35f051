import { Banner } from "@/components/ui/Banner";
import { useAcademyUtcOffset, useToday } from "@/hooks/academyTime";
import { useIsOffline } from "@/state/connectionStore";
import { convertToAcademyTime, formatRelativeTime } from "@/utils/dates";

/** Renders only while offline. `updatedAt` is in epoch milliseconds. */
export function OfflineBanner({ updatedAt }: { updatedAt: number }) {
  const isOffline = useIsOffline();
  const today = useToday();
  const timestamp = convertToAcademyTime(updatedAt, useAcademyUtcOffset());
  if (!isOffline) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      message={`Offline — updated ${formatRelativeTime(timestamp, today)}`}
    />
  );
}

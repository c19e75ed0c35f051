import { t } from "@lingui/core/macro";

import { formatNumber } from "./text";

/** Returns, for example, "45m", "2h" or "21h 40m". */
export function formatDuration(totalMinutes: number): string {
  const hours = formatNumber(Math.floor(totalMinutes / 60));
  const minutes = totalMinutes % 60;
  if (totalMinutes < 60) {
    return t`${minutes}m`;
  }
  return minutes === 0 ? t`${hours}h` : t`${hours}h ${minutes}m`;
}

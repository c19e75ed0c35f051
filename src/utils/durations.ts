import { formatNumber } from "./text";

/** Returns, for example, "45m", "2h" or "21h 40m". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes}m`;
  }
  return minutes === 0 ? `${formatNumber(hours)}h` : `${formatNumber(hours)}h ${minutes}m`;
}

import { t } from "@lingui/core/macro";

import type { Notice } from "@/services/generated/api.schemas";
import {
  formatClockTimeRange,
  formatDay,
  formatIsoDate,
  formatRange,
  formatShortRecentDay,
  formatTime,
} from "@/utils/dates";

export const BYTES_PER_MEGABYTE = 1024 * 1024;

const BYTES_PER_KILOBYTE = 1024;

export type NoticeEvent = Pick<Notice, "event_date" | "end_date" | "start_time" | "end_time">;

/** Returns, for example, "Sat 6 June, 10:00 – 12:00", or null for a notice without a date. */
export function formatNoticeEvent(event: NoticeEvent): string | null {
  if (event.event_date === null) {
    return null;
  }
  const day = formatDay(event.event_date);
  if (event.end_date !== null && event.end_date !== event.event_date) {
    return formatRange(day, formatDay(event.end_date));
  }
  if (event.start_time === null || event.end_time === null) {
    return day;
  }
  const time = formatClockTimeRange(event.start_time, event.end_time);
  return t`${day}, ${time}`;
}

/** Returns "14:05" for today, "Mon" within a week, and otherwise "24 Mar" or "24 Mar 2025". */
export function formatFeedTimestamp(timestamp: string, today: string): string {
  const date = formatIsoDate(timestamp);
  return date < today ? formatShortRecentDay(date, today) : formatTime(timestamp);
}

export function formatFileSize(byteCount: number): string {
  if (byteCount < BYTES_PER_MEGABYTE) {
    return `${Math.ceil(byteCount / BYTES_PER_KILOBYTE)} KB`;
  }
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
}

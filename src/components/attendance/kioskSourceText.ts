import { t } from "@lingui/core/macro";

import type { AttendanceDay } from "@/services/generated/api.schemas";

type KioskSources = Pick<AttendanceDay, "is_kiosk_arrival" | "is_kiosk_departure">;

/** Returns null if the record has no time from a kiosk. */
export function describeKioskSource(record: KioskSources): string | null {
  if (record.is_kiosk_arrival && record.is_kiosk_departure) {
    return t`In and out at the kiosk`;
  }
  if (record.is_kiosk_arrival) {
    return t`Checked in at the kiosk`;
  }
  return record.is_kiosk_departure ? t`Checked out at the kiosk` : null;
}

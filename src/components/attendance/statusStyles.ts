import { msg, t } from "@lingui/core/macro";

import type { IconName } from "@/components/ui/Icon";
import type { AttendanceDay } from "@/services/generated/api.schemas";
import type { Tone } from "@/theme";

interface StatusStyle {
  label: string;
  tone: Tone;
  icon: IconName;
}

export const ATTENDANCE_STATUSES = ["present", "late", "absent", "excused"] as const;

const STATUS_STYLES = {
  present: { label: msg`Present`, tone: "success", icon: "check" },
  late: { label: msg`Late`, tone: "warning", icon: "clock-outline" },
  absent: { label: msg`Absent`, tone: "error", icon: "close" },
  excused: { label: msg`Excused`, tone: "info", icon: "minus" },
  closed: {
    label: msg({ message: "Closed", context: "status of a lesson" }),
    tone: "neutral",
    icon: "lock-outline",
  },
  moved: { label: msg`Moved`, tone: "neutral", icon: "arrow-right" },
} as const;

export function getStatusStyle(status: keyof typeof STATUS_STYLES): StatusStyle {
  const style = STATUS_STYLES[status];
  return { ...style, label: t(style.label) };
}

export function isAttendedStatus(status: string | null): boolean {
  return status === "present" || status === "late";
}

/** Returns null for a lesson that takes place as planned and has no record. */
export function getDayStyle(day: AttendanceDay): StatusStyle | null {
  if (day.move) {
    return getStatusStyle("moved");
  }
  if (day.is_cancelled && !isAttendedStatus(day.status)) {
    return getStatusStyle("closed");
  }
  return day.status && getStatusStyle(day.status);
}

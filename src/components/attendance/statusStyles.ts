import type { IconName } from "@/components/ui/Icon";
import type { AttendanceDay, AttendanceInputStatus } from "@/services/generated/api.schemas";
import type { Tone } from "@/theme";

interface StatusStyle {
  label: string;
  tone: Tone;
  icon: IconName;
}

export const ATTENDANCE_STATUSES = ["present", "late", "absent", "excused"] as const;

export const STATUS_STYLES: Record<AttendanceInputStatus, StatusStyle> = {
  present: { label: "Present", tone: "success", icon: "check" },
  late: { label: "Late", tone: "warning", icon: "clock-outline" },
  absent: { label: "Absent", tone: "error", icon: "close" },
  excused: { label: "Excused", tone: "info", icon: "minus" },
};

const CLOSED_STYLE: StatusStyle = { label: "Closed", tone: "neutral", icon: "lock-outline" };

/** Returns null for an uncancelled lesson without a record. */
export function getDayStyle(day: AttendanceDay): StatusStyle | null {
  if (day.is_cancelled) {
    return CLOSED_STYLE;
  }
  return day.status && STATUS_STYLES[day.status];
}

import type { IconName } from "@/components/ui/Icon";
import type { AttendanceDay } from "@/services/generated/api.schemas";
import type { Tone } from "@/theme";

interface StatusStyle {
  label: string;
  tone: Tone;
  icon: IconName;
}

export const ATTENDANCE_STATUSES = ["present", "late", "absent", "excused"] as const;

export const STATUS_STYLES: Record<(typeof ATTENDANCE_STATUSES)[number], StatusStyle> = {
  present: { label: "Present", tone: "success", icon: "check" },
  late: { label: "Late", tone: "warning", icon: "clock-outline" },
  absent: { label: "Absent", tone: "error", icon: "close" },
  excused: { label: "Excused", tone: "info", icon: "minus" },
};

const CLOSED_STYLE: StatusStyle = { label: "Closed", tone: "neutral", icon: "lock-outline" };
const MOVED_STYLE: StatusStyle = { label: "Moved", tone: "neutral", icon: "arrow-right" };

export function isAttendedStatus(status: string | null): boolean {
  return status === "present" || status === "late";
}

/** Returns null for a lesson that takes place as planned and has no record. */
export function getDayStyle(day: AttendanceDay): StatusStyle | null {
  if (day.move) {
    return MOVED_STYLE;
  }
  if (day.is_cancelled && !isAttendedStatus(day.status)) {
    return CLOSED_STYLE;
  }
  return day.status && STATUS_STYLES[day.status];
}

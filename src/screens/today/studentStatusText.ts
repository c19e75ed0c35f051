import { STATUS_STYLES } from "@/components/attendance/statusStyles";
import type { TodayStudent } from "@/services/generated/api.schemas";
import type { Tone } from "@/theme";
import { formatTime } from "@/utils/dates";

/** `tone` is present if the status needs the desk's attention. */
export function describeStudentStatus(student: TodayStudent): { text: string; tone?: Tone } {
  if (student.left_at) {
    return { text: `Left ${formatTime(student.left_at)}` };
  }
  if (student.is_covered && student.arrived_at) {
    return { text: `Here since ${formatTime(student.arrived_at)}` };
  }
  if (student.status) {
    const { label, tone } = STATUS_STYLES[student.status];
    return student.arrived_at
      ? { text: `${label} ${formatTime(student.arrived_at)}` }
      : { text: label, tone };
  }
  if (!student.is_recording_allowed) {
    return { text: "Consent missing", tone: "error" };
  }
  if (student.reported_reason !== null) {
    return { text: "Absence reported", tone: "info" };
  }
  if (student.is_missing_alert_undelivered) {
    return { text: "Nobody reached", tone: "error" };
  }
  return student.is_missing ? { text: "Not here yet", tone: "warning" } : { text: "Not arrived" };
}

export function hasOpenAbsenceReport(student: TodayStudent): boolean {
  const isExcusable = student.status === null || student.status === "absent";
  return student.reported_reason !== null && student.is_recording_allowed && isExcusable;
}

import { STATUS_STYLES } from "@/components/attendance/statusStyles";
import type { TodayStudent } from "@/services/generated/api.schemas";
import type { Tone } from "@/theme";
import { formatTime } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

/** `tone` is present if the status needs the desk's attention. */
export function describeStudentStatus(student: TodayStudent): { text: string; tone?: Tone } {
  if (student.left_at) {
    return describeTime(`Left ${formatTime(student.left_at)}`, student.is_kiosk_departure);
  }
  if (student.is_covered && student.arrived_at) {
    return describeTime(`Here since ${formatTime(student.arrived_at)}`, student.is_kiosk_arrival);
  }
  if (student.status) {
    const { label, tone } = STATUS_STYLES[student.status];
    return student.arrived_at
      ? describeTime(`${label} ${formatTime(student.arrived_at)}`, student.is_kiosk_arrival)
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

function describeTime(timeText: string, isFromKiosk: boolean): { text: string } {
  return { text: joinDetails(timeText, isFromKiosk && "Kiosk") };
}

export function hasOpenAbsenceReport(student: TodayStudent): boolean {
  const isExcusable = student.status === null || student.status === "absent";
  return student.reported_reason !== null && student.is_recording_allowed && isExcusable;
}

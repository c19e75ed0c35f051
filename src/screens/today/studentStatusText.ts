import { t } from "@lingui/core/macro";

import { getStatusStyle } from "@/components/attendance/statusStyles";
import type { TodayStudent } from "@/services/generated/api.schemas";
import type { Tone } from "@/theme";
import { formatTime } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

/** `tone` is present if the status needs the desk's attention. */
export function describeStudentStatus(student: TodayStudent): { text: string; tone?: Tone } {
  if (student.left_at) {
    const time = formatTime(student.left_at);
    return describeTime(t`Left ${time}`, student.is_kiosk_departure);
  }
  if (student.is_covered && student.arrived_at) {
    const time = formatTime(student.arrived_at);
    return describeTime(t`Here since ${time}`, student.is_kiosk_arrival);
  }
  if (student.arrived_at) {
    const time = formatTime(student.arrived_at);
    const timeText = student.status === "late" ? t`Late ${time}` : t`Present ${time}`;
    return describeTime(timeText, student.is_kiosk_arrival);
  }
  if (student.status) {
    const { label, tone } = getStatusStyle(student.status);
    return { text: label, tone };
  }
  if (!student.is_recording_allowed) {
    return { text: t`Consent missing`, tone: "error" };
  }
  if (student.reported_reason !== null) {
    return { text: t`Absence reported`, tone: "info" };
  }
  if (student.is_missing_alert_undelivered) {
    return { text: t`Nobody reached`, tone: "error" };
  }
  return student.is_missing ? { text: t`Not here yet`, tone: "warning" } : { text: t`Not arrived` };
}

function describeTime(timeText: string, isFromKiosk: boolean): { text: string } {
  return { text: joinDetails(timeText, isFromKiosk && t`Kiosk`) };
}

export function hasOpenAbsenceReport(student: TodayStudent): boolean {
  const isExcusable = student.status === null || student.status === "absent";
  return student.reported_reason !== null && student.is_recording_allowed && isExcusable;
}

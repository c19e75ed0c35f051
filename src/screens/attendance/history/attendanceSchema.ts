import { t } from "@lingui/core/macro";
import { z } from "zod";

import {
  ATTENDANCE_STATUSES,
  getStatusStyle,
  isAttendedStatus,
} from "@/components/attendance/statusStyles";
import type { AttendanceDay } from "@/services/generated/api.schemas";
import { formatClockTime, formatIsoTime } from "@/utils/dates";
import type { ComparedField, MergeRules } from "@/utils/merge";
import { createTextSchema, MAX_NOTE_LENGTH } from "@/utils/schemas";
import { joinDetails } from "@/utils/text";

// The server derives an "automatic" status from the arrival time.
const FORM_STATUSES = [...ATTENDANCE_STATUSES, "automatic"] as const;

type FormStatus = (typeof FORM_STATUSES)[number];

export const attendanceSchema = z
  .object({
    class_id: z.string().min(1, { error: () => t`Choose a class.` }),
    date: z.string().min(1, { error: () => t`Choose a date.` }),
    // Null is the status of a day without a record.
    status: z
      .enum(FORM_STATUSES)
      .nullable()
      .pipe(z.enum(FORM_STATUSES, { error: () => t`Choose a status.` })),
    arrival_time: z.string(),
    departure_time: z.string(),
    note: createTextSchema(MAX_NOTE_LENGTH),
  })
  // The time fields keep their values while an absent or excused status hides them.
  .transform((values) =>
    hasTimeFields(values.status)
      ? {
          ...values,
          arrival_time: values.arrival_time || null,
          departure_time: values.departure_time || null,
        }
      : { ...values, arrival_time: null, departure_time: null },
  );

export type AttendanceValues = z.input<typeof attendanceSchema>;
export type AttendanceOutput = z.output<typeof attendanceSchema>;

export function createAttendanceMergeRules(): MergeRules<AttendanceValues> {
  const statusAndTimes: ComparedField<AttendanceValues> = {
    label: t`Status and times`,
    formatValue: formatStatusAndTimes,
  };
  return {
    class_id: null,
    date: null,
    status: statusAndTimes,
    arrival_time: statusAndTimes,
    departure_time: statusAndTimes,
    note: { label: t`Note`, formatValue: ({ note }) => note },
  };
}

export function listStatusOptions(): { value: FormStatus; label: string }[] {
  return FORM_STATUSES.map((value) => ({ value, label: formatStatus(value) }));
}

export function hasTimeFields(status: FormStatus | null): boolean {
  return status === "automatic" || isAttendedStatus(status);
}

/** Like `getDayValues`, but proposes a status for a day without a record. */
export function getInitialDayValues(day: AttendanceDay): AttendanceValues {
  const defaultStatus = day.phase === "upcoming" ? "excused" : "present";
  return { ...getDayValues(day), status: day.status ?? defaultStatus };
}

export function getDayValues(day: AttendanceDay): AttendanceValues {
  return {
    class_id: day.class_id,
    date: day.date,
    status: day.status,
    arrival_time: day.arrived_at ? formatIsoTime(day.arrived_at) : "",
    departure_time: day.left_at ? formatIsoTime(day.left_at) : "",
    note: day.note ?? "",
  };
}

export function getNewDayValues(classId = ""): AttendanceValues {
  return {
    class_id: classId,
    date: "",
    status: "present",
    arrival_time: "",
    departure_time: "",
    note: "",
  };
}

export function formatStatusAndTimes({
  status,
  arrival_time,
  departure_time,
}: AttendanceValues): string {
  if (status === null) {
    return t`No record`;
  }
  const times = [
    arrival_time && t`arrived ${{ time: formatClockTime(arrival_time) }}`,
    departure_time && t`left ${{ time: formatClockTime(departure_time) }}`,
  ];
  return joinDetails(formatStatus(status), hasTimeFields(status) && joinDetails(...times));
}

function formatStatus(status: FormStatus): string {
  return status === "automatic" ? t`By arrival time` : getStatusStyle(status).label;
}

import { z } from "zod";

import { ATTENDANCE_STATUSES } from "@/components/attendance/statusStyles";
import type { AttendanceDay, AttendanceInputStatus } from "@/services/generated/api.schemas";
import { formatTime } from "@/utils/dates";
import { createTextSchema, MAX_NOTE_LENGTH } from "@/utils/schemas";

export const attendanceSchema = z
  .object({
    class_id: z.string().min(1, "Choose a class."),
    date: z.string().min(1, "Choose a date."),
    status: z.enum(ATTENDANCE_STATUSES),
    arrival_time: z.string(),
    departure_time: z.string(),
    note: createTextSchema(MAX_NOTE_LENGTH),
  })
  // The time fields keep their values while an absent or excused status hides them.
  .transform((values) =>
    isAttendedStatus(values.status)
      ? {
          ...values,
          arrival_time: values.arrival_time || null,
          departure_time: values.departure_time || null,
        }
      : { ...values, arrival_time: null, departure_time: null },
  );

export type AttendanceValues = z.input<typeof attendanceSchema>;
export type AttendanceOutput = z.output<typeof attendanceSchema>;

export function isAttendedStatus(status: AttendanceInputStatus): boolean {
  return status === "present" || status === "late";
}

export function getDayValues(day: AttendanceDay): AttendanceValues {
  const defaultStatus = day.phase === "upcoming" ? "excused" : "present";
  return {
    class_id: day.class_id,
    date: day.date,
    status: day.status ?? defaultStatus,
    arrival_time: day.arrived_at ? formatTime(day.arrived_at) : "",
    departure_time: day.left_at ? formatTime(day.left_at) : "",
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

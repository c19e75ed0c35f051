import type {
  BookableLesson,
  Booking,
  BookingWrite,
  Makeup,
  StaffReport,
  TimetableEffect,
} from "@/services/generated/api.schemas";

import { buildAttendanceDay, buildTimestamp } from "./attendance";

const THURSDAY_START = "2026-06-04T16:00:00+09:00";

export function buildBookableLesson(): BookableLesson {
  return {
    id: "thursday",
    class_name: "Lab",
    starts_at: THURSDAY_START,
    ends_at: "2026-06-04T17:30:00+09:00",
    expected_count: 6,
  };
}

export function buildBooking(overrides: Partial<Booking> = {}): Booking {
  return {
    id: "booking",
    kind: "moved",
    starts_at: THURSDAY_START,
    original_date: "2026-06-01",
    ...overrides,
  };
}

export function buildBookingWrite(...effects: TimetableEffect[]): BookingWrite {
  return { booking: buildBooking(), timetable_change: { effects, notified_guardian_count: 2 } };
}

export function buildMakeup(overrides: Partial<Makeup> = {}): Makeup {
  return {
    id: "mina:lesson",
    student_id: "mina",
    student_name: "Mina Park",
    lesson_id: "lesson",
    class_name: "Python Beginner A",
    date: "2026-06-01",
    cause: "excused",
    state: "due",
    booking: null,
    booking_status: null,
    ...overrides,
  };
}

export function buildStaffReport(overrides: Partial<StaffReport> = {}): StaffReport {
  return {
    id: "report",
    student_id: "mina",
    student_name: "Mina Park",
    parent_name: "Grace Park",
    reason: "Dentist",
    created_at: buildTimestamp("09:00"),
    is_waiting: true,
    lessons: [{ state: "waiting", day: buildAttendanceDay({ phase: "upcoming" }) }],
    ...overrides,
  };
}

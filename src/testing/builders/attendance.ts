import type {
  AttendanceDay,
  AttendanceMonth,
  AttendanceRecord,
  AttendanceSummary,
  Today,
  TodayLesson,
  TodayStudent,
} from "@/services/generated/api.schemas";

/** Returns the timestamp of "HH:mm" on 1 June 2026 in Seoul. */
export function buildTimestamp(time: string): string {
  return `2026-06-01T${time}:00+09:00`;
}

export function buildAttendanceDay(overrides: Partial<AttendanceDay> = {}): AttendanceDay {
  return {
    lesson_id: "lesson",
    class_id: "python-a",
    class_name: "Python Beginner A",
    date: "2026-06-01",
    starts_at: buildTimestamp("16:00"),
    ends_at: buildTimestamp("18:00"),
    phase: "ended",
    is_cancelled: false,
    status: null,
    arrived_at: null,
    left_at: null,
    is_kiosk_arrival: false,
    is_kiosk_departure: false,
    note: null,
    booking: null,
    move: null,
    is_movable: true,
    ...overrides,
  };
}

export function buildAttendanceSummary(): AttendanceSummary {
  return {
    present_count: 6,
    late_count: 1,
    absent_count: 1,
    excused_count: 0,
    attended_count: 7,
    expected_count: 8,
    rate: 87,
  };
}

export function buildAttendanceMonth(overrides: Partial<AttendanceMonth> = {}): AttendanceMonth {
  return {
    month: "2026-06",
    summary: buildAttendanceSummary(),
    trend: [
      { month: "2026-05", rate: null },
      { month: "2026-06", rate: 87 },
    ],
    days: [],
    unexplained_lesson_ids: [],
    reported_days: [],
    ...overrides,
  };
}

export function buildAttendanceRecord(overrides: Partial<AttendanceRecord> = {}): AttendanceRecord {
  return {
    student_id: "mina",
    lesson_id: "lesson",
    status: "present",
    arrived_at: buildTimestamp("15:56"),
    left_at: null,
    ...overrides,
  };
}

export function buildTodayStudent(overrides: Partial<TodayStudent> = {}): TodayStudent {
  return {
    id: "mina",
    name: "Mina Park",
    status: null,
    arrived_at: null,
    left_at: null,
    is_kiosk_arrival: false,
    is_kiosk_departure: false,
    is_covered: false,
    is_staying: false,
    is_makeup: false,
    booking: null,
    is_consent_missing: false,
    is_recording_allowed: true,
    is_missing: false,
    can_send_missing_alert: false,
    is_missing_alert_sent: false,
    is_missing_alert_undelivered: false,
    care_note: "",
    contacts: null,
    reported_reason: null,
    ...overrides,
  };
}

export function buildTodayLesson(overrides: Partial<TodayLesson> = {}): TodayLesson {
  return {
    id: "lesson",
    class_name: "Python Beginner A",
    starts_at: buildTimestamp("16:00"),
    ends_at: buildTimestamp("18:00"),
    phase: "running",
    is_cancelled: false,
    is_own: false,
    requires_lesson_choice: false,
    is_past_grace: false,
    is_past_midpoint: false,
    counts: { arrived: 0, here: 0, late: 0, missing: 0 },
    students: [buildTodayStudent(), buildTodayStudent({ id: "leo", name: "Leo Kim" })],
    ...overrides,
  };
}

export function buildToday(...lessons: TodayLesson[]): Today {
  return {
    date: "2026-06-01",
    counts: { arrived: 0, here: 0, late: 0, missing: 0 },
    lessons,
    meeting_request_count: 0,
    unanswered_conversation_count: 0,
    absence_report_count: 0,
  };
}

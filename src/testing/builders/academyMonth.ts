import type {
  AcademyMonth,
  AdminOverview,
  MonthStudent,
  UngradedLesson,
} from "@/services/generated/api.schemas";

export function buildAdminOverview(overrides: Partial<AdminOverview> = {}): AdminOverview {
  return {
    course_count: 1,
    class_count: 1,
    staff_count: 1,
    open_slot_count: 0,
    meeting_request_count: 0,
    setup: { has_units: true, has_classes: true, has_students: true, has_invited_parents: true },
    deletion_requests: { pending_count: 0, days_left: null },
    cutoff: { last_run_at: "2026-09-15T15:00:00+09:00", is_running: true, absent_today_count: 0 },
    ...overrides,
  };
}

export function buildAcademyMonth(overrides: Partial<AcademyMonth> = {}): AcademyMonth {
  return {
    month: "2026-09",
    totals: {
      student_count: 48,
      joined_count: 3,
      left_count: 1,
      attendance: { attended_count: 182, expected_count: 200, rate: 91 },
      connected_count: 36,
      connected_percent: 75,
    },
    backlog: {
      lesson_count: 3,
      teachers: [
        { teacher_id: "priya", teacher_name: "Priya Nair", lesson_count: 2 },
        { teacher_id: null, teacher_name: null, lesson_count: 1 },
      ],
    },
    ...overrides,
  };
}

export function buildMonthStudent(overrides: Partial<MonthStudent> = {}): MonthStudent {
  return {
    id: "mina",
    name: "Mina Park",
    class_names: ["Python Beginner A"],
    joined_on: null,
    left_on: null,
    is_connected: false,
    attendance: { attended_count: 3, expected_count: 4, rate: 75 },
    ...overrides,
  };
}

export function buildUngradedLesson(): UngradedLesson {
  return {
    id: "lesson",
    class_id: "python-a",
    class_name: "Python Beginner A",
    teacher_name: "Priya Nair",
    date: "2026-06-01",
    ungraded_student_count: 2,
  };
}

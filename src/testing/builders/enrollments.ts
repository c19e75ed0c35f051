import type { StudentEnrollment, WeeklySlot } from "@/services/generated/api.schemas";

export function buildWeeklySlot(overrides: Partial<WeeklySlot> = {}): WeeklySlot {
  return {
    weekdays: [1, 3],
    start_time: "16:00",
    end_time: "18:00",
    starts_on: null,
    ends_on: null,
    ...overrides,
  };
}

export function buildStudentEnrollment(
  overrides: Partial<StudentEnrollment> = {},
): StudentEnrollment {
  return {
    id: "enrollment-1",
    class_id: "python-a",
    class_name: "Python Beginner A",
    teacher_name: "Daniel Oh",
    course_id: "python",
    course_title: "Python Beginner",
    own_weekdays: null,
    started_at: "2026-03-02",
    ended_at: null,
    leaves_on: null,
    is_finished: false,
    slots: [buildWeeklySlot()],
    ...overrides,
  };
}

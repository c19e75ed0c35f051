import type { TimetableEffect, TimetableWrite } from "@/services/generated/api.schemas";

export function buildEffect(overrides: Partial<TimetableEffect> = {}): TimetableEffect {
  return {
    kind: "cancelled",
    title: "Cancelled: Python Beginner A",
    description: "Wed 3 June, 16:00 – 18:00",
    student_count: 1,
    student_names: ["Mina Park"],
    ...overrides,
  };
}

export function buildTimetableWrite(effects: TimetableEffect[] = []): TimetableWrite {
  return { timetable_change: { effects, notified_guardian_count: effects.length } };
}

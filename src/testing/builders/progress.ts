import type {
  CourseProgress,
  CourseResults,
  EnrolledCourse,
  FeedbackEntry,
  FeedbackMessage,
  Home,
  UnitLabel,
  UnitResult,
} from "@/services/generated/api.schemas";

import { buildWeeklySlot } from "./enrollments";

const UNIT_TITLES = ["Printing", "Variables", "Conditions", "Loops", "Lists", "Functions"];

function buildUnitLabel(number: number): UnitLabel {
  return { id: `unit-${number}`, number, title: UNIT_TITLES[number - 1] };
}

export function buildEnrolledCourse(progress: Partial<CourseProgress> = {}): EnrolledCourse {
  return {
    id: "python",
    title: "Python Beginner",
    starts_on: null,
    slots: [buildWeeklySlot()],
    progress: {
      unit_count: 10,
      percent: 40,
      completed_units: [1, 2, 3, 4].map(buildUnitLabel),
      in_progress_units: [buildUnitLabel(5)],
      next_unit: buildUnitLabel(6),
      ...progress,
    },
  };
}

export function buildHome(overrides: Partial<Home> = {}): Home {
  return {
    current_status: { today: null, next_lesson: null },
    courses: [buildEnrolledCourse()],
    finished_courses: [],
    study: { session_count: 11, minutes: 1300, xp: 1840, streak: 3, week_streak: 6 },
    homework: [],
    latest_feedback: null,
    latest_project: null,
    project_count: 0,
    ...overrides,
  };
}

export function buildFeedbackEntry(overrides: Partial<FeedbackEntry> = {}): FeedbackEntry {
  return {
    id: "feedback-1",
    teacher_name: "Daniel Oh",
    class_date: "2026-06-01",
    comment: "Mina found the bug by herself.",
    attitude: 4,
    strengths: "Careful debugging",
    improvements: "Loop ranges",
    is_edited: false,
    ...overrides,
  };
}

export function buildFeedbackMessage(overrides: Partial<FeedbackMessage> = {}): FeedbackMessage {
  return { ...buildFeedbackEntry(), is_read: true, is_thanked: false, ...overrides };
}

export function buildUnitResult(overrides: Partial<UnitResult> = {}): UnitResult {
  return {
    unit: buildUnitLabel(4),
    score: 80,
    accuracy: 75,
    weak_reason: null,
    practice_url: null,
    practice_unit: null,
    ...overrides,
  };
}

export function buildCourseResults(overrides: Partial<CourseResults> = {}): CourseResults {
  return {
    id: "python",
    title: "Python Beginner",
    solved_count: 0,
    accuracy: 75,
    average_score: 80,
    unit_results: [buildUnitResult()],
    recent_problems: [],
    ...overrides,
  };
}

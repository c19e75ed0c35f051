import type {
  CourseProgress,
  CourseProgressDetail,
  CourseResults,
  CourseStep,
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
  return { id: `unit-${number}`, number, title: UNIT_TITLES[number - 1] ?? `Unit ${number}` };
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

export function buildCourseStep(number: number, overrides: Partial<CourseStep> = {}): CourseStep {
  const unit = buildUnitLabel(number);
  return { unit, status: "not_started", reached_on: null, score: null, ...overrides };
}

/** Unit 4 is completed, unit 5 is in progress, and unit 6 is next. */
export function buildCourseProgressDetail(
  overrides: Partial<CourseProgressDetail> = {},
): CourseProgressDetail {
  return {
    student_name: "Mina Park",
    course_title: "Python Beginner",
    is_enrolled: true,
    progress: buildEnrolledCourse().progress,
    current_unit_id: "unit-5",
    steps: [
      buildCourseStep(4, { status: "completed", reached_on: "2026-05-20", score: 88 }),
      buildCourseStep(5, { status: "in_progress", reached_on: "2026-05-25" }),
      buildCourseStep(6),
    ],
    projects: [],
    solved_count: 34,
    average_score: 88,
    certificate: null,
    ...overrides,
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

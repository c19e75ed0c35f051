import type {
  GradeEntry,
  GradeFeedback,
  Grading,
  GradingSheet,
  GradingStudent,
  SharedGrades,
  UnitGrades,
} from "@/services/generated/api.schemas";

const PYTHON_COURSE = { course_id: "python", course_title: "Python Beginner" };

export function buildUnitGrades(overrides: Partial<UnitGrades> = {}): UnitGrades {
  return {
    unit_id: "loops",
    status: null,
    is_status_class_wide: false,
    score: null,
    problems: [],
    ...overrides,
  };
}

export function buildGradeFeedback(overrides: Partial<GradeFeedback> = {}): GradeFeedback {
  return {
    id: "feedback",
    student_id: "ava",
    class_date: "2026-06-01",
    comment: "Good work.",
    attitude: null,
    strengths: "",
    improvements: "",
    ...overrides,
  };
}

export function buildGradeEntry(overrides: Partial<GradeEntry> = {}): GradeEntry {
  return {
    id: "entry",
    student_id: "ava",
    class_id: "python-a",
    date: "2026-06-01",
    revision: "revision-1",
    publish_id: "earlier-publish",
    updated_by_name: "Helen Cho",
    updated_at: "2026-06-01T18:00:00+09:00",
    minutes: null,
    xp: null,
    is_xp_typed: false,
    unit_id: null,
    units: [],
    feedback: null,
    homework: null,
    done_homework_ids: [],
    shared_fields: [],
    ...overrides,
  };
}

export function buildGradingStudent(overrides: Partial<GradingStudent> = {}): GradingStudent {
  return {
    id: "ava",
    name: "Ava Chen",
    course_id: "python",
    is_on_roster: true,
    attendance_status: "present",
    is_recording_allowed: true,
    is_included: true,
    prior_statuses: {},
    current_unit_id: "loops",
    last_comment: null,
    previous_homework: [],
    entry: null,
    is_left_out: false,
    revision: overrides.entry?.revision ?? null,
    ...overrides,
  };
}

/** A sheet with two students, Ava Chen and Leo Kim. */
export function buildSheet(
  ava: Partial<GradingStudent> = {},
  leo: Partial<GradingStudent> = {},
): GradingSheet {
  return {
    class_id: "python-a",
    class_name: "Python Beginner A",
    date: "2026-06-01",
    lesson_minutes: 120,
    units: [
      { id: "loops", number: 4, title: "Loops", ...PYTHON_COURSE },
      { id: "lists", number: 5, title: "Lists", ...PYTHON_COURSE },
    ],
    suggested_unit_id: "loops",
    shared: null,
    shared_version: "unshared",
    students: [
      buildGradingStudent(ava),
      buildGradingStudent({ id: "leo", name: "Leo Kim", ...leo }),
    ],
    recent_phrases: { comment: [], strengths: ["Helps others"], improvements: [] },
  };
}

/** Like `buildSheet`, with Leo on another course. */
export function buildTwoCourseSheet(): GradingSheet {
  const sheet = buildSheet({}, { course_id: "web", current_unit_id: "layout" });
  const unit = { id: "layout", number: 3, title: "Layout", course_id: "web", course_title: "Web" };
  return { ...sheet, units: [...sheet.units, unit] };
}

/** A sheet on which a colleague published 120 minutes and a comment for everyone. */
export function buildPublishedSheet(
  avaEntry: Partial<GradeEntry> = {},
  shared: Partial<SharedGrades> = {},
): GradingSheet {
  const entry = buildGradeEntry({
    minutes: 120,
    unit_id: "loops",
    feedback: buildGradeFeedback(),
    shared_fields: ["unit", "status", "minutes", "comment", "attitude", "homework"],
  });
  return {
    ...buildSheet({ entry: { ...entry, ...avaEntry } }, { entry: { ...entry, student_id: "leo" } }),
    shared: {
      publish_id: entry.publish_id,
      unit_id: null,
      status: null,
      minutes: 120,
      comment: "Good work.",
      attitude: null,
      homework: "",
      problems: [],
      ...shared,
    },
    shared_version: JSON.stringify(shared),
  };
}

export function buildGrading(sheet = buildSheet()): Grading {
  return {
    classes: [
      {
        id: "python-a",
        name: "Python Beginner A",
        teacher_name: "Daniel Oh",
        lesson_starts_at: "2026-06-01T16:00:00+09:00",
      },
      {
        id: "kids-it",
        name: "Kids IT",
        teacher_name: "Priya Nair",
        lesson_starts_at: "2026-05-28T15:00:00+09:00",
      },
    ],
    sheet,
  };
}

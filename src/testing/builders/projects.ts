import type { Project, ProjectFormOptions, ProjectSummary } from "@/services/generated/api.schemas";

const LOOPS = { id: "loops", number: 4, title: "Loops" };
const LISTS = { id: "lists", number: 5, title: "Lists" };
const MAZE_RUNNER = {
  id: "maze",
  student_id: "mina",
  title: "Maze Runner",
  unit: LISTS,
  date: "2026-06-01",
  kind: "link",
} as const;

export function buildProjectSummary(overrides: Partial<ProjectSummary> = {}): ProjectSummary {
  return { ...MAZE_RUNNER, cover: null, ...overrides };
}

export function buildProject(overrides: Partial<Project> = {}): Project {
  return {
    ...MAZE_RUNNER,
    student_name: "Mina Park",
    teacher_name: "Daniel Oh",
    note: "",
    link: "https://example.com/maze",
    code: "",
    code_language: null,
    code_tokens: [],
    photos: [],
    version: "first",
    ...overrides,
  };
}

export function buildProjectFormOptions(
  overrides: Partial<ProjectFormOptions> = {},
): ProjectFormOptions {
  return {
    student_name: "Mina Park",
    is_archived: false,
    is_recording_allowed: true,
    photo_permission: "allowed",
    units: [LOOPS, LISTS].map((unit) => ({
      ...unit,
      course_title: "Python Beginner",
      track: "python_intro",
    })),
    current_unit_id: "lists",
    ...overrides,
  };
}

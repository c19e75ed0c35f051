import type {
  Course,
  CourseClass,
  CourseSummary,
  CourseUnit,
  StaffMember,
} from "@/services/generated/api.schemas";

export function buildUnit(seq: number, title: string): CourseUnit {
  return { id: title.toLowerCase(), seq, title, material_url: null, archived: false, version: "1" };
}

export function buildCourse(overrides: Partial<Course> = {}): Course {
  return {
    id: "python",
    title: "Python Beginner",
    track: "python_intro",
    ordered: true,
    archived: false,
    version: "1",
    unit_order_version: "1",
    units: [buildUnit(1, "Printing"), buildUnit(2, "Variables"), buildUnit(3, "Loops")],
    ...overrides,
  };
}

export function buildCourseSummary(): CourseSummary {
  const { id, title, track, ordered, archived, units } = buildCourse();
  return { id, title, track, ordered, archived, unit_count: units.length, class_count: 1 };
}

export function buildStaffMember(overrides: Partial<StaffMember> = {}): StaffMember {
  return {
    id: "priya",
    email: "priya@example.com",
    display_name: "Priya Nair",
    role: "teacher",
    is_active: true,
    ...overrides,
  };
}

export function buildCourseClass(overrides: Partial<CourseClass> = {}): CourseClass {
  return {
    id: "python-a",
    name: "Python Beginner A",
    course_id: "python",
    course_title: "Python Beginner",
    track: "python_intro",
    teacher: { id: "priya", display_name: "Priya Nair", is_active: true },
    weekdays: [1, 3],
    start_time: "16:00",
    end_time: "18:00",
    ending_schedule: null,
    first_date: null,
    last_date: null,
    archived: false,
    student_count: 8,
    version: "1",
    ...overrides,
  };
}

import type {
  TodayLesson,
  TodayStudent,
  UnscheduledStudent,
} from "@/services/generated/api.schemas";
import { matchesSearch } from "@/utils/search";

export interface CardPosition {
  isFirst: boolean;
  isLast: boolean;
}

export type TodayItem = { id: string } & (
  | { kind: "lesson"; lesson: TodayLesson }
  | ({
      kind: "student";
      lessonId: string;
      requiresLessonChoice: boolean;
      student: TodayStudent;
    } & CardPosition)
  | { kind: "unscheduledHeading" }
  | ({ kind: "unscheduledStudent"; student: UnscheduledStudent } & CardPosition)
);

/** Returns the lesson's heading and its matching rows, or nothing if a search matches none. */
export function buildLessonItems(lesson: TodayLesson, searchText: string): TodayItem[] {
  const students = lesson.students.filter((student) => matchesSearch(student.name, searchText));
  if (searchText !== "" && students.length === 0) {
    return [];
  }
  const rows = students.map<TodayItem>((student, index) => ({
    id: `${lesson.id}:${student.id}`,
    kind: "student",
    lessonId: lesson.id,
    requiresLessonChoice: lesson.requires_lesson_choice,
    student,
    ...getCardPosition(index, students.length),
  }));
  return [{ id: lesson.id, kind: "lesson", lesson }, ...rows];
}

export function buildUnscheduledItems(
  matches: UnscheduledStudent[],
  lessons: TodayLesson[],
): TodayItem[] {
  // After a make-up check-in, a student can be in `lessons` and still in the outdated `matches`.
  const scheduledIds = new Set(lessons.flatMap((lesson) => lesson.students).map(({ id }) => id));
  const students = matches.filter(({ id }) => !scheduledIds.has(id));
  if (students.length === 0) {
    return [];
  }
  const rows = students.map<TodayItem>((student, index) => ({
    id: student.id,
    kind: "unscheduledStudent",
    student,
    ...getCardPosition(index, students.length),
  }));
  return [{ id: "unscheduled", kind: "unscheduledHeading" }, ...rows];
}

function getCardPosition(index: number, rowCount: number): CardPosition {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

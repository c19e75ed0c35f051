import type { Page } from "@playwright/test";
import { randomUUID } from "node:crypto";

import * as api from "@/services/generated/api";
import type { GradeEntryInput } from "@/services/generated/api.schemas";

import { createAdminSession, type Session } from "./accounts";
import { getControl, pressControl } from "./actions";
import { createClassmate } from "./attendance";
import { getAcademyDate } from "./clock";
import { createClass, createCourse, createTeacherSession } from "./courses";

/** Publishes `entries`. Each replaces what its student has for the class and date. */
export async function publishGrades(
  teacher: Session,
  classId: string,
  entries: GradeEntryInput[],
  date = getAcademyDate(),
) {
  const { sheet } = await api.getGrading({ class_id: classId, date }, teacher.options);
  const revisedEntries = entries.map((entry) => {
    const student = sheet.students.find(({ id }) => id === entry.student_id);
    return { base_revision: student?.entry?.revision, ...entry };
  });
  return api.publishGrades(
    classId,
    { id: randomUUID(), date, entries: revisedEntries },
    teacher.options,
  );
}

/** Creates an academy in which Daniel Oh teaches the students, who all have paper consent. */
export async function createGradableClass(studentNames: string[]) {
  const admin = await createAdminSession();
  const teacher = await createTeacherSession(admin);
  const course = await createCourse(admin);
  const courseClass = await createClass(admin, { course_id: course.id, teacher_id: teacher.id });
  const students = [];
  for (const name of studentNames) {
    students.push(await createClassmate(admin, courseClass.id, name));
  }
  return { admin, teacher, course, courseClass, students };
}

/** Returns, by student name, the entries of a class that has been graded on one date. */
export async function fetchPublishedEntries(teacher: Session, classId: string) {
  const { results } = await api.listGradeEntries({ class_id: classId }, teacher.options);
  return Object.fromEntries(results.map((entry) => [entry.student_name, entry]));
}

export async function publishSheet(page: Page) {
  await pressControl(page, /^Publish for/);
  await getControl(page, "All published").waitFor();
}

export async function completeUnitForEveryone(page: Page, unitLabel: string) {
  await pressControl(page, /^For everyone/);
  await pressControl(page, /^Unit:/);
  await pressControl(page, unitLabel, "radio");
  await pressControl(page, "Completed", "radio");
  await pressControl(page, "Done");
}

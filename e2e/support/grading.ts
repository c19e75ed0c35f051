import type { Page } from "@playwright/test";
import { randomUUID } from "node:crypto";

import * as api from "@/services/generated/api";
import type { GradeEntryInput } from "@/services/generated/api.schemas";

import { createAdminSession, type Session } from "./accounts";
import { confirmDialog, getControl, pressControl } from "./actions";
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
    return { base_revision: student?.revision, ...entry };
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

/** Returns, by student name, each student's latest entry in the class. */
export async function fetchPublishedEntries(teacher: Session, classId: string) {
  const { results } = await api.listGradeEntries({ class_id: classId }, teacher.options);
  return Object.fromEntries(results.toReversed().map((entry) => [entry.student_name, entry]));
}

export async function publishSheet(page: Page) {
  await pressControl(page, /^Publish for/);
  await getControl(page, "All published").waitFor();
}

/** `dialogAnswer` answers the question about results that are published under another unit. */
export async function completeUnitForEveryone(
  page: Page,
  unitLabel: string,
  dialogAnswer?: string,
) {
  await pressControl(page, /^For everyone/);
  await pressControl(page, /^Unit:/);
  await pressControl(page, new RegExp(`^${unitLabel} `), "radio");
  if (dialogAnswer) {
    await confirmDialog(page, dialogAnswer);
  }
  await pressControl(page, "Completed", "radio");
  await pressControl(page, "Done");
}

/** Creates a class in which the student at index i is on unit i + 1. Every second takes Web. */
export async function createSelfPacedClass(studentNames: string[]) {
  const { admin, teacher, course, courseClass } = await createGradableClass([]);
  const courses = [course, await createCourse(admin, { title: "Web" })];
  const entries = [];
  const unitIds = [];
  for (const [index, name] of studentNames.entries()) {
    const { id: courseId, units } = courses[index % 2];
    const { id: studentId } = await createClassmate(admin, undefined, name);
    await api.enrollStudents(
      courseClass.id,
      { student_ids: [studentId], course_id: courseId },
      {},
      admin.options,
    );
    const completedUnits = units
      .slice(0, index)
      .map(({ id }) => ({ unit_id: id, status: "completed" }));
    entries.push({ student_id: studentId, units: completedUnits });
    unitIds.push(units[index].id);
  }
  await publishGrades(teacher, courseClass.id, entries, getAcademyDate(-1));
  return { teacher, courseClass, unitIds };
}

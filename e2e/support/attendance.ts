import type { Page } from "@playwright/test";

import * as api from "@/services/generated/api";

import type { Session } from "./accounts";
import { getControl } from "./actions";
import { getAcademyDate, getAcademyTime } from "./clock";
import { registerPushDevice } from "./pushes";
import { createEnrolledFamily, createStudent } from "./students";

// Up to 150 seconds until the lesson ends and 15 until the job runs, with a margin.
export const CUTOFF_TIMEOUT_MS = 240_000;

/** Like `createEnrolledFamily`, with a push device. The grace period is 10 minutes. */
export async function createFamilyWithLesson({ startOffsetMinutes = 30 } = {}) {
  const family = await createEnrolledFamily({ start_time: getAcademyTime(startOffsetMinutes) });
  await registerPushDevice(family.parent);
  return family;
}

/**
 * Gives today's lesson a duration of one minute and a start in 30 to 90 seconds. Call it after the
 * setup, which could otherwise outlast the lesson.
 */
export async function endLessonSoon({ admin, teacher, courseClass }) {
  const detail = await api.getClassDetail(courseClass.id, admin.options);
  return api.updateClass(
    courseClass.id,
    {
      base_version: detail.course_class.version,
      name: courseClass.name,
      teacher_id: teacher.id,
      weekdays: courseClass.weekdays,
      start_time: getAcademyTime(1.5),
      end_time: getAcademyTime(2.5),
    },
    {},
    admin.options,
  );
}

/** Reports the student's next lesson. */
export async function reportAbsence(parent: Session, studentId: string) {
  const { reportable_days: days } = await api.getAbsenceOverview(studentId, parent.options);
  const report = { lesson_ids: [days[0].lesson_id], reason: "Dentist" };
  await api.createAbsenceReports(studentId, report, parent.options);
}

export function createClassmate(admin: Session, classId: string, name: string) {
  return createStudent(admin, {
    name,
    class_id: classId,
    paper_consent: { guardian_name: "Anna Kim", signed_on: getAcademyDate() },
  });
}

/** Locates the row on Today whose text starts with `name` and `statusPattern`. */
export function getTodayRow(page: Page, name: string, statusPattern: string) {
  return getControl(page, new RegExp(`^${name} ${statusPattern}`));
}

import type { Page } from "@playwright/test";
import { randomUUID } from "node:crypto";

import * as api from "@/services/generated/api";
import type { NewClass, NewStudent } from "@/services/generated/api.schemas";

import { createAdminSession, createSession, type Session } from "./accounts";
import { openTab, pressControl } from "./actions";
import { getAcademyDate } from "./clock";
import { createClass, createCourse, createTeacherSession } from "./courses";

export const TEN_YEAR_OLD_BIRTH_DATE = getAcademyDate(-3800);

/** Creates the 10-year-old Mina Park, who has no class and no consent unless `fields` add them. */
export function createStudent(admin: Session, fields: Partial<NewStudent> = {}) {
  return api.createStudent(
    {
      id: randomUUID(),
      name: "Mina Park",
      birth_date: TEN_YEAR_OLD_BIRTH_DATE,
      school_level: "elementary",
      ...fields,
    },
    admin.options,
  );
}

export async function createInviteCode(admin: Session, studentId: string) {
  const { code } = await api.createInviteCode(studentId, { id: randomUUID() }, admin.options);
  return code;
}

/** Links `parent` to the student and leaves the consent pending. */
export async function linkParent(admin: Session, studentId: string, parent: Session) {
  const code = await createInviteCode(admin, studentId);
  await api.redeemInviteCode({ code, relation: "Mother" }, parent.options);
}

/** Returns a new parent, Grace Park, who is linked to each student and has consented. */
export async function createConsentedParent(admin: Session, ...studentIds: string[]) {
  const parent = await createSession();
  const consent = { guardian_name: "Grace Park", text_version: 1 };
  for (const studentId of studentIds) {
    await linkParent(admin, studentId, parent);
    await api.grantConsent(studentId, consent, parent.options);
  }
  return parent;
}

/** Creates an academy in which Mina Park attends Daniel Oh's class and Grace Park has consented. */
export async function createEnrolledFamily(classFields: Partial<NewClass> = {}) {
  const admin = await createAdminSession();
  const teacher = await createTeacherSession(admin);
  const course = await createCourse(admin);
  const courseClass = await createClass(admin, {
    course_id: course.id,
    teacher_id: teacher.id,
    ...classFields,
  });
  const student = await createStudent(admin, { class_id: courseClass.id });
  const parent = await createConsentedParent(admin, student.id);
  return { admin, teacher, course, courseClass, student, parent };
}

export async function openStudent(page: Page, name: string) {
  await openTab(page, "Students");
  await pressControl(page, new RegExp(`^${name} Age`));
}

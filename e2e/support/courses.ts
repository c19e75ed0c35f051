import { randomUUID } from "node:crypto";

import * as api from "@/services/generated/api";
import type { NewClass } from "@/services/generated/api.schemas";

import { createSession, type Session } from "./accounts";
import { getAcademyDate, getAcademyTime } from "./clock";

/** Creates a course whose units are titled "Unit 1", "Unit 2" and so on, each with material. */
export async function createCourse(
  admin: Session,
  { title = "Python Beginner", unitCount = 10 } = {},
) {
  const course = await api.createCourse(
    { id: randomUUID(), title, track: "python_intro", ordered: true },
    admin.options,
  );
  const units = Array.from({ length: unitCount }, (_, index) => ({
    id: randomUUID(),
    title: `Unit ${index + 1}`,
    material_url: `https://example.com/units/${index + 1}`,
  }));
  return api.createUnits(course.id, { units }, admin.options);
}

/** Returns the session and user id of a teacher who has accepted the admin's invitation. */
export async function createTeacherSession(admin: Session, name = "Daniel Oh") {
  const teacher = await createSession();
  const invitation = await api.inviteStaffMember(
    { email: teacher.email, display_name: name, role: "teacher" },
    admin.options,
  );
  await api.acceptStaffInvitation(invitation.id, teacher.options);
  const { id } = await api.getAccount(teacher.options);
  return { ...teacher, id };
}

/** By default the admin teaches the class daily, and today's lesson starts in 30 minutes. */
export async function createClass(
  admin: Session,
  values: Partial<NewClass> & Pick<NewClass, "course_id">,
) {
  const account = await api.getAccount(admin.options);
  return api.createClass(
    {
      id: randomUUID(),
      name: "Python Beginner A",
      teacher_id: account.id,
      weekdays: [1, 2, 3, 4, 5, 6, 7],
      start_time: getAcademyTime(30),
      end_time: getAcademyTime(150),
      ...values,
    },
    {},
    admin.options,
  );
}

/** Returns the fields of a class that meets once a week, starting tomorrow. */
export function buildWeeklySchedule() {
  const isoWeekday = new Date(getAcademyDate(1)).getUTCDay() || 7;
  return { weekdays: [isoWeekday], start_time: "16:00", end_time: "18:00" };
}

/** `startDate` is "YYYY-MM-DD" and defaults to today. */
export async function enrollStudent(
  admin: Session,
  classId: string,
  studentId: string,
  startDate?: string,
) {
  await api.enrollStudents(
    classId,
    { student_ids: [studentId], started_at: startDate },
    {},
    admin.options,
  );
}

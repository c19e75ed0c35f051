import { createAdminSession } from "./accounts";
import { getAcademyDate, getAcademyTime } from "./clock";
import { createClass, createCourse, enrollStudent } from "./courses";
import { createConsentedParent, createStudent } from "./students";

/** Mina Park has been enrolled for 100 days, so past dates can be recorded, and is in class now. */
export async function createFamilyWithPastEnrollment() {
  const admin = await createAdminSession();
  const course = await createCourse(admin);
  const courseClass = await createClass(admin, {
    course_id: course.id,
    start_time: getAcademyTime(-5),
  });
  const student = await createStudent(admin);
  const parent = await createConsentedParent(admin, student.id);
  await enrollStudent(admin, courseClass.id, student.id, getAcademyDate(-100));
  return { admin, course, courseClass, student, parent };
}

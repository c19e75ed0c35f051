import { createAdminSession } from "./accounts";
import { getAcademyDate } from "./clock";
import { createClass, createCourse } from "./courses";
import { publishGrades } from "./grading";
import { createConsentedParent, createStudent } from "./students";

/** Creates a family whose child has completed the first `completedCount` of `unitCount` units. */
export async function createFamilyWithProgress({
  unitCount,
  completedCount,
  name = "Mina Park",
}: {
  unitCount: number;
  completedCount: number;
  name?: string;
}) {
  const admin = await createAdminSession();
  const course = await createCourse(admin, { unitCount });
  const courseClass = await createClass(admin, { course_id: course.id });
  const student = await createStudent(admin, { name, class_id: courseClass.id });
  const parent = await createConsentedParent(admin, student.id);

  /** Replaces the student's entry of `date` with one that completes `units`. */
  function publishCompletedUnits(units: { id: string }[], date = getAcademyDate()) {
    const unitGrades = units.map(({ id }) => ({ unit_id: id, status: "completed" as const }));
    return publishGrades(
      admin,
      courseClass.id,
      [{ student_id: student.id, units: unitGrades }],
      date,
    );
  }

  await publishCompletedUnits(course.units.slice(0, completedCount), getAcademyDate(-1));
  return { admin, parent, units: course.units, publishCompletedUnits };
}

import { useScreenQuery } from "@/hooks/screenQuery";
import * as api from "@/services/generated/api";

export type EnrollmentOptions = Awaited<ReturnType<typeof fetchEnrollmentOptions>>;

// These writes run through useTimetableWrite, which previews them and refetches the screen.
export const { changeEnrollment, clearEnrollmentEnd, endEnrollment, enrollStudents } = api;

export function useEnrollmentOptionsQuery() {
  return useScreenQuery({ queryKey: ["enrollment-options"], queryFn: fetchEnrollmentOptions });
}

async function fetchEnrollmentOptions() {
  const [classes, courses] = await Promise.all([api.listClasses(), api.listCourses()]);
  return {
    classes: classes.filter((courseClass) => !courseClass.archived),
    courses: courses.filter((course) => !course.archived),
  };
}

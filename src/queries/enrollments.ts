import { useToday } from "@/hooks/academyTime";
import { useScreenQuery } from "@/hooks/screenQuery";
import * as api from "@/services/generated/api";
import { hasClassEnded } from "@/utils/schedules";

export type EnrollmentOptions = Awaited<ReturnType<typeof fetchEnrollmentOptions>>;

// These writes run through useTimetableWrite, which previews them and refetches the screen.
export const { changeEnrollment, clearEnrollmentEnd, endEnrollment, enrollStudents } = api;

export function useEnrollmentOptionsQuery() {
  const today = useToday();
  return useScreenQuery({
    queryKey: ["enrollment-options"],
    queryFn: () => fetchEnrollmentOptions(today),
  });
}

async function fetchEnrollmentOptions(today: string) {
  const [classes, courses] = await Promise.all([api.listClasses(), api.listCourses()]);
  return {
    classes: classes.filter((courseClass) => !hasClassEnded(courseClass, today)),
    courses: courses.filter((course) => !course.archived),
  };
}

import { useScreenQuery } from "@/hooks/screenQuery";
import * as api from "@/services/generated/api";
import type { CourseClass } from "@/services/generated/api.schemas";

export { archiveClass, createClass, restoreClass, updateClass } from "@/services/generated/api";

export type ClassFormOptions = Awaited<ReturnType<typeof fetchClassFormOptions>>;

export function useClassesQuery() {
  return useScreenQuery({ queryKey: ["classes"], queryFn: () => api.listClasses() });
}

export function useClassDetailQuery(classId: string) {
  return useScreenQuery({
    queryKey: ["class", classId],
    queryFn: () => api.getClassDetail(classId),
  });
}

export function useClassFormOptionsQuery() {
  return useScreenQuery({ queryKey: ["class-form-options"], queryFn: fetchClassFormOptions });
}

async function fetchClassFormOptions() {
  const [courses, staff] = await Promise.all([api.listCourses(), api.getStaffDirectory()]);
  return {
    courses: courses.filter((course) => !course.archived),
    teachers: staff.members.filter((member) => member.is_active),
  };
}

export async function fetchClass({ id }: CourseClass): Promise<CourseClass> {
  return (await api.getClassDetail(id)).course_class;
}

export function useEnrollableStudentsQuery(classId: string) {
  return useScreenQuery({
    queryKey: ["enrollable-students", classId],
    queryFn: () => api.listEnrollableStudents(classId),
  });
}

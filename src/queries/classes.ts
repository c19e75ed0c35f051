import { performWrite, useActionMutation } from "@/hooks/mutations";
import { useScreenQuery } from "@/hooks/screenQuery";
import * as api from "@/services/generated/api";
import type { ClassEdit, CourseClass, NewClass } from "@/services/generated/api.schemas";
import { showSnackbar } from "@/state/snackbarStore";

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

export function createClass(input: NewClass) {
  return performWrite(api.createClass(input));
}

export function updateClass(classId: string, input: ClassEdit) {
  return performWrite(api.updateClass(classId, input));
}

export function useArchiveClass() {
  return useActionMutation(api.archiveClass, () => showSnackbar("Class archived"));
}

export function useRestoreClass() {
  return useActionMutation(api.restoreClass, () => showSnackbar("Class restored"));
}

export function useEnrollableStudentsQuery(classId: string) {
  return useScreenQuery({
    queryKey: ["enrollable-students", classId],
    queryFn: () => api.listEnrollableStudents(classId),
  });
}

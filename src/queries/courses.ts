import { t } from "@lingui/core/macro";

import { performWrite, useActionMutation } from "@/hooks/mutations";
import { useScreenQuery } from "@/hooks/screenQuery";
import * as api from "@/services/generated/api";
import type {
  Course,
  CourseEdit,
  CourseUnit,
  NewCourse,
  NewUnit,
  UnitEdit,
  UnitOrder,
} from "@/services/generated/api.schemas";
import { showSnackbar } from "@/state/snackbarStore";

export function useCoursesQuery() {
  return useScreenQuery({ queryKey: ["courses"], queryFn: () => api.listCourses() });
}

export function useCourseQuery(courseId: string) {
  return useScreenQuery({ queryKey: ["course", courseId], queryFn: () => api.getCourse(courseId) });
}

export function fetchCourse({ id }: Course): Promise<Course> {
  return api.getCourse(id);
}

export async function fetchUnit(course: Course, unitId: string): Promise<CourseUnit> {
  const unit = (await fetchCourse(course)).units.find(({ id }) => id === unitId);
  if (unit === undefined) {
    throw new Error(`Course ${course.id} has no unit ${unitId}.`);
  }
  return unit;
}

export function createCourse(input: NewCourse) {
  return performWrite(api.createCourse(input));
}

export function updateCourse(courseId: string, input: CourseEdit) {
  return performWrite(api.updateCourse(courseId, input));
}

export function useArchiveCourse() {
  return useActionMutation(api.archiveCourse, () => showSnackbar(t`Course archived`));
}

export function useRestoreCourse() {
  return useActionMutation(api.restoreCourse, () => showSnackbar(t`Course restored`));
}

export function createUnits(courseId: string, units: NewUnit[]) {
  return performWrite(api.createUnits(courseId, { units }));
}

export function updateUnit(unitId: string, input: UnitEdit) {
  return performWrite(api.updateUnit(unitId, input));
}

export function reorderUnits(courseId: string, order: UnitOrder) {
  return performWrite(api.reorderUnits(courseId, order));
}

export function useArchiveUnit(onArchived: () => void) {
  const restoreUnit = useRestoreUnit();
  return useActionMutation(api.archiveUnit, (_, unitId) => {
    showSnackbar(t`Unit archived`, { label: t`Undo`, onPress: () => restoreUnit.mutate(unitId) });
    onArchived();
  });
}

export function useRestoreUnit() {
  return useActionMutation(api.restoreUnit, () => showSnackbar(t`Unit restored`));
}

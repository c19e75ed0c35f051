import { performWrite, useActionMutation } from "@/hooks/mutations";
import { useScreenQuery } from "@/hooks/screenQuery";
import * as api from "@/services/generated/api";
import type { CourseInput, NewUnit, UnitInput } from "@/services/generated/api.schemas";
import { showSnackbar } from "@/state/snackbarStore";

export function useCoursesQuery() {
  return useScreenQuery({ queryKey: ["courses"], queryFn: () => api.listCourses() });
}

export function useCourseQuery(courseId: string) {
  return useScreenQuery({ queryKey: ["course", courseId], queryFn: () => api.getCourse(courseId) });
}

export function createCourse(id: string, input: CourseInput) {
  return performWrite(api.createCourse({ id, ...input }));
}

export function updateCourse(courseId: string, input: CourseInput) {
  return performWrite(api.updateCourse(courseId, input));
}

export function useArchiveCourse() {
  return useActionMutation(api.archiveCourse, () => showSnackbar("Course archived"));
}

export function useRestoreCourse() {
  return useActionMutation(api.restoreCourse, () => showSnackbar("Course restored"));
}

export function createUnits(courseId: string, units: NewUnit[]) {
  return performWrite(api.createUnits(courseId, { units }));
}

export function updateUnit(unitId: string, input: UnitInput) {
  return performWrite(api.updateUnit(unitId, input));
}

export function reorderUnits(courseId: string, unitIds: string[]) {
  return performWrite(api.reorderUnits(courseId, { unit_ids: unitIds }));
}

export function useArchiveUnit(onArchived: () => void) {
  const restoreUnit = useRestoreUnit();
  return useActionMutation(api.archiveUnit, (_, unitId) => {
    showSnackbar("Unit archived", { label: "Undo", onPress: () => restoreUnit.mutate(unitId) });
    onArchived();
  });
}

export function useRestoreUnit() {
  return useActionMutation(api.restoreUnit, () => showSnackbar("Unit restored"));
}

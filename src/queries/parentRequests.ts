import { t } from "@lingui/core/macro";
import { infiniteQueryOptions } from "@tanstack/react-query";

import { useActionMutation } from "@/hooks/mutations";
import { useFeedQuery } from "@/hooks/screenQuery";
import { createPageOptions, joinPages } from "@/services/feedPages";
import * as api from "@/services/generated/api";
import { showSnackbar } from "@/state/snackbarStore";
import type { NamedStudent } from "@/utils/students";

export function useParentRequestsQuery() {
  return useFeedQuery(
    infiniteQueryOptions({
      queryKey: ["parent-requests"],
      ...createPageOptions((parameters) => api.getParentRequests(parameters)),
      select: joinPages,
    }),
  );
}

export function useExcuseLessons(student: NamedStudent) {
  const showExcuseSnackbar = useExcuseSnackbar(student);
  return useActionMutation(
    (lessonIds: string[]) => api.excuseLessons(student.id, { lesson_ids: lessonIds }),
    (_result, lessonIds) => showExcuseSnackbar(lessonIds),
  );
}

export function useExcuseSnackbar(student: NamedStudent) {
  const { mutate: undoExcuses } = useUndoExcuses(student.id);
  return (lessonIds: string[]) =>
    showSnackbar(t`${{ name: student.name }} is excused`, {
      label: t`Undo`,
      onPress: () => undoExcuses(lessonIds),
    });
}

export function useUndoExcuses(studentId: string) {
  return useActionMutation(
    (lessonIds: string[]) => api.undoExcuses(studentId, { lesson_ids: lessonIds }),
    () => showSnackbar(t`Excuse undone`),
  );
}

export function useDeclineReports(studentId: string) {
  return useActionMutation(
    (lessonIds: string[]) => api.declineAbsenceReports(studentId, { lesson_ids: lessonIds }),
    () => showSnackbar(t`The absence stays unexcused`),
  );
}

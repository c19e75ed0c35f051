import { t } from "@lingui/core/macro";
import { infiniteQueryOptions, keepPreviousData, useMutation } from "@tanstack/react-query";

import { useDebouncedValue } from "@/hooks/debounce";
import { performWrite, showErrorSnackbar, useActionMutation } from "@/hooks/mutations";
import { useFeedQuery, useScreenQuery } from "@/hooks/screenQuery";
import { createPageOptions } from "@/services/feedPages";
import * as api from "@/services/generated/api";
import type {
  ListStudentsFilter,
  NewStudent,
  PaperConsentBatch,
  PaperConsentInput,
  Student,
  StudentEdit,
  StudentRow,
} from "@/services/generated/api.schemas";
import { useIsOffline } from "@/state/connectionStore";
import { showSnackbar } from "@/state/snackbarStore";
import { matchesSearch } from "@/utils/search";

/** The server searches the whole roster. While offline, the cached rows are searched instead. */
export function useStudentListQuery(filter: ListStudentsFilter, searchText: string) {
  const isOffline = useIsOffline();
  const debouncedSearchText = useDebouncedValue(searchText.trim());
  const search = isOffline ? "" : debouncedSearchText;
  const localSearchText = isOffline ? searchText : "";
  return useFeedQuery(
    infiniteQueryOptions({
      queryKey: ["students", filter, search],
      ...createPageOptions(async (parameters) => {
        const page = await api.listStudents({ filter, search, ...parameters });
        // `listKey` names the filter and search that produced the page. They differ from the
        // current ones while the page is shown as placeholder data.
        return { ...page, listKey: `${filter}:${search}` };
      }),
      select: ({ pages }) => ({
        listKey: pages[0]?.listKey,
        counts: pages[0]?.counts,
        students: pages
          .flatMap((page) => page.results)
          .filter((student) => matchesSearch(student.name, localSearchText)),
      }),
      placeholderData: isOffline ? undefined : keepPreviousData,
      gcTime: search === "" ? Infinity : 0,
    }),
  );
}

/** Requests every page of the list that `useStudentListQuery` loads on scroll. */
export function useFetchAllStudents(
  filter: ListStudentsFilter,
  onSuccess: (students: StudentRow[]) => void,
) {
  return useMutation({
    async mutationFn(search: string) {
      const students: StudentRow[] = [];
      let cursor: string | undefined;
      do {
        const page = await api.listStudents({ filter, search, cursor });
        students.push(...page.results);
        cursor = page.next_cursor ?? undefined;
      } while (cursor !== undefined);
      return students;
    },
    onSuccess,
    onError: showErrorSnackbar,
  });
}

export function useStudentProfileQuery(studentId: string) {
  return useScreenQuery({
    queryKey: ["student-profile", studentId],
    queryFn: () => api.getStudentProfile(studentId),
  });
}

export async function fetchStudent({ id }: Student): Promise<Student> {
  return (await api.getStudentProfile(id)).student;
}

export function createStudent(student: NewStudent): Promise<Student> {
  return performWrite(api.createStudent(student));
}

export function updateStudent(studentId: string, input: StudentEdit): Promise<Student> {
  return performWrite(api.updateStudent(studentId, input));
}

export { archiveStudent, restoreStudent } from "@/services/generated/api";

/** `onDeleted` runs before the refetch, which would fail for the student's own screen. */
export function useDeleteStudent({ id, name }: Student, onDeleted: () => void) {
  return useActionMutation(
    () => api.deleteStudent(id).then(onDeleted),
    () => showSnackbar(t`${name} deleted`),
  );
}

export function addPaperConsents(batch: PaperConsentBatch): Promise<void> {
  return performWrite(api.addPaperConsents(batch));
}

export function addPaperConsent(studentId: string, input: PaperConsentInput): Promise<void> {
  return performWrite(api.addPaperConsent(studentId, input));
}

export function useRemovePaperConsent(studentId: string) {
  return useActionMutation(
    () => api.removePaperConsent(studentId),
    () => showSnackbar(t`Paper consent ended`),
  );
}

import { keepPreviousData, queryOptions } from "@tanstack/react-query";

import { useDebouncedValue } from "@/hooks/debounce";
import { useScreenQuery } from "@/hooks/screenQuery";
import * as api from "@/services/generated/api";
import type { AttendanceRecord, Today } from "@/services/generated/api.schemas";
import { queryClient } from "@/services/queryClient";
import { matchesSearch } from "@/utils/search";

const todayQueryOptions = queryOptions({ queryKey: ["today"], queryFn: () => api.getToday() });

export function useTodayQuery() {
  return useScreenQuery(todayQueryOptions);
}

/** Searches the students who have no lesson today. An empty `searchText` matches none. */
export function useUnscheduledStudents(searchText: string) {
  const search = useDebouncedValue(searchText);
  const query = useScreenQuery({
    queryKey: ["unscheduled-students", search],
    queryFn: async () => ({ search, students: await api.searchUnscheduledStudents({ search }) }),
    enabled: search !== "",
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  if (searchText === "") {
    return { students: [], isLoading: false, error: null };
  }
  return {
    // The previous text's result stays on screen until the new one arrives.
    students: query.data?.students.filter(({ name }) => matchesSearch(name, searchText)) ?? [],
    isLoading: query.data?.search !== searchText && query.error === null,
    error: query.error,
  };
}

/** Shows `record` on Today without waiting for a refetch. */
export function updateTodayRow(record: AttendanceRecord): void {
  // A response in flight can predate `record`.
  void queryClient.cancelQueries({ queryKey: todayQueryOptions.queryKey });
  queryClient.setQueryData(
    todayQueryOptions.queryKey,
    (today) => today && mergeRecord(today, record),
  );
}

function mergeRecord(today: Today, record: AttendanceRecord): Today {
  const { lesson_id, student_id, ...values } = record;
  const lessons = today.lessons.map((lesson) => ({
    ...lesson,
    students: lesson.students.map((student) =>
      lesson.id === lesson_id && student.id === student_id
        ? {
            ...student,
            ...values,
            is_missing: false,
            can_send_missing_alert: false,
            is_missing_alert_sent: false,
            is_missing_alert_undelivered: false,
          }
        : student,
    ),
  }));
  return { ...today, lessons };
}

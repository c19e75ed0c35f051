import { infiniteQueryOptions, keepPreviousData } from "@tanstack/react-query";

import { useFeedQuery, useScreenQuery } from "@/hooks/screenQuery";
import { createPageOptions } from "@/services/feedPages";
import * as api from "@/services/generated/api";
import type { ListMonthStudentsGroup } from "@/services/generated/api.schemas";
import { useIsOffline } from "@/state/connectionStore";

export function useAcademyMonthQuery(month: string, { isEnabled }: { isEnabled: boolean }) {
  return useScreenQuery({
    queryKey: ["academy-month", month],
    queryFn: () => api.getAcademyMonth({ month }),
    enabled: isEnabled,
  });
}

export function useMonthStudentsQuery(month: string, group: ListMonthStudentsGroup) {
  return useFeedQuery(
    infiniteQueryOptions({
      queryKey: ["month-students", month, group],
      ...createPageOptions((page) => api.listMonthStudents({ month, group, ...page })),
      select: ({ pages }) => ({
        totals: pages[0]?.totals,
        students: pages.flatMap((page) => page.results),
      }),
    }),
  );
}

/** `teacherId` is undefined for all teachers, and null for the classes without one. */
export function useUngradedLessonsQuery(month: string, teacherId: string | null | undefined) {
  const filter = { month, teacher_id: teacherId ?? undefined, has_no_teacher: teacherId === null };
  const isOffline = useIsOffline();
  return useFeedQuery(
    infiniteQueryOptions({
      queryKey: ["ungraded-lessons", filter],
      ...createPageOptions((page) => api.listUngradedLessons({ ...filter, ...page })),
      select: ({ pages }) => ({
        backlog: pages[0]?.backlog,
        lessons: pages.flatMap((page) => page.results),
      }),
      placeholderData: isOffline ? undefined : keepPreviousData,
    }),
  );
}

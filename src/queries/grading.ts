import { t } from "@lingui/core/macro";
import { queryOptions } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useEffect } from "react";

import {
  clearExpiredSelection,
  getSheetKey,
  removeClass,
  type SheetKey,
  useGradingStore,
} from "@/drafts/store";
import { useActionMutation } from "@/hooks/mutations";
import { createFeedOptions, useFeedQuery, useScreenQuery } from "@/hooks/screenQuery";
import * as api from "@/services/generated/api";
import type { GradeEntry, Grading } from "@/services/generated/api.schemas";
import { queryClient } from "@/services/queryClient";
import { showSnackbar } from "@/state/snackbarStore";
import { ApiError } from "@/utils/apiError";

const SELECTION_CHECK_INTERVAL_MS = 5000;
const OFFLINE_CLASSES_MAX_AGE_MS = 15 * 60 * 1000;

type GradeHistoryFilter = { classId?: string; studentId?: string };

const gradingClassesOptions = queryOptions({
  queryKey: ["grading-classes"],
  queryFn: async () => (await api.getGrading({ part: "classes" })).classes,
});

/** Without `sheetKey`, the server selects the teacher's current or last lesson. */
export function useGradingQuery(sheetKey: SheetKey | undefined) {
  return useScreenQuery({
    queryKey: getGradingQueryKey(sheetKey),
    queryFn: ({ signal }) => fetchGrading(sheetKey, signal),
  });
}

export function useSelectedGradingQuery() {
  useEffect(() => {
    const intervalId = setInterval(clearExpiredSelection, SELECTION_CHECK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  const sheetKey = useGradingStore((state) => state.selection?.sheetKey);
  const query = useGradingQuery(sheetKey);
  const isClassDeleted = query.error instanceof ApiError && query.error.code === "not_found";
  useEffect(() => {
    if (isClassDeleted && sheetKey) {
      removeClass(sheetKey.classId);
    }
  }, [isClassDeleted, sheetKey]);
  useEffect(() => {
    // After the sheet has loaded, cache the classes, so that another can be chosen offline.
    if (query.updatedAt > 0) {
      const staleTime = OFFLINE_CLASSES_MAX_AGE_MS;
      void queryClient.prefetchQuery({ ...gradingClassesOptions, staleTime });
    }
  }, [query.updatedAt]);
  return query;
}

export function useGradingClassesQuery() {
  return useScreenQuery(gradingClassesOptions);
}

export function useProblemTitles(unitId: string): string[] {
  const query = useScreenQuery({
    queryKey: ["problem-titles", unitId],
    queryFn: () => api.listProblemTitles(unitId),
  });
  return query.data?.titles ?? [];
}

export function useGradeHistoryQuery({ classId, studentId }: GradeHistoryFilter) {
  return useFeedQuery(
    createFeedOptions(["grade-history", classId, studentId], (page) =>
      api.listGradeEntries({ class_id: classId, student_id: studentId, ...page }),
    ),
  );
}

export function useDeleteGradeEntry() {
  return useActionMutation(deleteGradeEntry, () => showSnackbar(t`Entry deleted`));
}

function deleteGradeEntry({ class_id, date, student_id, revision }: GradeEntry) {
  const blankEntry = { student_id, base_revision: revision };
  return api.publishGrades(class_id, { id: randomUUID(), date, entries: [blankEntry] });
}

function getGradingQueryKey(sheetKey: SheetKey | undefined) {
  return ["grading", sheetKey?.classId, sheetKey?.date];
}

async function fetchGrading(sheetKey: SheetKey | undefined, signal: AbortSignal): Promise<Grading> {
  const parameters = { class_id: sheetKey?.classId, date: sheetKey?.date };
  const grading = await api.getGrading({ ...parameters, part: "sheet" }, { signal });
  if (grading.sheet === null) {
    // The empty state depends on whether the academy has a class.
    return { classes: await queryClient.fetchQuery(gradingClassesOptions), sheet: null };
  }
  if (sheetKey === undefined) {
    // Also cache the response under its class and date, the key that the other grading screens use.
    queryClient.setQueryData(getGradingQueryKey(getSheetKey(grading.sheet)), grading);
  }
  return grading;
}

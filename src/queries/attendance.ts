import { t } from "@lingui/core/macro";
import { queryOptions } from "@tanstack/react-query";

import { useAdapters } from "@/adapters/AdaptersContext";
import { performWrite, useActionMutation } from "@/hooks/mutations";
import { useScreenQuery } from "@/hooks/screenQuery";
import { downloadFile } from "@/services/fileTransfer";
import * as api from "@/services/generated/api";
import type {
  AttendanceDay,
  AttendanceHistoryEntry,
  AttendanceInput,
} from "@/services/generated/api.schemas";
import { ApiError, isEditConflictError } from "@/utils/apiError";
import { getMonth } from "@/utils/months";

/** `month` is "YYYY-MM". Without it the server returns the academy's current month. */
export function getAttendanceQueryOptions(studentId: string, month?: string) {
  return queryOptions({
    queryKey: ["attendance", studentId, month ?? "current"],
    queryFn: () => api.getAttendanceMonth(studentId, { month }),
  });
}

export function useAttendanceQuery(studentId: string, month?: string) {
  return useScreenQuery(getAttendanceQueryOptions(studentId, month));
}

export function useAttendanceHistoryQuery(studentId: string, month: string) {
  return useScreenQuery({
    queryKey: ["attendance-history", studentId, month],
    queryFn: () => api.getAttendanceHistory(studentId, { month }),
  });
}

export async function fetchHistoryEntry(studentId: string, { date, lesson_id }: AttendanceDay) {
  const { entries } = await api.getAttendanceHistory(studentId, { month: getMonth(date) });
  const entry = entries.find(({ day }) => day.lesson_id === lesson_id);
  if (entry === undefined) {
    const message = t`A colleague removed this day. To record it again, go back and add a day.`;
    throw new ApiError(404, { code: "not_found", message, fields: {} });
  }
  return entry;
}

export function saveAttendance(studentId: string, input: AttendanceInput) {
  return performWrite(api.saveAttendance(studentId, input));
}

/** `onFinished` receives the saved entry if it has changed and was therefore not deleted. */
export function useDeleteAttendance(
  studentId: string,
  onFinished: (changedEntry: AttendanceHistoryEntry | null) => void,
) {
  return useActionMutation(
    (entry: AttendanceHistoryEntry) => deleteUnchangedEntry(studentId, entry),
    onFinished,
  );
}

async function deleteUnchangedEntry(studentId: string, { day, version }: AttendanceHistoryEntry) {
  try {
    await api.deleteAttendance(day.lesson_id, studentId, { base_version: version });
    return null;
  } catch (error) {
    if (isEditConflictError(error)) {
      return fetchHistoryEntry(studentId, day);
    }
    throw error;
  }
}

export function useShareAttendanceWorkbook(onSuccess: () => void) {
  const { sharing } = useAdapters();
  return useActionMutation(async (month: string) => {
    const content = await downloadFile((options) => api.exportAttendance({ month }, options));
    await sharing.shareFile(t`attendance-${month}.xlsx`, content);
  }, onSuccess);
}

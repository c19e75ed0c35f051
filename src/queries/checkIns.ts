import { plural, t } from "@lingui/core/macro";
import { type MutationKey, useIsMutating, useMutation } from "@tanstack/react-query";
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

import { showErrorSnackbar, useActionMutation } from "@/hooks/mutations";
import { isQueryConcerned } from "@/services/eventTopics";
import * as api from "@/services/generated/api";
import type { AttendanceRecord } from "@/services/generated/api.schemas";
import { scheduleRefetch } from "@/services/refetchScheduler";
import { showSnackbar } from "@/state/snackbarStore";
import { formatTime } from "@/utils/dates";
import type { NamedStudent } from "@/utils/students";

import { useExcuseSnackbar } from "./parentRequests";
import { updateTodayRow } from "./today";

export type CheckInAction = "arrival" | "departure";

interface CheckInBatch {
  action: CheckInAction;
  lessonId: string;
  studentIds: string[];
}

/** Arrive and Leave for one student. The requests of different students run concurrently. */
export function useCheckIn(lessonId: string | undefined, student: NamedStudent) {
  const showUndoSnackbar = useUndoSnackbar();
  // The list recycles a row's component, so the pending state is read by key.
  const mutationKey = ["check-in", lessonId, student.id];
  const { mutate } = useMutation({
    mutationKey,
    // Mutations with the same scope run serially, so a departure waits for the pending arrival.
    scope: { id: mutationKey.join() },
    mutationFn(action: CheckInAction) {
      const recordAction = action === "arrival" ? api.recordArrival : api.recordDeparture;
      return recordAction({ student_id: student.id, lesson_id: lessonId });
    },
    onMutate: () => void impactAsync(ImpactFeedbackStyle.Light),
    onSuccess(record, action) {
      updateTodayRow(record);
      showUndoSnackbar([record], { action, lessonId: record.lesson_id }, (time) =>
        describeCheckIn(action, student.name, time),
      );
    },
    onError: showErrorSnackbar,
    onSettled: scheduleAttendanceRefetch,
  });
  return {
    recordCheckIn: mutate,
    isArriving: useIsActionPending(mutationKey, "arrival"),
    isLeaving: useIsActionPending(mutationKey, "departure"),
  };
}

export function useClassCheckIn(onSuccess: () => void) {
  const showUndoSnackbar = useUndoSnackbar();
  return useActionMutation(recordBatch, (records, batch) => {
    void impactAsync(ImpactFeedbackStyle.Light);
    showUndoSnackbar(records, batch, (time) => describeBatch(batch.action, records.length, time));
    onSuccess();
  });
}

export function useUndoCheckIn() {
  return useActionMutation(undoBatch, (_records, { action }) =>
    showSnackbar(action === "arrival" ? t`Arrival undone` : t`Departure undone`),
  );
}

export function useSendMissingAlert(lessonId: string, student: NamedStudent) {
  return useActionMutation(
    () => api.sendMissingAlert(lessonId, student.id),
    () => showSnackbar(t`${{ name: student.name }}’s guardians were told`),
  );
}

export function useExcuseAbsence(lessonId: string, student: NamedStudent) {
  const showExcuseSnackbar = useExcuseSnackbar(student);
  return useActionMutation(
    () => api.excuseAbsence(lessonId, student.id),
    () => showExcuseSnackbar([lessonId]),
  );
}

/** Shares one refetch with the check-in's own event, which this phone also receives. */
function scheduleAttendanceRefetch(): void {
  const event = { name: "attendance.changed", payload: {} };
  scheduleRefetch({
    predicate: ({ queryKey }) => isQueryConcerned(queryKey, event, { isParent: false }),
  });
}

function useIsActionPending(mutationKey: MutationKey, action: CheckInAction): boolean {
  return useIsMutating({ mutationKey, predicate: ({ state }) => state.variables === action }) > 0;
}

function useUndoSnackbar() {
  const { mutate: undoCheckIn } = useUndoCheckIn();
  return (
    records: AttendanceRecord[],
    { action, lessonId }: Omit<CheckInBatch, "studentIds">,
    formatMessage: (time: string) => string,
  ) => {
    const [record] = records;
    const timestamp = action === "arrival" ? record?.arrived_at : record?.left_at;
    if (!record || !timestamp) {
      showSnackbar(t`Another desk has already recorded this`);
      return;
    }
    const studentIds = records.map(({ student_id }) => student_id);
    showSnackbar(formatMessage(formatTime(timestamp)), {
      label: t`Undo`,
      onPress: () => undoCheckIn({ action, lessonId, studentIds }),
    });
  };
}

function describeCheckIn(action: CheckInAction, name: string, time: string): string {
  return action === "arrival" ? t`${name} arrived at ${time}` : t`${name} left at ${time}`;
}

function describeBatch(action: CheckInAction, studentCount: number, time: string): string {
  if (action === "arrival") {
    return plural(studentCount, {
      one: `# student arrived at ${time}`,
      other: `# students arrived at ${time}`,
    });
  }
  return plural(studentCount, {
    one: `# student left at ${time}`,
    other: `# students left at ${time}`,
  });
}

function recordBatch(batch: CheckInBatch & { wereOnTime: boolean }) {
  const body = { student_ids: batch.studentIds };
  return batch.action === "arrival"
    ? api.recordArrivals(batch.lessonId, { ...body, were_on_time: batch.wereOnTime })
    : api.recordDepartures(batch.lessonId, body);
}

function undoBatch({ action, lessonId, studentIds }: CheckInBatch) {
  const undoAction = action === "arrival" ? api.undoArrivals : api.undoDepartures;
  return undoAction(lessonId, { student_ids: studentIds });
}

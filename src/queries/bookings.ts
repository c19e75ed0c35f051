import { t } from "@lingui/core/macro";
import { useMutation } from "@tanstack/react-query";

import { useActionMutation } from "@/hooks/mutations";
import { useScreenQuery } from "@/hooks/screenQuery";
import * as api from "@/services/generated/api";
import type { Booking, BookingInput, Makeup } from "@/services/generated/api.schemas";
import { requestConfirmation } from "@/state/confirmationStore";
import { showSnackbar } from "@/state/snackbarStore";
import { formatDay, formatDayAndTime } from "@/utils/dates";

export function useUpcomingLessonsQuery(studentId: string) {
  return useScreenQuery({
    queryKey: ["upcoming-lessons", studentId],
    queryFn: () => api.listUpcomingLessons(studentId),
  });
}

export function useBookableLessonsQuery(studentId: string, startDate: string) {
  return useScreenQuery({
    queryKey: ["bookable-lessons", studentId, startDate],
    queryFn: () => api.listBookableLessons(studentId, { start_date: startDate }),
    gcTime: 0,
  });
}

export function useBookingPreview(studentId: string) {
  return useMutation({
    // The server refuses concurrent previews of one user. Mutations with one scope run serially.
    scope: { id: "booking-preview" },
    mutationFn: (input: BookingInput) => api.bookLesson(studentId, input, { preview: true }),
  });
}

export function useMakeupsQuery() {
  return useScreenQuery({ queryKey: ["makeups"], queryFn: () => api.listMakeups() });
}

export function useBookLesson(studentId: string, onSuccess: () => void) {
  const { mutate: cancelBooking } = useCancelBooking();
  return useActionMutation(
    (input: BookingInput) => api.bookLesson(studentId, input),
    ({ booking }) => {
      const start = formatDayAndTime(booking.starts_at);
      showSnackbar(booking.kind === "moved" ? t`Moved to ${start}` : t`Booked for ${start}`, {
        label: t`Undo`,
        onPress: () => cancelBooking(booking),
      });
      onSuccess();
    },
  );
}

/** Returns a function that cancels a booking after a confirmation. */
export function useConfirmedCancellation() {
  const { mutate: cancelBooking } = useCancelBooking();
  return (booking: Booking) =>
    requestConfirmation({
      ...describeCancellation(booking),
      cancelLabel: t`Keep it`,
      isDestructive: true,
      onConfirm: () => cancelBooking(booking),
    });
}

export function useWaiveMakeup(makeup: Makeup) {
  const { mutate: undoWaiver } = useUndoMakeupWaiver(makeup);
  return useActionMutation(
    () => api.waiveMakeup(makeup.lesson_id, makeup.student_id),
    () => showSnackbar(t`Make-up waived`, { label: t`Undo`, onPress: () => undoWaiver() }),
  );
}

export function useUndoMakeupWaiver(makeup: Makeup) {
  return useActionMutation(
    () => api.deleteMakeupWaiver(makeup.lesson_id, makeup.student_id),
    () => showSnackbar(t`The lesson is back on the list`),
  );
}

function useCancelBooking() {
  return useActionMutation(
    (booking: Booking) => api.cancelBooking(booking.id),
    (_result, { kind }) => showSnackbar(kind === "moved" ? t`Move undone` : t`Booking cancelled`),
  );
}

function describeCancellation({ kind, starts_at, original_date }: Booking) {
  const start = formatDayAndTime(starts_at);
  if (kind === "moved" && original_date !== null) {
    return {
      title: t`Undo this move?`,
      message: t`The lesson goes back from ${start} to ${{ originalDay: formatDay(original_date) }}. Guardians in the app are told.`,
      confirmLabel: t`Undo move`,
    };
  }
  return {
    title: t`Cancel this booking?`,
    message: t`The student is no longer expected on ${start}. Guardians in the app are told.`,
    confirmLabel: t`Cancel booking`,
  };
}

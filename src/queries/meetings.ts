import type { MessageDescriptor } from "@lingui/core";
import { msg, t } from "@lingui/core/macro";
import { useMutation } from "@tanstack/react-query";

import { useAdapters } from "@/adapters/AdaptersContext";
import type { CalendarResult } from "@/adapters/calendar";
import { useAcademy } from "@/hooks/account";
import { performWrite, useActionMutation } from "@/hooks/mutations";
import { createFeedOptions, useFeedQuery, useScreenQuery } from "@/hooks/screenQuery";
import * as api from "@/services/generated/api";
import type {
  ListMeetingSlotsFilter,
  Meeting,
  MeetingDecision,
  MeetingOffer,
  MeetingRequest,
} from "@/services/generated/api.schemas";
import { showSnackbar } from "@/state/snackbarStore";

const CALENDAR_MESSAGES: Record<CalendarResult, MessageDescriptor> = {
  added: msg`Added to your calendar`,
  denied: msg`Calendar access is off. Allow it in your phone’s settings to add this meeting.`,
  unavailable: msg`We couldn’t add this meeting. Check that your phone has a calendar set up.`,
};

export function useMeetingAlertsQuery(studentId: string) {
  return useFeedQuery(
    createFeedOptions(["meeting-alerts", studentId], (page) =>
      api.listMeetingAlerts(studentId, page),
    ),
  );
}

export function useOpenSlotsQuery(studentId: string) {
  return useScreenQuery({
    queryKey: ["open-slots", studentId],
    queryFn: () => api.listOpenSlots(studentId),
  });
}

export function useMeetingScheduleQuery(filter: ListMeetingSlotsFilter) {
  return useFeedQuery(
    createFeedOptions(["meeting-schedule", filter], (page) =>
      api.listMeetingSlots({ filter, ...page }),
    ),
  );
}

export function requestMeeting(slotId: string, request: MeetingRequest) {
  return performWrite(api.requestMeeting(slotId, request));
}

export function offerMeetingSlots(offer: MeetingOffer) {
  return performWrite(api.offerMeetingSlots(offer));
}

export function useCancelOwnMeeting() {
  return useActionMutation(api.cancelOwnMeeting, () => showSnackbar(t`Meeting cancelled`));
}

export function useRemoveMeetingSlot() {
  return useActionMutation(api.removeMeetingSlot, () => showSnackbar(t`Slot removed`));
}

export function useConfirmMeeting() {
  return useActionMutation(
    (meeting: Meeting) => api.confirmMeeting(meeting.id, buildDecision(meeting)),
    () => showSnackbar(t`Meeting confirmed`),
  );
}

export function useCancelMeeting() {
  return useActionMutation(
    (meeting: Meeting) => api.cancelMeeting(meeting.id, buildDecision(meeting)),
    (savedMeeting) =>
      showSnackbar(savedMeeting.is_declined ? t`Request declined` : t`Meeting cancelled`),
  );
}

export function useAddMeetingToCalendar() {
  const { calendar } = useAdapters();
  const academy = useAcademy();
  return useMutation({
    // The event names no child, because calendars are often shared or synchronized.
    mutationFn: (meeting: Meeting) =>
      calendar.addEvent({
        title: t`Parent–teacher meeting with ${{ teacher: meeting.teacher_name }}`,
        location: academy.name,
        startDate: new Date(meeting.starts_at),
        endDate: new Date(meeting.ends_at),
      }),
    onSuccess: (result) => showSnackbar(t(CALENDAR_MESSAGES[result])),
    onError: () => showSnackbar(t(CALENDAR_MESSAGES.unavailable)),
  });
}

function buildDecision(meeting: Meeting): MeetingDecision {
  if (meeting.student_id === null) {
    throw new Error(`Meeting slot ${meeting.id} has no student.`);
  }
  return { student_id: meeting.student_id };
}

import type { Meeting, MeetingSlot } from "@/services/generated/api.schemas";

export function buildMeetingSlot(overrides: Partial<MeetingSlot> = {}): MeetingSlot {
  return {
    id: "friday",
    teacher_id: "daniel",
    teacher_name: "Daniel Oh",
    starts_at: "2026-06-05T18:30:00+09:00",
    ends_at: "2026-06-05T18:50:00+09:00",
    duration_min: 20,
    status: "open",
    has_started: false,
    parent_can_cancel: true,
    ...overrides,
  };
}

export function buildMeeting(overrides: Partial<Meeting> = {}): Meeting {
  return {
    ...buildMeetingSlot({ status: "requested" }),
    student_id: "mina",
    is_declined: false,
    student_name: "Mina Park",
    parent_name: "Grace Park",
    note: "",
    ...overrides,
  };
}

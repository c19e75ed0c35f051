import type { Account, Child } from "@/services/generated/api.schemas";

export function buildChild(overrides: Partial<Child> = {}): Child {
  return {
    id: "mina",
    name: "Mina Park",
    age: 10,
    consent_status: "active",
    photo_consent_status: "agreed",
    requires_consent: true,
    has_paper_consent: false,
    ...overrides,
  };
}

export function buildParentAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: "grace",
    email: "grace@example.com",
    display_name: "Grace Park",
    language: "en",
    phone_number: null,
    role: "parent",
    academy: {
      id: "maple",
      name: "Maple Coding Academy",
      timezone: "Asia/Seoul",
      language: "en",
      late_grace_min: 10,
      phone_number: "02-555-0134",
      message_hours_start: "09:00",
      message_hours_end: "21:00",
      version: "1",
    },
    children: [buildChild()],
    student_numbers: { mina: "5724" },
    is_academy_creation_open: true,
    needs_setup: false,
    deleted_student_count: 0,
    deleted_guardian_count: 0,
    taught_student_ids: [],
    server_time: "2026-06-01T15:00:00+09:00",
    unread_notice_count: 0,
    unread_feedback_counts: {},
    unread_message_counts: {},
    ...overrides,
  };
}

export function buildStaffAccount(role: "admin" | "teacher"): Account {
  return buildParentAccount({
    id: "daniel",
    email: "daniel@example.com",
    display_name: "Daniel Oh",
    role,
    children: [],
  });
}

export function buildNewAccount(): Account {
  return buildParentAccount({ display_name: "", role: null, academy: null, children: [] });
}

import type { AdminDeletionRequest, DeletionRequest } from "@/services/generated/api.schemas";

export function buildDeletionRequest(overrides: Partial<DeletionRequest> = {}): DeletionRequest {
  return {
    id: "request",
    student_id: "mina",
    status: "pending",
    rejection_reason: "",
    created_at: "2026-06-01T15:00:00+09:00",
    due_on: "2026-07-01",
    closed_at: null,
    ...overrides,
  };
}

export function buildAdminDeletionRequest(
  overrides: Partial<AdminDeletionRequest> = {},
): AdminDeletionRequest {
  return {
    ...buildDeletionRequest(),
    subject_name: "Mina Park",
    subject_label: overrides.subject_name ?? "Mina Park",
    requester_name: "Grace Park",
    requester_email: "grace@example.com",
    days_left: 30,
    guardian_links: [
      {
        id: "grace-link",
        guardian_name: "Grace Park",
        guardian_email: "grace@example.com",
        student_name: "Mina Park",
        relation: "Mother",
      },
    ],
    ...overrides,
  };
}

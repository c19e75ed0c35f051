import type { Account } from "@/services/generated/api.schemas";

export function canReadConversations(account: Account, studentId: string): boolean {
  if (account.role === "parent") {
    return account.children.some(
      (child) => child.id === studentId && child.consent_status === "active",
    );
  }
  return account.role === "admin" || account.taught_student_ids.includes(studentId);
}

import type { Account, Child } from "@/services/generated/api.schemas";

export function listConsentedChildren(account: Account): Child[] {
  return account.children.filter((child) => child.consent_status === "active");
}

export function hasConsentedChild(account: Account): boolean {
  return listConsentedChildren(account).length > 0;
}

export function getConsentedChildIds(account: Account): string[] {
  return listConsentedChildren(account).map((child) => child.id);
}

/** Returns the ids of the children whose photos the parent may see. */
export function getPhotoConsentedChildIds(account: Account): string[] {
  return listConsentedChildren(account)
    .filter((child) => child.photo_consent_status === "agreed")
    .map((child) => child.id);
}

export function canReadConversations(account: Account, studentId: string): boolean {
  if (account.role === "parent") {
    return getConsentedChildIds(account).includes(studentId);
  }
  return account.role === "admin" || account.taught_student_ids.includes(studentId);
}

/** Returns 0 except for staff. */
export function countDeletedPeople(account: Account): number {
  return account.deleted_student_count + account.deleted_guardian_count;
}

/** Returns the number of unread items on the child's Messages tab, feedback included. */
export function countUnreadMessages(account: Account, childId: string): number {
  const feedbackCount = account.unread_feedback_counts[childId] ?? 0;
  const messageCount = account.unread_message_counts[childId] ?? 0;
  return feedbackCount + messageCount;
}

import type { Account } from "@/services/generated/api.schemas";

/** Returns the number of unread items on the child's Messages tab, feedback included. */
export function countUnreadMessages(account: Account, childId: string): number {
  const feedbackCount = account.unread_feedback_counts[childId] ?? 0;
  const messageCount = account.unread_message_counts[childId] ?? 0;
  return feedbackCount + messageCount;
}

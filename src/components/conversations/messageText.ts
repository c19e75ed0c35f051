import { t } from "@lingui/core/macro";

import type { MessagePreview } from "@/services/generated/api.schemas";

export function getSenderName(message: MessagePreview): string {
  return message.sender_name ?? t`Former staff member`;
}

/** Returns, for example, "Daniel Oh: See you on Monday." on one line. */
export function formatMessagePreview(message: MessagePreview, readerId: string): string {
  const text = message.text.replace(/\s+/g, " ");
  const senderName = getSenderName(message);
  return message.sender_id === readerId ? t`You: ${text}` : `${senderName}: ${text}`;
}

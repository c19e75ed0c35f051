import type { Message } from "@/services/generated/api.schemas";
import type { UnsentMessage } from "@/state/messageDraftStore";
import { formatIsoDate } from "@/utils/dates";

export interface ListItem {
  message: Message | UnsentMessage;
  date: string;
  isFirstOfDay: boolean;
}

/** Returns the items newest first. `savedMessages` has that order, and `unsentMessages` the reverse. */
export function buildListItems(
  savedMessages: Message[],
  unsentMessages: UnsentMessage[],
  today: string,
): ListItem[] {
  const items = [
    ...unsentMessages.map((message) => ({ message, date: today })).reverse(),
    ...savedMessages.map((message) => ({ message, date: formatIsoDate(message.created_at) })),
  ];
  return items.map((item, index) => ({
    ...item,
    isFirstOfDay: item.date !== items[index + 1]?.date,
  }));
}

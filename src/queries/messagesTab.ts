import { infiniteQueryOptions } from "@tanstack/react-query";

import { useFeedQuery } from "@/hooks/screenQuery";
import { setUnreadCount } from "@/services/account";
import { createPageOptions, joinPages } from "@/services/feedPages";
import * as api from "@/services/generated/api";

export function getMessagesTabQueryOptions(studentId: string) {
  return infiniteQueryOptions({
    queryKey: ["messages-tab", studentId],
    ...createPageOptions(async (parameters) => {
      const page = await api.getMessagesTab(studentId, parameters);
      setUnreadCount("unread_feedback_counts", studentId, page.unread_feedback_count);
      setUnreadCount("unread_message_counts", studentId, page.unread_message_count);
      return page;
    }),
    select: joinPages,
  });
}

export function useMessagesTabQuery(studentId: string) {
  return useFeedQuery(getMessagesTabQueryOptions(studentId));
}

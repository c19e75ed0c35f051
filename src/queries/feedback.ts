import { useIsFocused } from "@react-navigation/native";
import { focusManager, useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { useAccount } from "@/hooks/account";
import { useActionMutation } from "@/hooks/mutations";
import { createFeedOptions, type ScreenQuery, useFeedQuery } from "@/hooks/screenQuery";
import { setUnreadCount } from "@/services/account";
import * as api from "@/services/generated/api";

export function useFeedbackQuery(studentId: string) {
  return useFeedQuery(
    createFeedOptions(["feedback", studentId], (page) => api.listFeedback(studentId, page)),
  );
}

export function useSendThanks() {
  return useActionMutation((feedbackId: string) => api.sendThanks(feedbackId));
}

/** Marks feedback as read while `feed` is on screen. Returns the ids that it marked last. */
export function useFeedbackReadMarks(studentId: string, feed: ScreenQuery<unknown>): string[] {
  const [markedIds, setMarkedIds] = useState<string[]>([]);
  const { mutate: markRead } = useMutation({
    mutationFn: () => api.markFeedbackRead(studentId),
    onSuccess: ({ feedback_ids: feedbackIds }) => {
      if (feedbackIds.length > 0) {
        setMarkedIds(feedbackIds);
      }
      setUnreadCount("unread_feedback_counts", studentId, 0);
    },
  });
  const hasUnreadFeedback = Boolean(useAccount().unread_feedback_counts[studentId]);
  const isShown = useIsFocused() && feed.data !== undefined && feed.error === null;

  // Each refetch changes `updatedAt`, which retries a mark that failed or was skipped.
  useEffect(() => {
    const isAppInForeground = focusManager.isFocused();
    if (hasUnreadFeedback && isShown && isAppInForeground) {
      markRead();
    }
  }, [hasUnreadFeedback, isShown, feed.updatedAt, markRead]);

  return markedIds;
}

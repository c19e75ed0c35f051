import { t } from "@lingui/core/macro";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { performWrite, useActionMutation } from "@/hooks/mutations";
import {
  createFeedOptions,
  type ScreenQuery,
  useFeedQuery,
  useScreenQuery,
} from "@/hooks/screenQuery";
import * as api from "@/services/generated/api";
import type { GetInboxType, InboxItem, Notice } from "@/services/generated/api.schemas";
import { useIsOffline } from "@/state/connectionStore";
import { showSnackbar } from "@/state/snackbarStore";
import { isClientError } from "@/utils/apiError";

export function getInboxQueryOptions(type?: GetInboxType) {
  return createFeedOptions(["inbox", type ?? "all"], (page) => api.getInbox({ type, ...page }));
}

/** The server filters the whole feed. While offline, the cached items are filtered instead. */
export function useInboxQuery(type: GetInboxType | undefined): ScreenQuery<InboxItem[]> {
  const isFilteredLocally = useIsOffline() && type !== undefined;
  const query = useFeedQuery(getInboxQueryOptions(isFilteredLocally ? undefined : type));
  if (!isFilteredLocally) {
    return query;
  }
  return { ...query, data: query.data?.filter((item) => getFilterType(item) === type) };
}

/** Until a response arrives, returns the inbox's copy, so a listed notice also opens offline. */
export function useNoticeQuery(noticeId: string): ScreenQuery<Notice> {
  const query = useScreenQuery({
    queryKey: ["notice", noticeId],
    queryFn: () => api.getNotice(noticeId),
  });
  const inbox = useFeedQuery({ ...getInboxQueryOptions(), enabled: false });
  const listedNotice = inbox.data?.find((item) => item.id === noticeId)?.notice;
  if (query.data === undefined && listedNotice && !isClientError(query.error)) {
    return { ...query, data: listedNotice, updatedAt: inbox.updatedAt };
  }
  return query;
}

/** Marks `notice` as read, and again if it is republished or the connection returns. */
export function useNoticeReceipt(notice: Notice): void {
  const isOffline = useIsOffline();
  const { mutate: markRead } = useMutation({
    mutationFn: (noticeId: string) => performWrite(api.markNoticeRead(noticeId)),
  });
  useEffect(() => {
    if (!isOffline) {
      markRead(notice.id);
    }
  }, [markRead, notice.id, notice.published_at, isOffline]);
}

/** Shows no error, because the only effect of a failure is that the alert stays unread. */
export function useMarkAlertRead() {
  return useMutation({ mutationFn: (alertId: string) => performWrite(api.markAlertRead(alertId)) });
}

export function useMarkInboxRead() {
  return useActionMutation(
    () => api.markInboxRead(),
    () => showSnackbar(t`All marked as read`),
  );
}

function getFilterType({ notice, timetable_message }: InboxItem): GetInboxType {
  return notice?.type ?? (timetable_message ? "timetable" : "alert");
}

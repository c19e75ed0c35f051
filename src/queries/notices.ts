import { performWrite, useActionMutation } from "@/hooks/mutations";
import { createFeedOptions, useFeedQuery, useScreenQuery } from "@/hooks/screenQuery";
import * as api from "@/services/generated/api";
import type {
  Notice,
  NoticeDraft,
  NoticeDraftEdit,
  NoticeEffects,
} from "@/services/generated/api.schemas";
import { showSnackbar } from "@/state/snackbarStore";

export function useNoticesQuery() {
  return useFeedQuery(createFeedOptions(["notices"], (cursor) => api.listNotices({ cursor })));
}

export function useNoticeReadershipQuery(noticeId: string) {
  return useScreenQuery({
    queryKey: ["notice-readership", noticeId],
    queryFn: () => api.getNoticeReadership(noticeId),
  });
}

export function fetchNotice({ id }: Notice): Promise<Notice> {
  return api.getNotice(id);
}

export function previewNotice(draft: NoticeDraftEdit): Promise<NoticeEffects> {
  return api.previewNotice(draft);
}

export function createNotice(draft: NoticeDraft): Promise<Notice> {
  return performWrite(api.createNotice(draft));
}

export function updateNotice({ id, ...input }: NoticeDraftEdit): Promise<Notice> {
  return performWrite(api.updateNotice(id, input));
}

/** Calls `closeScreen` before the refetch, which would no longer find the notice. */
export function useDeleteNotice(closeScreen: () => void) {
  async function deleteNotice(noticeId: string) {
    await api.deleteNotice(noticeId);
    closeScreen();
  }

  return useActionMutation(deleteNotice, () => showSnackbar("Notice deleted"));
}

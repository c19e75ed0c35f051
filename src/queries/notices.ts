import { createFeedOptions, useFeedQuery, useScreenQuery } from "@/hooks/screenQuery";
import * as api from "@/services/generated/api";
import type {
  Notice,
  NoticeDraft,
  SavedNotice,
  UpdateNoticeParams,
} from "@/services/generated/api.schemas";

export { deleteNotice } from "@/services/generated/api";

export function useNoticesQuery() {
  return useFeedQuery(createFeedOptions(["notices"], (page) => api.listNotices(page)));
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

/** Creates the notice if `baseNotice` is undefined. */
export function saveNotice(
  draft: NoticeDraft,
  baseNotice: Notice | undefined,
  params: UpdateNoticeParams,
): Promise<SavedNotice> {
  if (baseNotice === undefined) {
    return api.createNotice(draft, params);
  }
  const { id, ...input } = draft;
  return api.updateNotice(id, { ...input, base_version: baseNotice.version }, params);
}

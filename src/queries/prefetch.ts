import { useEffect } from "react";

import { useAccount } from "@/hooks/account";
import { useIsInForeground } from "@/hooks/foreground";
import { PREFETCH_OPTIONS, startPrefetchLoop } from "@/services/prefetchLoop";
import { queryClient } from "@/services/queryClient";
import { getConsentedChildIds } from "@/utils/accounts";

import { getAttendanceQueryOptions } from "./attendance";
import { getConversationQueryOptions } from "./conversations";
import { getComingUpQueryOptions, getHomeQueryOptions } from "./home";
import { getInboxQueryOptions } from "./inbox";
import { getMessagesTabQueryOptions } from "./messagesTab";
import { getResultsQueryOptions } from "./progress";

/** Keeps every tab of every child cached for offline use, while the app is in the foreground. */
export function useParentTabPrefetch(): void {
  const parentId = useAccount().id;
  // A string compares by value, so a refetch of the account does not restart the loop.
  const childIdList = getConsentedChildIds(useAccount()).join(",");
  const isInForeground = useIsInForeground();
  useEffect(() => {
    if (isInForeground) {
      const childIds = childIdList.split(",").filter(Boolean);
      return startPrefetchLoop([
        ...childIds.flatMap((studentId) => listChildPrefetches(studentId, parentId)),
        ...listFamilyPrefetches(),
      ]);
    }
  }, [childIdList, parentId, isInForeground]);
}

function listChildPrefetches(studentId: string, parentId: string) {
  const conversationOptions = getConversationQueryOptions({ studentId, parentId });
  return [
    () => queryClient.query({ ...getHomeQueryOptions(studentId), ...PREFETCH_OPTIONS }),
    () => queryClient.query({ ...getAttendanceQueryOptions(studentId), ...PREFETCH_OPTIONS }),
    () => queryClient.query({ ...getResultsQueryOptions(studentId), ...PREFETCH_OPTIONS }),
    () =>
      queryClient.infiniteQuery({ ...getMessagesTabQueryOptions(studentId), ...PREFETCH_OPTIONS }),
    () => queryClient.infiniteQuery({ ...conversationOptions, ...PREFETCH_OPTIONS }),
  ];
}

function listFamilyPrefetches() {
  return [
    () => queryClient.query({ ...getComingUpQueryOptions(), ...PREFETCH_OPTIONS }),
    () => queryClient.infiniteQuery({ ...getInboxQueryOptions(), ...PREFETCH_OPTIONS }),
  ];
}

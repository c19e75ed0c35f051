import { useEffect } from "react";

import { useAccount } from "@/hooks/account";
import { getConsentedChildIds } from "@/services/account";
import { queryClient } from "@/services/queryClient";

import { getAttendanceQueryOptions } from "./attendance";
import { getFeedbackQueryOptions } from "./feedback";
import { getComingUpQueryOptions, getHomeQueryOptions } from "./home";
import { getInboxQueryOptions } from "./inbox";
import { getMeetingsQueryOptions } from "./meetings";
import { getResultsQueryOptions } from "./progress";

// An event or a write invalidates the queries, which makes them stale at any age.
const PREFETCH_OPTIONS = { staleTime: 5 * 60_000 };

/** Caches every tab of every child for offline use, after each refetch of the account. */
export function useParentTabPrefetch(): void {
  const account = useAccount();
  useEffect(() => {
    const childRequests = getConsentedChildIds(account).flatMap(fetchChildTabs);
    // A tab reports its own error when it is opened.
    void Promise.allSettled([...childRequests, ...fetchFamilyScreens()]);
  }, [account]);
}

function fetchChildTabs(studentId: string): Promise<unknown>[] {
  return [
    queryClient.query({ ...getHomeQueryOptions(studentId), ...PREFETCH_OPTIONS }),
    queryClient.query({ ...getAttendanceQueryOptions(studentId), ...PREFETCH_OPTIONS }),
    queryClient.query({ ...getResultsQueryOptions(studentId), ...PREFETCH_OPTIONS }),
    queryClient.query({ ...getMeetingsQueryOptions(studentId), ...PREFETCH_OPTIONS }),
    queryClient.infiniteQuery({ ...getFeedbackQueryOptions(studentId), ...PREFETCH_OPTIONS }),
  ];
}

function fetchFamilyScreens(): Promise<unknown>[] {
  return [
    queryClient.query({ ...getComingUpQueryOptions(), ...PREFETCH_OPTIONS }),
    queryClient.infiniteQuery({ ...getInboxQueryOptions(), ...PREFETCH_OPTIONS }),
  ];
}

import { useIsFocused } from "@react-navigation/native";
import {
  infiniteQueryOptions,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  useQuery,
  type UseQueryOptions,
} from "@tanstack/react-query";
import { useState } from "react";

import { createPageOptions, type FeedPage, type PageParameters } from "@/services/feedPages";
import { isClientError } from "@/utils/apiError";

/** The state of the request that fills a screen. */
export interface ScreenQuery<Data> {
  /** Undefined while loading, and after the API has refused the request. */
  data: Data | undefined;
  /** Like `data`, but kept after a refusal, which must not unmount a form with its input. */
  lastData: Data | undefined;
  error: Error | null;
  updatedAt: number;
  /** True only during `refreshQuery`, not during background refetches. */
  isRefreshing: boolean;
  refreshQuery: () => void;
  /** Present if the feed has another page. */
  loadNextPage?: () => void;
}

interface QueryResult<Data> {
  data: Data | undefined;
  error: Error | null;
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
}

/** Runs a query while its screen is focused. A key for one student's data includes the id. */
export function useScreenQuery<Data, Key extends QueryKey>(
  options: UseQueryOptions<Data, Error, Data, Key>,
): ScreenQuery<Data> {
  return useScreenQueryState(useQuery({ ...options, subscribed: useIsFocused() }));
}

export function createFeedOptions<Item>(
  queryKey: QueryKey,
  fetchPage: (parameters: PageParameters) => Promise<FeedPage<Item>>,
) {
  return infiniteQueryOptions({
    queryKey,
    ...createPageOptions(fetchPage),
    select: (feed) => feed.pages.flatMap((page) => page.results),
  });
}

/** Like `useScreenQuery`, for a paginated route. `data` is selected from all loaded pages. */
export function useFeedQuery<Page, Data, Key extends QueryKey>(
  options: UseInfiniteQueryOptions<Page, Error, Data, Key, string>,
): ScreenQuery<Data> {
  const isFocused = useIsFocused();
  const query = useInfiniteQuery({ ...options, subscribed: isFocused });

  function loadNextPage(): void {
    // A hidden list's rows can have no height, so it reaches its end again after every page.
    if (isFocused) {
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }

  return {
    ...useScreenQueryState(query),
    loadNextPage: query.hasNextPage ? loadNextPage : undefined,
  };
}

function useScreenQueryState<Data>(query: QueryResult<Data>): ScreenQuery<Data> {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQuery() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  return {
    data: isClientError(query.error) ? undefined : query.data,
    lastData: query.data,
    error: query.error,
    updatedAt: query.dataUpdatedAt,
    isRefreshing,
    refreshQuery,
  };
}

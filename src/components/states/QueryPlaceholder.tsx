import type { ReactNode } from "react";

import type { ScreenQuery } from "@/hooks/screenQuery";

import { ErrorState } from "./ErrorState";
import { ListSkeleton, Skeleton } from "./Skeleton";

export interface QueryStateProps<Data> {
  query: ScreenQuery<Data>;
  /** For example, "We couldn’t load Mina Park’s results". */
  errorTitle: string;
  /** `SkeletonBlock`s in the shape of the content. Defaults to a list. */
  skeleton?: ReactNode;
}

/** The error of a query that has no data, or else its skeleton. */
export function QueryPlaceholder({ query, errorTitle, skeleton }: QueryStateProps<unknown>) {
  if (query.error === null) {
    return <Skeleton>{skeleton ?? <ListSkeleton />}</Skeleton>;
  }
  return (
    <ErrorState
      title={errorTitle}
      error={query.error}
      isRetrying={query.isRefreshing}
      onRetry={query.refreshQuery}
    />
  );
}

import { t } from "@lingui/core/macro";
import type { ReactElement, ReactNode } from "react";

import { QueryList } from "@/components/layout/QueryList";
import { EmptyState } from "@/components/states/EmptyState";
import { CardSkeleton } from "@/components/states/Skeleton";
import type { ScreenQuery } from "@/hooks/screenQuery";
import type { FeedbackMessage } from "@/services/generated/api.schemas";

interface FeedbackListProps {
  studentName: string;
  query: ScreenQuery<unknown>;
  items: FeedbackMessage[] | undefined;
  header?: ReactNode;
  renderItem: (feedback: FeedbackMessage) => ReactElement;
}

export function FeedbackList({ studentName, ...listProps }: FeedbackListProps) {
  return (
    <QueryList
      {...listProps}
      layout="cards"
      newItemLabel={t`New feedback`}
      errorTitle={t`We couldn’t load ${studentName}’s feedback`}
      skeleton={
        <>
          <CardSkeleton height={72} />
          <CardSkeleton height={220} />
          <CardSkeleton height={220} />
        </>
      }
      emptyState={
        <EmptyState
          icon="message-text-outline"
          title={t`No feedback yet`}
          message={t`The teacher’s comments appear here after class.`}
        />
      }
    />
  );
}

import { t } from "@lingui/core/macro";

import { QueryBody } from "@/components/layout/QueryBody";
import { Screen } from "@/components/layout/Screen";
import { CardSkeleton } from "@/components/states/Skeleton";
import { useAcademy } from "@/hooks/account";
import { useNoticeQuery, useNoticeReceipt } from "@/queries/inbox";
import type { Notice } from "@/services/generated/api.schemas";
import { hasErrorStatus } from "@/utils/apiError";

import { NoticeArticle } from "./NoticeArticle";
import { RemovedNoticeView } from "./RemovedNoticeView";

export function ParentNoticeView({ noticeId }: { noticeId: string }) {
  const academy = useAcademy();
  const query = useNoticeQuery(noticeId);
  if (hasErrorStatus(query.error, [404])) {
    return <RemovedNoticeView />;
  }
  return (
    <Screen overline={academy.name} title={t`Notice`}>
      <QueryBody
        query={query}
        errorTitle={t`We couldn’t load this notice`}
        skeleton={<CardSkeleton height={260} />}
      >
        {(notice) => <ArticleWithReceipt notice={notice} />}
      </QueryBody>
    </Screen>
  );
}

function ArticleWithReceipt({ notice }: { notice: Notice }) {
  useNoticeReceipt(notice);
  return <NoticeArticle notice={notice} />;
}

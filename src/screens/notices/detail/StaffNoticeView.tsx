import { t } from "@lingui/core/macro";

import { QueryList } from "@/components/layout/QueryList";
import { Screen } from "@/components/layout/Screen";
import { DetailSkeleton } from "@/components/states/Skeleton";
import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { Text } from "@/components/ui/Text";
import { useAcademy } from "@/hooks/account";
import { useNoticeReadershipQuery } from "@/queries/notices";
import type { NoticeReadership } from "@/services/generated/api.schemas";
import { hasErrorStatus } from "@/utils/apiError";

import { ReadershipBar } from "../ReadershipBar";
import { NoticeActions } from "./NoticeActions";
import { NoticeArticle } from "./NoticeArticle";
import { RemovedNoticeView } from "./RemovedNoticeView";

export function StaffNoticeView({ noticeId }: { noticeId: string }) {
  const academy = useAcademy();
  const query = useNoticeReadershipQuery(noticeId);
  const readership = query.data?.readership;
  if (hasErrorStatus(query.error, [404])) {
    return <RemovedNoticeView />;
  }
  return (
    <Screen
      overline={academy.name}
      title={t`Notice`}
      footer={query.data?.can_edit && <NoticeActions notice={query.data.readership.notice} />}
    >
      <QueryList
        query={query}
        items={query.data?.unread_guardians}
        layout="rows"
        errorTitle={t`We couldn’t load this notice`}
        skeleton={<DetailSkeleton summaryHeight={220} />}
        header={readership && <NoticeSummary readership={readership} />}
        // The summary already describes a notice without unread guardians.
        emptyState={<></>}
        renderItem={(guardian) => (
          <ListRow
            title={guardian.name}
            description={t`Guardian of ${{ childNames: guardian.child_names.join(", ") }}`}
            leading={<Avatar name={guardian.name} size={40} />}
          />
        )}
      />
    </Screen>
  );
}

function NoticeSummary({ readership }: { readership: NoticeReadership }) {
  return (
    <>
      <NoticeArticle notice={readership.notice} />
      <Card>
        <ReadershipBar readership={readership} textVariant="heading" />
        {readership.read_percent === 100 && (
          <Text variant="caption" color="textSecondary">
            {t`Everyone has read this notice.`}
          </Text>
        )}
      </Card>
      {readership.read_count < readership.recipient_count && (
        <SectionHeading title={t`Not read yet`} />
      )}
    </>
  );
}

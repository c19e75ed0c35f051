import { Text } from "@/components/ui/Text";
import { plural, t } from "@lingui/core/macro";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { NOTICE_CATEGORIES } from "@/components/notices/noticeTypes";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import type { Attachment, Notice } from "@/services/generated/api.schemas";
import { joinDetails } from "@/utils/text";

import { FeedCard } from "./FeedCard";
import { formatFileSize, formatNoticeEvent, type NoticeEvent } from "./noticeText";

// `numberOfLines` clips the body only visually, so a screen reader would read all of it. The
// excerpt is cut at this length, which exceeds what the two visible lines can display.
const MAX_EXCERPT_LENGTH = 200;

type NoticeCardContent = NoticeEvent &
  Pick<Notice, "type" | "title" | "body" | "class_name" | "attachments"> & {
    published_at?: string;
    is_cancelled?: boolean;
  };

interface NoticeCardProps {
  notice: NoticeCardContent;
  isUnread?: boolean;
  children?: ReactNode;
}

export function NoticeCard({ notice, isUnread, children }: NoticeCardProps) {
  const excerpt = notice.body.slice(0, MAX_EXCERPT_LENGTH).replace(/\s+/g, " ");
  const eventLabel = formatNoticeEvent(notice);
  const attachmentsLabel = formatAttachments(notice.attachments);
  const hasPills = Boolean(eventLabel ?? attachmentsLabel ?? notice.class_name);
  return (
    <FeedCard
      category={NOTICE_CATEGORIES[notice.type]}
      title={notice.title}
      timestamp={notice.published_at}
      isUnread={isUnread}
    >
      {excerpt !== "" && (
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {excerpt}
        </Text>
      )}
      {hasPills && (
        <Row wraps style={styles.pills}>
          {notice.is_cancelled && <Pill tone="error" label={t`Cancelled`} />}
          {eventLabel !== null && <Pill icon="calendar-outline" label={eventLabel} />}
          {attachmentsLabel !== null && <Pill icon="paperclip" label={attachmentsLabel} />}
          {notice.class_name !== null && <Pill tone="neutral" label={notice.class_name} />}
        </Row>
      )}
      {children}
    </FeedCard>
  );
}

function formatAttachments(attachments: Attachment[]): string | null {
  if (attachments.length > 1) {
    return plural({ fileCount: attachments.length }, { one: "# file", other: "# files" });
  }
  const [attachment] = attachments;
  return attachment ? joinDetails(attachment.name, formatFileSize(attachment.size)) : null;
}

const styles = StyleSheet.create({
  pills: { gap: 6, marginTop: 6 },
});

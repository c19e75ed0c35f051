import { t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";

import { NOTICE_CATEGORIES } from "@/components/notices/noticeTypes";
import { TimezoneNote } from "@/components/states/TimezoneNote";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { LinkedText } from "@/components/ui/LinkedText";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import type { Notice } from "@/services/generated/api.schemas";
import { spacing } from "@/theme";
import { formatFullDate } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

import { formatNoticeEvent } from "../noticeText";
import { AttachmentList } from "./AttachmentList";

export function NoticeArticle({ notice }: { notice: Notice }) {
  const category = NOTICE_CATEGORIES[notice.type];
  const eventLabel = formatNoticeEvent(notice);
  return (
    <>
      <Card>
        <Row style={styles.header}>
          <IconTile icon={category.icon} tone={category.tone} />
          <View style={styles.byline}>
            <Text variant="overline" color="accent">
              {t(category.label)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {joinDetails(notice.author_name, formatFullDate(notice.published_at))}
            </Text>
          </View>
        </Row>
        <Text role="heading" variant="title">
          {notice.title}
        </Text>
        <Row wraps>
          {notice.is_cancelled && <Pill tone="error" label={t`Cancelled`} />}
          {eventLabel !== null && <Pill icon="calendar-outline" label={eventLabel} />}
          <Pill tone="neutral" label={notice.class_name ?? t`All parents`} />
        </Row>
        {notice.body !== "" && <LinkedText selectable>{notice.body}</LinkedText>}
      </Card>
      {notice.start_time !== null && <TimezoneNote />}
      {notice.attachments.length > 0 && <AttachmentList attachments={notice.attachments} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  byline: { flex: 1 },
});

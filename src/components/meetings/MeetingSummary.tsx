import type { MessageDescriptor } from "@lingui/core";
import { msg, t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";

import { DateBadge } from "@/components/ui/DateBadge";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import type { Meeting, MeetingStatus } from "@/services/generated/api.schemas";
import type { Tone } from "@/theme";
import { formatWeekdayAndTime } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

const STATUS_PILLS: Record<MeetingStatus | "declined", { label: MessageDescriptor; tone: Tone }> = {
  open: { label: msg({ message: "Open", context: "a slot that can be booked" }), tone: "neutral" },
  requested: { label: msg`Requested`, tone: "info" },
  confirmed: { label: msg`Confirmed`, tone: "success" },
  cancelled: { label: msg`Cancelled`, tone: "error" },
  declined: { label: msg`Declined`, tone: "error" },
};

/** The top of a meeting's card: date, title, time and status, then the parent's note. */
export function MeetingSummary({ title, meeting }: { title: string; meeting: Meeting }) {
  const duration = t`${{ minutes: meeting.duration_min }} min`;
  const pill = STATUS_PILLS[meeting.is_declined ? "declined" : meeting.status];
  return (
    <>
      <Row>
        <DateBadge date={meeting.starts_at} overline="month" />
        <Row wraps style={styles.body}>
          <View style={styles.text}>
            <Text variant="bodyBold">{title}</Text>
            <Text variant="caption" color="textSecondary">
              {joinDetails(formatWeekdayAndTime(meeting.starts_at), duration)}
            </Text>
          </View>
          <Pill label={t(pill.label)} tone={pill.tone} />
        </Row>
      </Row>
      {meeting.note !== "" && <Text color="textSecondary">“{meeting.note}”</Text>}
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  text: { flexGrow: 1, flexShrink: 1 },
});

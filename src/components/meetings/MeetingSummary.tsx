import { StyleSheet, View } from "react-native";

import { DateBadge } from "@/components/ui/DateBadge";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import type { Meeting, MeetingStatus } from "@/services/generated/api.schemas";
import type { Tone } from "@/theme";
import { parseAcademyTime } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

const STATUS_PILLS: Record<MeetingStatus | "declined", { label: string; tone: Tone }> = {
  open: { label: "Open", tone: "neutral" },
  requested: { label: "Requested", tone: "info" },
  confirmed: { label: "Confirmed", tone: "success" },
  cancelled: { label: "Cancelled", tone: "error" },
  declined: { label: "Declined", tone: "error" },
};

/** The top of a meeting's card: date, title, time and status, then the parent's note. */
export function MeetingSummary({ title, meeting }: { title: string; meeting: Meeting }) {
  const startText = parseAcademyTime(meeting.starts_at).format("dddd HH:mm");
  return (
    <>
      <Row>
        <DateBadge date={meeting.starts_at} overline="month" />
        <Row wraps style={styles.body}>
          <View style={styles.text}>
            <Text variant="bodyBold">{title}</Text>
            <Text variant="caption" color="textSecondary">
              {joinDetails(startText, `${meeting.duration_min} min`)}
            </Text>
          </View>
          <Pill {...STATUS_PILLS[meeting.is_declined ? "declined" : meeting.status]} />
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

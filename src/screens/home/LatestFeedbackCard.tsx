import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { FeedbackHeader } from "@/components/learning/FeedbackHeader";
import { Card, ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useToday } from "@/hooks/academyTime";
import type { FeedbackEntry } from "@/services/generated/api.schemas";
import { spacing } from "@/theme";
import { countDaysBetween, formatShortDate, formatShortWeekday } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

const DAYS_PER_WEEK = 7;

export function LatestFeedbackCard({ feedback }: { feedback: FeedbackEntry | null }) {
  const navigation = useNavigation();
  const today = useToday();
  if (feedback === null) {
    return (
      <ListCard>
        <ListRow
          leading={<IconTile icon="message-text-outline" />}
          title={t`No feedback yet`}
          description={t`The teacher’s comments appear here after class.`}
        />
      </ListCard>
    );
  }
  const { comment, strengths, improvements } = feedback;
  return (
    <Touchable onPress={() => navigation.navigate("Tabs", { screen: "Messages" })}>
      <Card style={styles.card}>
        <FeedbackHeader
          feedback={feedback}
          caption={joinDetails(t`Latest feedback`, formatPastDay(feedback.class_date, today))}
        />
        <Text numberOfLines={4}>{comment}</Text>
        {Boolean(strengths || improvements) && (
          <Row wraps>
            {strengths !== "" && (
              <Pill icon="thumb-up" tone="success" label={strengths} numberOfLines={1} />
            )}
            {improvements !== "" && (
              <Pill icon="trending-up" tone="warning" label={improvements} numberOfLines={1} />
            )}
          </Row>
        )}
      </Card>
    </Touchable>
  );
}

/** Returns "Today", a weekday within the last week, or else a date such as "3 Jun". */
function formatPastDay(date: string, today: string): string {
  if (date === today) {
    return t`Today`;
  }
  const isWithinWeek = countDaysBetween(date, today) < DAYS_PER_WEEK;
  return isWithinWeek ? formatShortWeekday(date) : formatShortDate(date);
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});

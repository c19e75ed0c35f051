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
import { formatShortRecentDay } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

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
          caption={joinDetails(
            t`Latest feedback`,
            formatShortRecentDay(feedback.class_date, today),
          )}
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

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});

import { t } from "@lingui/core/macro";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { LinkedText } from "@/components/ui/LinkedText";
import { ListRow } from "@/components/ui/ListRow";
import { useToday } from "@/hooks/academyTime";
import type { DueHomework } from "@/services/generated/api.schemas";
import { countDaysBetween, DAYS_PER_WEEK, formatDay, formatWeekday } from "@/utils/dates";

export function HomeworkCard({ homework }: { homework: DueHomework }) {
  const today = useToday();
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile icon="home-edit-outline" tone="info" />}
        title={t`Homework`}
        description={describeDueDate(homework.due_on, today)}
      />
      <LinkedText>{homework.text}</LinkedText>
    </Card>
  );
}

function describeDueDate(dueOn: string | null, today: string): string {
  if (dueOn === null) {
    return t`Before the next class`;
  }
  const dayCount = countDaysBetween(today, dueOn);
  if (dayCount < 0 || dayCount >= DAYS_PER_WEEK) {
    return t`Before the class on ${{ day: formatDay(dueOn) }}`;
  }
  return dayCount === 0
    ? t`Before today’s class`
    : t`Before ${{ weekday: formatWeekday(dueOn) }}’s class`;
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 6 },
});

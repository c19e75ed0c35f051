import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { LinkedText } from "@/components/ui/LinkedText";
import { ListRow } from "@/components/ui/ListRow";
import { useToday } from "@/hooks/academyTime";
import type { DueHomework } from "@/services/generated/api.schemas";
import { countDaysBetween, formatDay, parseAcademyTime } from "@/utils/dates";

const DAYS_PER_WEEK = 7;

export function HomeworkCard({ homework }: { homework: DueHomework }) {
  const today = useToday();
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile icon="home-edit-outline" tone="info" />}
        title="Homework"
        description={describeDueDate(homework.due_on, today)}
      />
      <LinkedText>{homework.text}</LinkedText>
    </Card>
  );
}

function describeDueDate(dueOn: string | null, today: string): string {
  if (dueOn === null) {
    return "Before the next class";
  }
  const dayCount = countDaysBetween(today, dueOn);
  if (dayCount < 0 || dayCount >= DAYS_PER_WEEK) {
    return `Before the class on ${formatDay(dueOn)}`;
  }
  return `Before ${dayCount === 0 ? "today" : parseAcademyTime(dueOn).format("dddd")}’s class`;
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 6 },
});

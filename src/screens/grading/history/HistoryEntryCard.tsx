import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { ReceiptPill } from "@/components/learning/ReceiptPill";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Row } from "@/components/ui/Row";
import { useDeleteGradeEntry } from "@/queries/grading";
import type { GradeHistoryEntry } from "@/services/generated/api.schemas";
import { requestConfirmation } from "@/state/confirmationStore";
import { spacing } from "@/theme";
import { formatDay } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

import { EntrySummary } from "../entry/EntrySummary";

interface HistoryEntryCardProps {
  entry: GradeHistoryEntry;
  showsClass: boolean;
}

export function HistoryEntryCard({ entry, showsClass }: HistoryEntryCardProps) {
  const navigation = useNavigation();
  const deleteEntry = useDeleteGradeEntry();
  const name = entry.student_name;
  const day = formatDay(entry.date);

  function openEditor() {
    const { class_id, date, student_id } = entry;
    navigation.navigate("GradeEntry", { classId: class_id, date, studentId: student_id });
  }

  function confirmDeletion() {
    requestConfirmation({
      title: t`Delete this entry?`,
      message: t`${name}’s entry of ${day} is removed with its results and feedback, for the family too.`,
      confirmLabel: t`Delete`,
      isDestructive: true,
      onConfirm: () => deleteEntry.mutate(entry),
    });
  }

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        description={joinDetails(
          showsClass && entry.class_name,
          entry.updated_by_name && t`By ${{ authorName: entry.updated_by_name }}`,
        )}
        badge={
          entry.feedback && (
            <ReceiptPill isRead={entry.is_feedback_read} isThanked={entry.is_feedback_thanked} />
          )
        }
      />
      <EntrySummary entry={entry} units={entry.graded_units} />
      <Row style={styles.actions}>
        <Button
          label={t`Edit`}
          aria-label={t`Edit ${name}’s entry of ${day}`}
          icon="pencil-outline"
          variant="secondary"
          isCompact
          requiresConnection
          style={styles.editButton}
          onPress={openEditor}
        />
        <Button
          label={t`Delete`}
          aria-label={t`Delete ${name}’s entry of ${day}`}
          variant="secondary"
          isCompact
          requiresConnection
          isLoading={deleteEntry.isPending && deleteEntry.variables.id === entry.id}
          onPress={confirmDeletion}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: 6 },
  actions: { marginTop: spacing.sm },
  editButton: { flex: 1 },
});

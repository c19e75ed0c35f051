import { t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";

import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { Stars } from "@/components/ui/Stars";
import { Text } from "@/components/ui/Text";
import { buildUnitValues } from "@/drafts/unitValues";
import type { GradeEntry, UnitGrades, UnitLabel } from "@/services/generated/api.schemas";
import { spacing } from "@/theme";
import { formatNumber, joinDetails } from "@/utils/text";
import { findUnitLabel, getUnitStatusLabel } from "@/utils/units";

import { summarizeUnitResults } from "../gradingText";

interface EntrySummaryProps {
  entry: GradeEntry;
  units: readonly UnitLabel[];
}

/** A published entry, read-only. */
export function EntrySummary({ entry, units }: EntrySummaryProps) {
  const { minutes, xp, feedback } = entry;
  const attitude = feedback?.attitude ?? null;
  return (
    <View style={styles.summary}>
      {entry.units.map((unit) => (
        <View key={unit.unit_id}>
          <Text variant="bodyBold">{findUnitLabel(units, unit.unit_id)}</Text>
          <Text variant="caption" color="textSecondary">
            {describeUnit(unit)}
          </Text>
        </View>
      ))}
      {(minutes !== null || xp !== null || attitude !== null) && (
        <Row wraps>
          {minutes !== null && (
            <Pill tone="neutral" icon="clock-outline" label={t`${minutes} min`} />
          )}
          {xp !== null && (
            <Pill tone="neutral" icon="lightning-bolt" label={t`${{ xp: formatNumber(xp) }} XP`} />
          )}
          {attitude !== null && <Stars label={t`Attitude`} rating={attitude} />}
        </Row>
      )}
      {feedback && (
        <>
          <Text>{feedback.comment}</Text>
          <FeedbackLine label={t`Strengths`} text={feedback.strengths} />
          <FeedbackLine label={t`To improve`} text={feedback.improvements} />
        </>
      )}
      <FeedbackLine label={t`Homework`} text={entry.homework ?? ""} />
      {entry.done_homework_ids.length > 0 && (
        <FeedbackLine label={t`Last homework`} text={t`Done`} />
      )}
    </View>
  );
}

function FeedbackLine({ label, text }: { label: string; text: string }) {
  if (text === "") {
    return null;
  }
  return (
    <Text variant="caption" color="textSecondary">
      <Text variant="captionBold">{label}:</Text> {text}
    </Text>
  );
}

function describeUnit(unit: UnitGrades): string {
  return joinDetails(
    unit.status && getUnitStatusLabel(unit.status),
    summarizeUnitResults(buildUnitValues(unit)),
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
});

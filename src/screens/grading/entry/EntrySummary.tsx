import { StyleSheet, View } from "react-native";

import { UNIT_STATUS_APPEARANCES } from "@/components/learning/unitStatusAppearances";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { Stars } from "@/components/ui/Stars";
import { Text } from "@/components/ui/Text";
import { buildUnitValues } from "@/drafts/unitValues";
import type { GradeEntry, UnitGrades, UnitLabel } from "@/services/generated/api.schemas";
import { spacing } from "@/theme";
import { formatNumber, joinDetails } from "@/utils/text";
import { findUnitLabel } from "@/utils/units";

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
            <Pill tone="neutral" icon="clock-outline" label={`${minutes} min`} />
          )}
          {xp !== null && (
            <Pill tone="neutral" icon="lightning-bolt" label={`${formatNumber(xp)} XP`} />
          )}
          {attitude !== null && <Stars label="Attitude" rating={attitude} />}
        </Row>
      )}
      {feedback && (
        <>
          <Text>{feedback.comment}</Text>
          <FeedbackLine label="Strengths" text={feedback.strengths} />
          <FeedbackLine label="To improve" text={feedback.improvements} />
        </>
      )}
      <FeedbackLine label="Homework" text={entry.homework ?? ""} />
      {entry.done_homework_ids.length > 0 && <FeedbackLine label="Last homework" text="Done" />}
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
    unit.status && UNIT_STATUS_APPEARANCES[unit.status].label,
    summarizeUnitResults(buildUnitValues(unit)),
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
});

import { StyleSheet, View } from "react-native";

import { UNIT_STATUS_APPEARANCES } from "@/components/learning/unitStatusAppearances";
import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { spacing } from "@/theme";
import type { DraftRow } from "@/utils/grading/draft";
import { findDraftErrors } from "@/utils/grading/schemas";
import { getEffectiveStatus } from "@/utils/grading/unitStatus";

import { AttitudePicker } from "../fields/AttitudePicker";
import { summarizeUnitResults } from "../gradingText";

interface StudentCardProps {
  row: DraftRow;
  unitDescription: string | undefined;
  hasConflict: boolean;
  onPress: () => void;
  onAttitudeChange: (attitude: number | null) => void;
}

export function StudentCard({
  row,
  unitDescription,
  hasConflict,
  onPress,
  onAttitudeChange,
}: StudentCardProps) {
  const { student, values } = row;
  const [unit] = values.units;
  const status = unit && UNIT_STATUS_APPEARANCES[getEffectiveStatus(unit, student)];
  const warning = hasConflict ? "Changed since you started" : findWarning(row);
  return (
    <Card>
      <Touchable style={styles.header} onPress={onPress}>
        <Avatar name={student.name} />
        <Row wraps style={styles.body}>
          <View style={styles.text}>
            <Text variant="bodyBold">{student.name}</Text>
            {unitDescription !== undefined && <Text variant="caption">{unitDescription}</Text>}
            <Text
              variant={warning ? "captionBold" : "caption"}
              color={warning ? "error" : "textSecondary"}
            >
              {warning ?? summarizeRow(row)}
            </Text>
          </View>
          {status && <Pill label={status.label} tone={status.tone} />}
        </Row>
      </Touchable>
      <Row wraps>
        <Text variant="caption" color="textSecondary">
          Attitude
        </Text>
        <AttitudePicker
          label={`Attitude of ${student.name}`}
          value={values.feedback.attitude}
          onChange={onAttitudeChange}
        />
      </Row>
    </Card>
  );
}

function findWarning({ student, values }: DraftRow): string | undefined {
  const consentWarning = student.is_recording_allowed ? undefined : "Consent missing";
  return Object.values(findDraftErrors(values))[0] ?? consentWarning;
}

function summarizeRow({ student, values, hasChanges }: DraftRow): string {
  const [unit] = values.units;
  const results = unit && summarizeUnitResults(unit);
  if (results) {
    return results;
  }
  if (student.entry === null) {
    return "No results yet";
  }
  return hasChanges ? "Edited" : "Published";
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  body: { flex: 1, gap: spacing.xs },
  text: { flexGrow: 1, flexShrink: 1 },
});

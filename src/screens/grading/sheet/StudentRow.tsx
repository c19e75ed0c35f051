import { useIsNarrowWindow } from "@/hooks/windowSize";
import { t } from "@lingui/core/macro";
import { useWindowDimensions, StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { DraftRow } from "@/drafts/draft";
import { findDraftErrors } from "@/drafts/schemas";
import { spacing, type Tone } from "@/theme";

import { describeMainUnit, summarizeRow } from "../gradingText";
import { FinishUnitCheckbox, HomeworkCheckboxes, ProblemCheckboxes } from "./RowCheckboxes";
import { RowFeedback } from "./RowFeedback";
import type { RowProps } from "./rowProps";

// The checkbox wraps below the name if less than this is left at the default text size.
const MIN_HEADER_WIDTH = 140;

export function StudentRow({ onOpen, ...rowProps }: RowProps & { onOpen: () => void }) {
  const {
    sheetDraft: { sheet },
    row,
  } = rowProps;
  const { student } = row;
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrowWindow();
  const state = getRowState(row);
  const unitText = describeMainUnit(sheet, row);
  const summary = summarizeRow(sheet, row);
  return (
    <View style={styles.row}>
      <Row wraps>
        <Touchable
          aria-label={`${student.name}: ${unitText}`}
          style={[styles.header, { flexBasis: MIN_HEADER_WIDTH * fontScale }]}
          onPress={onOpen}
        >
          {!isNarrow && <Avatar name={student.name} />}
          <View style={styles.titles}>
            <Text variant="bodyBold">{student.name}</Text>
            <Text variant="caption" color="textSecondary">
              {unitText}
            </Text>
          </View>
        </Touchable>
        <FinishUnitCheckbox {...rowProps} />
      </Row>
      {student.last_comment !== null && (
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {t`Last time: “${{ comment: student.last_comment }}”`}
        </Text>
      )}
      <HomeworkCheckboxes {...rowProps} />
      <ProblemCheckboxes {...rowProps} />
      <RowFeedback {...rowProps} />
      <Text variant="caption" color="textSecondary">
        <Text variant="captionBold" color={state.tone}>
          {state.label}
        </Text>
        {summary && ` · ${summary}`}
      </Text>
    </View>
  );
}

function getRowState({ student, results, conflicts, hasChanges }: DraftRow): {
  label: string;
  tone: Tone;
} {
  const warning = [
    conflicts.length > 0 && t`Also changed by a colleague`,
    ...Object.values(findDraftErrors(results)),
    !student.is_recording_allowed && t`Consent missing`,
  ].find(Boolean);
  if (warning) {
    return { label: warning, tone: "error" };
  }
  if (student.entry === null) {
    return { label: t`Not published`, tone: "neutral" };
  }
  return hasChanges
    ? { label: t`Changes not published`, tone: "warning" }
    : { label: t`Published`, tone: "success" };
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingVertical: 10 },
  header: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  titles: { flex: 1 },
});

import { IconButton } from "@/components/ui/IconButton";
import { useHasLargeText } from "@/hooks/windowSize";
import { t } from "@lingui/core/macro";
import { StyleSheet } from "react-native";

import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { type DraftRow, setRowsIncluded } from "@/drafts/draft";
import { saveDraft } from "@/drafts/store";
import { useScreenExit } from "@/hooks/screenExit";
import type { StackScreenProps } from "@/navigation/types";
import { useSheetDraft } from "@/queries/sheetDraft";
import type { GradingSheet } from "@/services/generated/api.schemas";
import { requestConfirmation } from "@/state/confirmationStore";
import { joinDetails } from "@/utils/text";
import { findUnitLabel } from "@/utils/units";

import { SheetLoader } from "../SheetLoader";
import { MissingStudentScreen } from "./MissingStudentScreen";
import { StudentDraftForm } from "./StudentDraftForm";

type ScreenProps = StackScreenProps<"GradingStudent">;

/** One student's part of the sheet's draft. */
export function StudentDraftScreen(props: ScreenProps) {
  return (
    <SheetLoader sheetKey={props.route.params}>
      {(sheet) => <StudentPage {...props} sheet={sheet} />}
    </SheetLoader>
  );
}

function StudentPage({ route, navigation, sheet }: ScreenProps & { sheet: GradingSheet }) {
  const { closeScreen } = useScreenExit();
  const { studentId, fieldErrors } = route.params;
  const sheetDraft = useSheetDraft(sheet);
  const pagedRows = sheetDraft.rows.filter(({ id, isIncluded }) => isIncluded || id === studentId);
  const index = pagedRows.findIndex(({ id }) => id === studentId);
  const row = pagedRows[index];
  if (row === undefined) {
    return <MissingStudentScreen className={sheet.class_name} />;
  }
  const previousRow = pagedRows[index - 1];
  const nextRow = pagedRows[index + 1];

  function openRowOrGoBack(targetRow: DraftRow | undefined) {
    if (targetRow) {
      navigation.setParams({ studentId: targetRow.id, fieldErrors: undefined });
    } else {
      closeScreen();
    }
  }

  function confirmExclusion(excludedRow: DraftRow) {
    const { name, entry } = excludedRow.student;
    requestConfirmation({
      title: t`Leave out ${name}?`,
      message: entry
        ? t`When you publish, this day’s results and feedback are deleted, for the family too.`
        : t`The family gets nothing for this day, unless you add the student again.`,
      confirmLabel: t`Leave out`,
      isDestructive: entry !== null,
      onConfirm() {
        saveDraft(sheetDraft, setRowsIncluded(sheetDraft.draft, [excludedRow], false));
        closeScreen();
      },
    });
  }

  const footer = (
    <Row>
      {previousRow && <PreviousButton onPress={() => openRowOrGoBack(previousRow)} />}
      <Button
        label={nextRow ? t`Next: ${{ studentName: nextRow.student.name }}` : t`Done`}
        style={styles.nextButton}
        onPress={() => openRowOrGoBack(nextRow)}
      />
    </Row>
  );
  const positionLabel = t`${{ position: index + 1 }} of ${{ studentCount: pagedRows.length }}`;
  const unitLabel = findUnitLabel(sheet.units, row.values.units[0]?.unit_id);
  return (
    <Screen
      title={row.student.name}
      overline={joinDetails(unitLabel, positionLabel)}
      footer={footer}
    >
      <ScrollBody key={studentId}>
        <StudentDraftForm sheetDraft={sheetDraft} row={row} fieldErrors={fieldErrors} />
        <Button
          label={t`Leave out of this day`}
          variant="text"
          isCompact
          onPress={() => confirmExclusion(row)}
        />
      </ScrollBody>
    </Screen>
  );
}

/** With large text it is an icon, which leaves the width for the next student's name. */
function PreviousButton({ onPress }: { onPress: () => void }) {
  return useHasLargeText() ? (
    <IconButton icon="arrow-left" aria-label={t`Previous`} onPress={onPress} />
  ) : (
    <Button label={t`Previous`} variant="secondary" onPress={onPress} />
  );
}

const styles = StyleSheet.create({
  nextButton: { flex: 1 },
});

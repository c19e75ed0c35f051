import { t } from "@lingui/core/macro";
import { StyleSheet } from "react-native";

import { LinkedText } from "@/components/ui/LinkedText";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { setMainUnitValues, setOwnValues } from "@/drafts/draft";
import type { ProblemValues, UnitStatus } from "@/drafts/schemas";
import { saveDraft } from "@/drafts/store";
import { parseCount, toggleSolved } from "@/drafts/unitValues";
import { toggleItem } from "@/utils/arrays";
import { joinDetails } from "@/utils/text";

import { CheckboxButton } from "../fields/CheckboxButton";
import { getMainUnitStatus } from "../gradingText";
import type { RowProps } from "./rowProps";

export function FinishUnitCheckbox({ sheetDraft, row }: RowProps) {
  const [unit] = row.results.units;
  if (unit === undefined) {
    return null;
  }
  const isFinished = getMainUnitStatus(row) === "completed";
  if (isFinished && row.student.prior_statuses[unit.unit_id] === "completed") {
    return <Pill label={t`Finished earlier`} tone="success" />;
  }
  const unfinishedStatus = sheetDraft.shared.values.status === "completed" ? "in_progress" : null;
  const label = isFinished
    ? t({ message: "Finished", context: "status of a unit" })
    : t`Finish unit`;

  function setStatus(status: UnitStatus | null) {
    saveDraft(
      sheetDraft,
      setMainUnitValues(sheetDraft, row, { status, is_status_class_wide: false }),
    );
  }

  return (
    <CheckboxButton
      label={label}
      aria-label={`${label}: ${row.student.name}`}
      isChecked={isFinished}
      onPress={() => setStatus(isFinished ? unfinishedStatus : "completed")}
    />
  );
}

export function ProblemCheckboxes({ sheetDraft, row }: RowProps) {
  const problems = row.results.units[0]?.problems ?? [];
  const titledProblems = problems.filter(({ title }) => title.trim() !== "");
  if (titledProblems.length === 0) {
    return null;
  }

  function toggleProblem(problem: ProblemValues) {
    const newProblems = problems.map((item) => (item === problem ? toggleSolved(item) : item));
    saveDraft(sheetDraft, setMainUnitValues(sheetDraft, row, { problems: newProblems }));
  }

  return (
    <Row wraps>
      {titledProblems.map((problem, index) => (
        <CheckboxButton
          key={index}
          label={describeProblem(problem)}
          aria-label={t`${{ problem: describeProblem(problem) }}: solved by ${{ name: row.student.name }}`}
          isChecked={parseCount(problem.correct) > 0}
          hasBox
          onPress={() => toggleProblem(problem)}
        />
      ))}
    </Row>
  );
}

export function HomeworkCheckboxes({ sheetDraft, row }: RowProps) {
  const doneIds = row.values.done_homework_ids;

  function toggleHomework(id: string) {
    saveDraft(
      sheetDraft,
      setOwnValues(sheetDraft, row, { done_homework_ids: toggleItem(doneIds, id) }),
    );
  }

  return row.student.previous_homework.map(({ id, text }) => (
    <Row key={id} wraps>
      <LinkedText
        variant="caption"
        style={styles.homework}
      >{t`Homework due: ${{ homework: text }}`}</LinkedText>
      <CheckboxButton
        label={t`Done`}
        aria-label={t`Done: homework of ${{ name: row.student.name }}`}
        isChecked={doneIds.includes(id)}
        hasBox
        onPress={() => toggleHomework(id)}
      />
    </Row>
  ));
}

/** Adds the counts where the checkbox alone does not state them. */
function describeProblem({ title, attempts, correct }: ProblemValues): string {
  const attemptCount = parseCount(attempts);
  const correctCount = parseCount(correct);
  const hasOwnCounts = attemptCount > 1 || attemptCount > correctCount;
  return joinDetails(title, hasOwnCounts && t`${correctCount} of ${attemptCount}`);
}

const styles = StyleSheet.create({
  homework: { flexGrow: 1, flexBasis: "62%" },
});

import { t } from "@lingui/core/macro";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { MAX_PROBLEM_COUNT } from "@/drafts/schemas";
import { includesProblem } from "@/drafts/unitValues";
import { useProblemTitles } from "@/queries/grading";

import { SuggestionChips } from "./SuggestionChips";

interface ProblemAdderProps {
  unitId: string;
  problems: { title: string }[];
  /** `title` is one of the unit's earlier titles, or "" for a new problem. */
  onAdd: (title: string) => void;
}

export function ProblemAdder({ unitId, problems, onAdd }: ProblemAdderProps) {
  const titles = useProblemTitles(unitId);
  if (problems.length >= MAX_PROBLEM_COUNT) {
    return (
      <Text variant="caption" color="textSecondary">
        {t`A unit takes up to ${{ maxCount: MAX_PROBLEM_COUNT }} problems a day.`}
      </Text>
    );
  }
  return (
    <>
      <SuggestionChips
        suggestions={titles.filter((title) => !includesProblem(problems, title))}
        onSelect={onAdd}
      />
      <Button
        label={t`Add a problem`}
        icon="plus"
        variant="text"
        isCompact
        style={styles.button}
        onPress={() => onAdd("")}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: "flex-start", marginVertical: -4 },
});

import { t } from "@lingui/core/macro";

import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import type { ProblemTotal, SolvedProblem } from "@/services/generated/api.schemas";
import { formatPercent, joinDetails } from "@/utils/text";

export function getProblemKey({ unit_id: unitId, problem }: SolvedProblem): string {
  return `${unitId}:${problem.title}`;
}

export function ProblemRow({ problem, unitTitle }: { problem: ProblemTotal; unitTitle?: string }) {
  const { title, attempts, correct, accuracy, is_solved: isSolved } = problem;
  return (
    <ListRow
      leading={<IconTile icon="code-braces" tone={isSolved ? "accent" : "neutral"} />}
      title={title}
      description={joinDetails(
        unitTitle,
        t`${correct} of ${attempts} correct`,
        !isSolved && t`Not solved yet`,
      )}
      accessory={<Text variant="heading">{formatPercent(accuracy)}</Text>}
    />
  );
}

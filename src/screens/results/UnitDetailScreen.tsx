import { t } from "@lingui/core/macro";

import { StatTiles } from "@/components/dashboard/StatTiles";
import { QueryBody } from "@/components/layout/QueryBody";
import { Screen } from "@/components/layout/Screen";
import { ProblemRow } from "@/components/learning/ProblemRow";
import { ResultsSkeleton } from "@/components/learning/ResultsBody";
import { WeakUnitsCard } from "@/components/learning/WeakUnitsCard";
import { EmptyState } from "@/components/states/EmptyState";
import { ListCard } from "@/components/ui/Card";
import { SectionHeading } from "@/components/ui/SectionHeading";
import type { StackScreenProps } from "@/navigation/types";
import { useUnitDetailQuery } from "@/queries/progress";
import type { UnitDetail } from "@/services/generated/api.schemas";
import { formatNumber, formatPercent } from "@/utils/text";
import { formatScore, formatUnitLabel } from "@/utils/units";

import { ScoreHistory } from "./ScoreHistory";
import { UnitStatusCard } from "./UnitStatusCard";

export function UnitDetailScreen({ route }: StackScreenProps<"UnitDetail">) {
  const query = useUnitDetailQuery(route.params.studentId, route.params.unitId);
  return (
    <Screen
      title={query.data ? formatUnitLabel(query.data.result.unit) : t`Unit`}
      overline={query.data?.student_name}
    >
      <QueryBody
        query={query}
        errorTitle={t`We couldn’t load this unit`}
        skeleton={<ResultsSkeleton />}
      >
        {(detail) => <UnitContent detail={detail} />}
      </QueryBody>
    </Screen>
  );
}

function UnitContent({ detail }: { detail: UnitDetail }) {
  const { result, problems, scores } = detail;
  return (
    <>
      <StatTiles
        stats={[
          { label: t`Score`, value: formatScore(result.score) },
          { label: t`Accuracy`, value: formatPercent(result.accuracy) },
          { label: t`Attempts`, value: formatNumber(detail.attempt_count) },
        ]}
      />
      {result.weak_reason && (
        <WeakUnitsCard title={t`Weak unit`} studentName={detail.student_name} results={[result]} />
      )}
      <UnitStatusCard detail={detail} />
      {scores.length > 0 && <ScoreHistory scores={scores} />}
      {problems.length > 0 && (
        <>
          <SectionHeading title={t`Problems`} />
          <ListCard>
            {problems.map((problem) => (
              <ProblemRow key={problem.title} problem={problem} />
            ))}
          </ListCard>
        </>
      )}
      {scores.length === 0 && problems.length === 0 && (
        <EmptyState
          icon="code-braces"
          title={t`No results in this unit yet`}
          message={t`Problems and scores appear here as soon as the teacher records them.`}
        />
      )}
    </>
  );
}

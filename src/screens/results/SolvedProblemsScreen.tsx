import { plural, t } from "@lingui/core/macro";

import { QueryList } from "@/components/layout/QueryList";
import { Screen } from "@/components/layout/Screen";
import { getProblemKey, ProblemRow } from "@/components/learning/ProblemRow";
import { EmptyState } from "@/components/states/EmptyState";
import type { StackScreenProps } from "@/navigation/types";
import { useSolvedProblemsQuery } from "@/queries/progress";

export function SolvedProblemsScreen({ route }: StackScreenProps<"SolvedProblems">) {
  const query = useSolvedProblemsQuery(route.params.studentId, route.params.courseId);
  return (
    <Screen
      title={t`Problems solved`}
      overline={
        query.data &&
        plural({ problemCount: query.data.length }, { one: "# problem", other: "# problems" })
      }
    >
      <QueryList
        query={query}
        errorTitle={t`We couldn’t load the problems`}
        layout="rows"
        items={query.data?.map((solvedProblem) => ({
          ...solvedProblem,
          id: getProblemKey(solvedProblem),
        }))}
        renderItem={(item) => <ProblemRow problem={item.problem} unitTitle={item.unit_title} />}
        emptyState={
          <EmptyState
            icon="code-braces"
            title={t`No problems solved yet`}
            message={t`A problem appears here after its first correct answer.`}
          />
        }
      />
    </Screen>
  );
}

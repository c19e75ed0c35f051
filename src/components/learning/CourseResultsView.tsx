import { plural, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";

import { StatTiles } from "@/components/dashboard/StatTiles";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeading } from "@/components/ui/SectionHeading";
import type { CourseResults } from "@/services/generated/api.schemas";
import type { NamedStudent } from "@/utils/students";
import { formatNumber, formatPercent } from "@/utils/text";
import { formatScore } from "@/utils/units";

import { getProblemKey, ProblemRow } from "./ProblemRow";
import { UnitScores } from "./UnitScores";
import { WeakUnitsCard } from "./WeakUnitsCard";

interface CourseResultsViewProps {
  student: NamedStudent;
  course: CourseResults;
}

export function CourseResultsView({ student, course }: CourseResultsViewProps) {
  const weakResults = course.unit_results.filter((result) => result.weak_reason !== null);
  return (
    <>
      <StatTiles
        stats={[
          { label: t`Solved`, value: formatNumber(course.solved_count) },
          { label: t`Accuracy`, value: formatPercent(course.accuracy) },
          { label: t`Average score`, value: formatScore(course.average_score) },
        ]}
      />
      {weakResults.length > 0 ? (
        <WeakUnitsCard title={t`Weak Units`} studentName={student.name} results={weakResults} />
      ) : (
        <ListCard>
          <ListRow
            leading={<IconTile icon="check-decagram" tone="success" />}
            title={t`On track`}
            description={t`No unit needs extra practice right now.`}
          />
        </ListCard>
      )}

      <UnitScores studentId={student.id} results={course.unit_results} />

      <SectionHeading title={t`Problems solved`} />
      <RecentProblems student={student} course={course} />
    </>
  );
}

function RecentProblems({ student, course }: CourseResultsViewProps) {
  const navigation = useNavigation();
  return (
    <ListCard>
      {course.solved_count === 0 && (
        <ListRow
          leading={<IconTile icon="code-braces" tone="neutral" />}
          title={t`None yet`}
          description={t`A problem appears here after its first correct answer.`}
        />
      )}
      {course.recent_problems.map((item) => (
        <ProblemRow key={getProblemKey(item)} problem={item.problem} unitTitle={item.unit_title} />
      ))}
      {course.solved_count > course.recent_problems.length && (
        <Button
          label={plural(
            { problemCount: course.solved_count },
            { one: "See # problem", other: "See all # problems" },
          )}
          variant="text"
          isCompact
          onPress={() =>
            navigation.navigate("SolvedProblems", { studentId: student.id, courseId: course.id })
          }
        />
      )}
    </ListCard>
  );
}
